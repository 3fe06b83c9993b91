import { stemmer } from 'stemmer';
import { splitWords } from '../text/normalization';
import { delimitText } from './rules';

/** In a shorter message, such as "oh really", every word matters. */
const MIN_UNPADDED_WORD_COUNT = 3;

export interface TokenizerData {
  /** Each stem with the stem of its more common synonym. */
  synonyms: [string, string][];
  /** The source of a rule that matches wording such as "honestly". */
  padding: string;
  /** The stems that say little about a topic. Every other stem is a keyword. */
  stopStems: string[];
}

export interface Tokenizer {
  getStem(word: string): string;
  isKeyword(stem: string): boolean;
  removePadding(words: string[]): string[];
  /** Returns distinct stems and pairs of adjacent words. */
  extractTokens(words: string[]): { stems: string[]; pairs: string[] };
}

export function createTokenizer(data: TokenizerData): Tokenizer {
  const synonyms = new Map(data.synonyms);
  const padding = new RegExp(data.padding, 'g');
  const stopStems = new Set(data.stopStems);

  function getStem(word: string): string {
    const stem = stemmer(word);
    return synonyms.get(stem) ?? stem;
  }

  function removePadding(words: string[]): string[] {
    const remainingWords = splitWords(
      delimitText(words.join(' ')).replace(padding, ''),
    );
    return remainingWords.length >= MIN_UNPADDED_WORD_COUNT
      ? remainingWords
      : words;
  }

  return {
    getStem,
    isKeyword: stem => !stopStems.has(stem),
    removePadding,
    extractTokens(allWords) {
      const words = removePadding(allWords);
      const pairs = [...words, '$'].map(
        (word, index) => `${words[index - 1] ?? '^'} ${word}`,
      );
      return {
        stems: [...new Set(words.map(getStem))],
        pairs: [...new Set(pairs)],
      };
    },
  };
}
