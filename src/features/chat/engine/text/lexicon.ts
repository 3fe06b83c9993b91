import { unpackMap, type PackedMap } from './packedMap';

export const DICTIONARY_PREFIX_LENGTH = 3;

export interface LexiconData {
  spellings: [string, string][];
  wordCounts: PackedMap<number>;
  dictionary: PackedMap<string>;
  functionWords: string[];
  unsafeWords: string[];
}

export interface Lexicon {
  /** The standard form of each contraction and informal spelling. */
  spellings: Map<string, string>;
  /** How often the content uses each word. Typos are repaired to these words. */
  wordCounts: Map<string, number>;
  /** Space-delimited English words by prefix, which load faster than a set. */
  dictionary: Map<string, string>;
  /** Pronouns, auxiliaries and other words that carry no topic. */
  functionWords: Set<string>;
  /** A phrase with one of these is never echoed. */
  unsafeWords: Set<string>;
}

export function loadLexicon(data: LexiconData): Lexicon {
  return {
    spellings: new Map(data.spellings),
    wordCounts: unpackMap(data.wordCounts),
    dictionary: unpackMap(data.dictionary),
    functionWords: new Set(data.functionWords),
    unsafeWords: new Set(data.unsafeWords),
  };
}

function isDictionaryWord(word: string, lexicon: Lexicon): boolean {
  const words = lexicon.dictionary.get(word.slice(0, DICTIONARY_PREFIX_LENGTH));
  return words?.includes(` ${word} `) ?? false;
}

export function isKnownWord(word: string, lexicon: Lexicon): boolean {
  return (
    lexicon.wordCounts.has(word) ||
    lexicon.spellings.has(word) ||
    isDictionaryWord(word, lexicon)
  );
}
