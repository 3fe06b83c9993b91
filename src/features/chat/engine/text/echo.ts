import type { Lexicon } from './lexicon';
import { normalizeText } from './normalization';
import type { TemplateValues } from './templates';

const MAX_WORD_LENGTH = 20;
const ACCENTS = '[\\u0300-\\u036f]*';
const DANGLING_WORD =
  /(^| )(a|an|the|my|our|to|of|for|with|from|in|on|at|about|and|so|very|than)$|^(and|to|of|it|that|about|me|us) /;
/** Slips that a reply must not repeat: "a apple", "the my shop", "to to". */
const GRAMMAR_SLIP =
  /\ba (?!eu|one)[aeio]|\b(a|an|the|my) (a|an|the|my)\b|\b(to|of|in|and) \3\b/;
const SECOND_PERSON_FORMS = new Map([
  ['my', 'your'],
  ['our', 'your'],
  ['me', 'you'],
  ['us', 'you'],
  ['mine', 'yours'],
  ['myself', 'yourself'],
]);

/** Returns normalised `phrase` as the user typed it. */
function findTypedPhrase(
  phrase: string,
  typedText: string,
  { spellings }: Lexicon,
): string | undefined {
  const source = phrase
    .split(' ')
    .map(word => [...word].join(`['’]?${ACCENTS}`))
    .join('[\\s&/:-]{1,3}');
  const typedPhrase = new RegExp(`\\b${source}${ACCENTS}(?!\\w)`, 'i').exec(
    typedText.normalize('NFD'),
  )?.[0];
  if (!typedPhrase) {
    // An expanded spelling is safe to echo, but a typo repair is only a guess.
    const expandedText = normalizeText(typedText, spellings).join(' ');
    return ` ${expandedText} `.includes(` ${phrase} `) ? phrase : undefined;
  }
  const isAllCapitals = typedText === typedText.toUpperCase();
  return isAllCapitals ? phrase : typedPhrase.normalize('NFC');
}

/**
 * Returns normalised `phrase` as Mynah would repeat it, with "your" for "my", or
 * undefined if a reply that repeats it could be ungrammatical or offensive.
 */
export function findEchoPhrase(
  phrase: string,
  typedText: string,
  lexicon: Lexicon,
): string | undefined {
  const words = phrase.split(' ');
  if (
    DANGLING_WORD.test(phrase) ||
    GRAMMAR_SLIP.test(phrase) ||
    words.every(word => lexicon.functionWords.has(word)) ||
    words.some(
      word => word.length > MAX_WORD_LENGTH || lexicon.unsafeWords.has(word),
    )
  ) {
    return undefined;
  }
  return findTypedPhrase(phrase, typedText, lexicon)?.replace(
    /\b([Mm]y|[a-z]+)\b/g,
    word => SECOND_PERSON_FORMS.get(word.toLowerCase()) ?? word,
  );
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
