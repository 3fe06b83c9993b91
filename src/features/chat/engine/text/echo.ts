import type { Lexicon } from './lexicon';
import type { TemplateValues } from './templates';

const MAX_WORD_LENGTH = 20;
const ACCENTS = '[\\u0300-\\u036f]*';
const DANGLING_WORD =
  /(^| )(a|an|the|to|of|for|with|in|on|at|about|and)$|^(and|to|of) /;

/**
 * Returns normalised `phrase` as the user typed it, or undefined if a reply
 * that repeats it could be ungrammatical or offensive.
 */
export function findEchoPhrase(
  phrase: string,
  typedText: string,
  { functionWords, rudeWords }: Lexicon,
): string | undefined {
  const words = phrase.split(' ');
  if (
    DANGLING_WORD.test(phrase) ||
    words.some(
      word =>
        word.length > MAX_WORD_LENGTH ||
        functionWords.has(word) ||
        rudeWords.has(word),
    )
  ) {
    return undefined;
  }
  const source = words
    .map(word => [...word].join(`['’]?${ACCENTS}`))
    .join('\\W+');
  const typedPhrase = new RegExp(`\\b${source}${ACCENTS}(?!\\w)`, 'i').exec(
    typedText.normalize('NFD'),
  )?.[0];
  const isAllCapitals = typedText === typedText.toUpperCase();
  return typedPhrase && !isAllCapitals ? typedPhrase.normalize('NFC') : phrase;
}

/** Returns the captures that are safe to echo, as the values `1`, `2`, .... */
export function createCaptureValues(
  captures: string[],
  typedText: string,
  lexicon: Lexicon,
): TemplateValues {
  return Object.fromEntries(
    captures.map((capture, index) => [
      index + 1,
      findEchoPhrase(capture, typedText, lexicon),
    ]),
  );
}
