import { isOneEditApart } from '../text/editDistance';

/** Lines of `word|sense|sense` by `getSectionKey`, which load faster than a map of words. */
export type DictionaryData = Record<string, string>;

export interface DictionaryEntry {
  word: string;
  senses: { definition: string; isNoun: boolean }[];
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

export function getSectionKey(word: string): string {
  return word.slice(0, 2);
}

function getSection(word: string): string {
  const sections: DictionaryData = require('../../../../../generated/knowledge/dictionary.json');
  return sections[getSectionKey(word)] ?? '';
}

function findExactEntry(word: string): DictionaryEntry | undefined {
  const senses = getSection(word)
    .split(`\n${word}|`)[1]
    ?.split('\n', 1)[0]
    ?.split('|');
  return (
    senses && {
      word,
      senses: senses.map(sense => ({
        definition: sense.replace(NON_NOUN_MARK, ''),
        isNoun: !sense.startsWith(NON_NOUN_MARK),
      })),
    }
  );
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
  return (
    findExactEntry(word) ??
    listBaseForms(word).map(findExactEntry).find(isBaseOfWord)
  );
}

/** Finds the only word that is one typo from `word`. */
export function findSimilarEntry(word: string): DictionaryEntry | undefined {
  const words =
    word.length >= MIN_MISSPELT_LENGTH
      ? getSection(word).match(/^[^|\n]+/gm)
      : null;
  const [similarWord, otherWord] =
    words?.filter(candidate => isOneEditApart(candidate, word)) ?? [];
  return similarWord && !otherWord ? findExactEntry(similarWord) : undefined;
}
