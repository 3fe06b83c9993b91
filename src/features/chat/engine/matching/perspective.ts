/** Whom a sentence is about: "I am sick" or "are you sick?". */
export type Perspective = 'user' | 'mynah';

const ABOUT_USER = /^(i|my) (?!.*\byour?\b)/;
const ABOUT_MYNAH = /^(\w+ ){0,3}your?\b(?!.*\b(i|me|my)\b)/;
const REQUEST = /^(i|my|can|could|will|would|how (do|can)|do you know) /;

export function findPerspective(words: string[]): Perspective | undefined {
  const text = words.join(' ');
  if (ABOUT_USER.test(text)) {
    return 'user';
  }
  return ABOUT_MYNAH.test(text) && !REQUEST.test(text) ? 'mynah' : undefined;
}
