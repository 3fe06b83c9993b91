const NEGATORS = new Set([
  'not',
  'no',
  'never',
  'hardly',
  'nobody',
  'neither',
  'nor',
]);
const CLAUSE_OPENERS = new Set(
  'and but because since though if when why how what where who until just i'.split(
    ' ',
  ),
);
/** Phrases that start with a negator but deny nothing: "can't stop crying". */
const AFFIRMATIVE_PHRASE =
  /^(not (you|stop|wait|only|help but)|never (been|felt) (so|this|more)|no (i|you|it|that|my|we|he|she|they|please|tell|thanks?))\b/;
/** "I don't think I am happy" negates the clause after the verb. */
const NEGATION_RAISING_VERBS = new Set(['think', 'say']);
const MAX_SCOPE_LENGTH = 5;

/** Returns, for each of `words`, whether it is in the scope of a negation. */
export function markNegatedWords(words: string[]): boolean[] {
  let scopeEndIndex = -1;
  return words.map((word, index) => {
    if (NEGATORS.has(word)) {
      const phrase = words.slice(index, index + 3).join(' ');
      scopeEndIndex = AFFIRMATIVE_PHRASE.test(phrase)
        ? -1
        : index + MAX_SCOPE_LENGTH;
      return false;
    }
    if (
      CLAUSE_OPENERS.has(word) &&
      !NEGATION_RAISING_VERBS.has(words[index - 1] ?? '')
    ) {
      scopeEndIndex = -1;
    }
    return index <= scopeEndIndex;
  });
}
