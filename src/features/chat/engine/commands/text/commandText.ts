import { isKnownWord, type Lexicon } from '../../text/lexicon';
import { getCommandContent, getPhraseExpression } from '../commandContent';
import { isOneEditApart } from './editDistance';

const EDGE_PUNCTUATION = /^(?:[,!?;:"“”'‘’ ]|\.(?!\d))+|[.,!?;:"“”'‘’ ]+$/g;
const EMOJI = /[\ud83c-\ud83e][\udc00-\udfff]|[\u2600-\u27bf]|\ufe0f|\u200d/g;
const SENTENCE_END = /[.,!?;]$/;
const MAX_SENTENCE_COUNT = 3;

interface Word {
  normalizedText: string;
  /** Empty for the later words of an expanded contraction. */
  typedText: string;
}

/** Unlike `Message`, it keeps digits and symbols, and maps each word back to what was typed. */
export interface CommandText {
  words: Word[];
  normalizedText: string;
}

function createText(words: Word[]): CommandText {
  return {
    words,
    normalizedText: words.map(word => word.normalizedText).join(' '),
  };
}

function repairKeyword(word: string, lexicon: Lexicon): string {
  const { keywords } = getCommandContent();
  if (
    !/^[a-z]{3,20}$/.test(word) ||
    keywords.has(word) ||
    isKnownWord(word, lexicon)
  ) {
    return word;
  }
  const collapsedWord = collapseRepeats(word);
  const candidates = [...keywords].filter(keyword => keyword[0] === word[0]);
  return (
    candidates.find(keyword => collapseRepeats(keyword) === collapsedWord) ??
    candidates.find(keyword => keyword.replace(/\B[aeiou]/g, '') === word) ??
    candidates.find(keyword => isOneEditApart(keyword, word)) ??
    word
  );
}

function collapseRepeats(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

export function parseCommandText(
  typedText: string,
  lexicon: Lexicon,
): CommandText {
  const tokens =
    typedText
      .replace(EMOJI, ' ')
      .replace(/([a-z][,:;?!])(?=\w)/gi, '$1 ')
      .match(/\S+/g) ?? [];
  return createText(
    tokens.flatMap((token, tokenIndex) => {
      const word = token
        .toLowerCase()
        .replace(EDGE_PUNCTUATION, '')
        .replace(/['‘’`]|(?<=^to|^re)-/g, '');
      // "Frida" is not a typo of "friday".
      const isName = tokenIndex > 0 && /^[A-Z][a-z]{2,4}\b/.test(token);
      const standardForm =
        lexicon.spellings.get(word) ??
        (isName ? word : repairKeyword(word, lexicon));
      return standardForm
        .split(' ')
        .filter(Boolean)
        .map((normalizedText, index) => ({
          normalizedText,
          typedText: index === 0 ? token : '',
        }));
    }),
  );
}

function countWords(text = ''): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export function getTypedText({ words }: CommandText): string {
  return words
    .map(word => word.typedText)
    .filter(Boolean)
    .join(' ')
    .replace(EDGE_PUNCTUATION, '');
}

function findWordRange(
  phrase: string,
  { normalizedText }: CommandText,
): [number, number] {
  const offset = Math.max(0, ` ${normalizedText} `.lastIndexOf(` ${phrase} `));
  const startIndex = countWords(normalizedText.slice(0, offset));
  return [startIndex, startIndex + countWords(phrase)];
}

/** Returns `phrase`, a run of the normalised words of `text`, as it was typed. */
export function findTypedText(phrase: string, text: CommandText): string {
  return getTypedText(
    createText(text.words.slice(...findWordRange(phrase, text))),
  );
}

export function removePhrase(phrase: string, text: CommandText): CommandText {
  const [startIndex, endIndex] = findWordRange(phrase, text);
  return createText([
    ...text.words.slice(0, startIndex),
    ...text.words.slice(endIndex),
  ]);
}

function removePoliteness(words: Word[]): CommandText {
  const closing = getPhraseExpression('(?: <closing>)+$').exec(
    createText(words).normalizedText,
  );
  const remainingWords = words.slice(
    0,
    words.length - countWords(closing?.[0]),
  );
  const opening = getPhraseExpression('^(?:<opening> )+').exec(
    createText(remainingWords).normalizedText,
  );
  return createText(remainingWords.slice(countWords(opening?.[0])));
}

function isHypothetical(precedingWords: Word[]): boolean {
  const isSameSentence =
    precedingWords.at(-1)?.typedText.endsWith(',') ?? false;
  return (
    isSameSentence &&
    getPhraseExpression('\\b<hypothetical>\\b').test(
      createText(precedingWords).normalizedText,
    )
  );
}

/** Returns the parts that may be a request: the whole, the rest after each sentence, and the first sentence. */
export function listRequestTexts({ words }: CommandText): CommandText[] {
  const sentenceStartIndexes = words
    .slice(0, -1)
    .flatMap(({ typedText }, index) =>
      SENTENCE_END.test(typedText) ? index + 1 : [],
    )
    .slice(-MAX_SENTENCE_COUNT)
    .filter(index => !isHypothetical(words.slice(0, index)));
  const firstSentenceLength =
    words.findIndex(({ typedText }) => /[.!?]$/.test(typedText)) + 1;
  return [
    words,
    ...sentenceStartIndexes.map(index => words.slice(index)),
    firstSentenceLength < words.length
      ? words.slice(0, firstSentenceLength)
      : [],
  ]
    .filter(part => part.length > 0)
    .map(removePoliteness);
}
