/** Whom a sentence is about: "I am sick", "are you sick?", "do you like me?". */
export type Perspective = 'user' | 'mynah' | 'both';

const USER_SUBJECT = /^(i|my) /;
const USER_REFERENCE = /\b(i|me|my)\b/;
const MYNAH_SUBJECT = /^(\w+ ){0,3}your?\b/;
const MYNAH_REFERENCE = /\byour?\b/;
/** These address Mynah without being about it. */
const REQUEST = /^(can|could|will|would|how (do|can)|do you know) /;

export function findPerspective(words: string[]): Perspective | undefined {
  const text = words.join(' ');
  if (USER_SUBJECT.test(text)) {
    return MYNAH_REFERENCE.test(text) ? undefined : 'user';
  }
  if (!MYNAH_SUBJECT.test(text) || REQUEST.test(text)) {
    return undefined;
  }
  return USER_REFERENCE.test(text) ? 'both' : 'mynah';
}

/** Returns whether a message can mean an intent with `patternPerspectives`. */
export function isPerspectiveCompatible(
  perspective: Perspective | undefined,
  patternPerspectives: Perspective[],
): boolean {
  return (
    !perspective ||
    perspective === 'both' ||
    patternPerspectives.length === 0 ||
    patternPerspectives.includes(perspective)
  );
}
