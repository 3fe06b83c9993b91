const QUESTION =
  /^((what|who|where|when|why|how|which)(?! (a|an|i|my|about) )|am(?= i )|(is|are|was|were|do|does|did|have|has|can|could|will|would|should)(?! (a|an|not(?! you))\b)) /;
/** These address Mynah without being about it. */
const REQUEST = /^((can|could|will|would) you|do you know) /;
const USER_REFERENCE = /\b(i|me|my|we|us)\b/;
const MYNAH_REFERENCE = /\b(you|your|yours|yourself)\b/;

/** Tells apart sentences of the same words: "I am sick", "are you sick?". */
export type SentenceForm =
  | 'questionAboutMynah'
  | 'questionAboutUser'
  | 'questionAboutWorld'
  | 'statementAboutMynah'
  | 'statementAboutUser'
  | 'statementAboutBoth'
  | 'statementAboutOthers';

export function findSentenceForm(words: string[]): SentenceForm | undefined {
  const text = words.join(' ');
  const mentionsMynah = MYNAH_REFERENCE.test(text);
  if (REQUEST.test(text)) {
    return undefined;
  }
  if (QUESTION.test(text)) {
    if (mentionsMynah) {
      return 'questionAboutMynah';
    }
    return USER_REFERENCE.test(text)
      ? 'questionAboutUser'
      : 'questionAboutWorld';
  }
  if (/^(i|my) /.test(text)) {
    return mentionsMynah ? 'statementAboutBoth' : 'statementAboutUser';
  }
  if (/^(he|she|they) /.test(text)) {
    return 'statementAboutOthers';
  }
  return /^your? /.test(text) ? 'statementAboutMynah' : undefined;
}
