import { isOneEditApart } from '../text/editDistance';
import { decodeWords } from './wordCodes';

export interface DictionaryData {
  /** Space-delimited, for `decodeWords`. */
  vocabulary: string;
  /** Lines of `word|sense|sense` by `getSectionKey`, which load faster than a map. Each word omits the key. */
  sections: Record<string, string>;
  irregularPlurals: [plural: string, singular: string][];
}

export interface DictionarySense {
  definition: string;
  isNoun: boolean;
}

interface DictionaryEntry {
  word: string;
  senses: DictionarySense[];
}

/** Starts each sense that is not a noun. */
export const NON_NOUN_MARK = '~';

/** Each inflection with the ending of its base form. */
const INFLECTIONS: [RegExp, string][] = [
  [/i(es|ed|ly|ness)$/, 'y'],
  [/(?<=b)ly$/, 'le'],
  [/(?<=ic)ally$|s$/, ''],
  [/(ed|ing)$/, 'e'],
  [/(es|ed|ing|ly|ness)$/, ''],
  [/(.)\1(ed|ing)$/, '$1'],
];
export const MIN_MISSPELT_LENGTH = 6;

let vocabulary: string[] | undefined;

export function getSectionKey(word: string): string {
  return word.slice(0, 2);
}

function loadDictionary(): DictionaryData {
  return require('../../../../../generated/knowledge/dictionary.json');
}

function decodeSense(sense: string): DictionarySense {
  vocabulary ??= loadDictionary().vocabulary.split(' ');
  return {
    definition: decodeWords(sense.replace(NON_NOUN_MARK, ''), vocabulary),
    isNoun: !sense.startsWith(NON_NOUN_MARK),
  };
}

function findExactEntry(word: string): DictionaryEntry | undefined {
  const key = getSectionKey(word);
  const line = loadDictionary()
    .sections[key]?.split(`\n${word.slice(key.length)}|`)[1]
    ?.split('\n', 1)[0];
  return line ? { word, senses: line.split('|').map(decodeSense) } : undefined;
}

export function listBaseForms(word: string): string[] {
  return INFLECTIONS.map(([inflection, ending]) =>
    word.replace(inflection, ending),
  ).filter(baseForm => baseForm !== word);
}

/** Finds lowercase `word` or its base form. */
export function findEntry(word: string): DictionaryEntry | undefined {
  // Only a plural comes from a noun: "catfishing" is not "catfish".
  const isBaseOfWord = (entry?: DictionaryEntry) =>
    entry?.senses.some(({ isNoun }) => !isNoun || word.endsWith('s'));
  const singular = loadDictionary().irregularPlurals.find(
    ([plural]) => plural === word,
  )?.[1];
  return (
    findExactEntry(singular ?? word) ??
    listBaseForms(word).map(findExactEntry).find(isBaseOfWord)
  );
}

/** Finds the only word that is one typo from `word`. */
export function findSimilarEntry(word: string): DictionaryEntry | undefined {
  const key = getSectionKey(word);
  const endings =
    word.length >= MIN_MISSPELT_LENGTH
      ? loadDictionary().sections[key]?.match(/^[a-z]+/gm)
      : null;
  const [similarWord, otherWord] =
    endings
      ?.map(ending => key + ending)
      .filter(candidate => isOneEditApart(candidate, word)) ?? [];
  return similarWord && !otherWord ? findExactEntry(similarWord) : undefined;
}
