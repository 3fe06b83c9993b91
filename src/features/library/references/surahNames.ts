import { normalizeSearchText } from '../../../utils/textSearch';
import { getBook, QURAN_BOOK_ID } from '../content/catalog';

const ARTICLE_PATTERN = /^(a+(l|n|t|r|z|sh?|dh?)([- ]?[ie])?[- ]+|ال)/;

let surahNumbersByKey: Map<string, number> | undefined;

/** Reduces a lowercase name to a key that its common spellings share: Yaseen, Ya-Sin and Yasin. */
function createSpellingKey(name: string): string {
  return name
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/[ey]/g, 'i')
    .replace(/[ow]/g, 'u')
    .replace(/dh/g, 'd')
    .replace(/(th|.)\1+/g, '$1')
    .replace(/ah$/, 'a')
    .replace(/ة/g, 'ه');
}

function indexSurahNames(): Map<string, number> {
  const index = new Map<string, number>();
  getBook(QURAN_BOOK_ID).chapters.forEach((surah, surahIndex) => {
    for (const title of [surah.title, surah.arabicTitle]) {
      const name = normalizeSearchText(title ?? '');
      for (const variant of [name, name.replace(ARTICLE_PATTERN, '')]) {
        index.set(createSpellingKey(variant), surahIndex + 1);
      }
    }
  });
  return index;
}

/** Accepts a normalised Latin or Arabic name, with or without its article. */
export function findSurahNumber(name: string): number | undefined {
  surahNumbersByKey ??= indexSurahNames();
  return (
    surahNumbersByKey.get(createSpellingKey(name)) ??
    surahNumbersByKey.get(createSpellingKey(name.replace(ARTICLE_PATTERN, '')))
  );
}
