import { getBook, getEnglishEdition, loadVerses } from '../content/catalog';
import type { Preferences, TextLocation } from '../schemas';
import { buildEnglishBlocks } from './englishBlocks';
import {
  buildArabicSurahBlocks,
  buildTranslatedSurahBlocks,
} from './quranBlocks';
import type { TextBlock } from './textBlock';

/** Returns the rows of the chapter at `location`, in which `location.verse` starts a row. */
export function buildChapterBlocks(
  location: TextLocation,
  preferences: Preferences,
): TextBlock[] {
  const { collection } = getBook(location.bookId);
  const startVerse = location.verse ?? 1;
  if (collection === 'quran') {
    return preferences.isQuranTranslationShown
      ? buildTranslatedSurahBlocks(location)
      : buildArabicSurahBlocks(location, startVerse);
  }
  const edition = getEnglishEdition(collection, preferences.bibleEdition);
  return buildEnglishBlocks(loadVerses(edition, location), startVerse);
}

/** Returns the index of the first block of `verse`, or of the nearest one when the edition omits that verse. */
export function findBlockIndex(blocks: TextBlock[], verse: number): number {
  const index = blocks.findIndex(block =>
    block.runs.some(run => run.verse >= verse),
  );
  return index === -1 ? blocks.length - 1 : index;
}
