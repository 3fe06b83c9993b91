import { stemmer } from 'stemmer';
import { normalizeSearchText } from '../../../../../utils/textSearch';
import { isKnownWord, type Lexicon } from '../../text/lexicon';
import { isOneEditApart } from './editDistance';

const STOP_WORDS = new Set(
  'a an the my our of to for and some any one more'.split(' '),
);
const BASE_FORMS = new Map(
  Object.entries({
    paid: 'pay',
    bought: 'buy',
    sent: 'send',
    wrote: 'write',
    written: 'write',
    made: 'make',
    took: 'take',
    met: 'meet',
    loaves: 'loaf',
    knives: 'knife',
  }),
);
const WORD = /\d+|[a-z\u00c0-\u1fff\u3040-\ud7ff]+/g;
const MIN_PREFIX_LENGTH = 3;
const MIN_MISSPELT_LENGTH = 4;

export interface NameMatches<Value> {
  candidates: Value[];
  /** Whether each candidate's name has every word of the query. Otherwise it only resembles the query. */
  isCertain: boolean;
}

export function listNameWords(name: string): string[] {
  const words =
    normalizeSearchText(name)
      .replace(/['’]s?/g, '')
      .match(WORD) ?? [];
  return words
    .filter(word => !STOP_WORDS.has(word))
    .map(word => BASE_FORMS.get(word) ?? word);
}

/** Matches inflections and, unless `queryWord` is itself English ("soul" is not "soup"), one typo. */
function createWordMatcher(
  queryWord: string,
  lexicon: Lexicon,
): (word: string) => boolean {
  const stem = stemmer(queryWord);
  const mayBeMisspelt =
    !/\d/.test(queryWord) && !isKnownWord(queryWord, lexicon);
  return word =>
    word === queryWord ||
    (word.startsWith(stem.slice(0, -1)) && stemmer(word) === stem) ||
    (mayBeMisspelt &&
      word.length >= MIN_MISSPELT_LENGTH &&
      (isOneEditApart(word, queryWord) ||
        isOneEditApart(`${word}s`, queryWord)));
}

/** Returns a quick test that spares most names from being split into words. */
function createInitialFilter(queryWords: string[]): RegExp {
  return new RegExp(
    `(?:^|[^a-z])[${queryWords.map(word => word[0]).join('')}]|[^ -~]`,
    'i',
  );
}

/** Returns the values whose name fits `query` best. A name with no other words wins over longer ones. */
export function matchNames<Value>(
  query: string,
  values: Value[],
  getName: (value: Value) => string,
  lexicon: Lexicon,
): NameMatches<Value> {
  const queryWords = listNameWords(query);
  const matchers = queryWords.map(word => createWordMatcher(word, lexicon));
  const initialFilter = createInitialFilter(queryWords);
  const scores = values
    .filter(value => initialFilter.test(getName(value)))
    .map(value => {
      const words = listNameWords(getName(value));
      return {
        value,
        words,
        matchCount: matchers.filter(matchesWord => words.some(matchesWord))
          .length,
      };
    });
  const bestCount = scores.reduce(
    (count, { matchCount }) => Math.max(count, matchCount),
    0,
  );
  if (bestCount === 0) {
    const prefixes = queryWords.filter(
      word => word.length >= MIN_PREFIX_LENGTH,
    );
    const similarScores = scores.filter(({ words }) =>
      words.some(word => prefixes.some(prefix => word.startsWith(prefix))),
    );
    return {
      candidates: similarScores.map(({ value }) => value),
      isCertain: false,
    };
  }
  const bestScores = scores.filter(
    ({ matchCount }) => matchCount === bestCount,
  );
  const exactScores = bestScores.filter(
    ({ words }) => words.length === bestCount,
  );
  return {
    candidates: (exactScores.length > 0 ? exactScores : bestScores).map(
      ({ value }) => value,
    ),
    isCertain: bestCount === queryWords.length,
  };
}
