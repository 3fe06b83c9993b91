import { loadVerses, QURAN_BOOK_ID } from '../content/catalog';
import { decodePunctuation } from '../content/markup';
import type { TextLocation } from '../schemas';
import { createBlock, isBlockFull } from './textBlock';
import type { TextBlock, TextRun } from './textBlock';

/** The basmala is the first ayah of surah 1, and surah 9 has none. */
const SURAHS_WITHOUT_BASMALA_HEADING = [1, 9];

export function findBasmalaHeading(surah: number): string | undefined {
  return SURAHS_WITHOUT_BASMALA_HEADING.includes(surah)
    ? undefined
    : loadVerses('uthmani', { bookId: QURAN_BOOK_ID, chapter: 1 })[0];
}

function loadArabicRuns(location: TextLocation): TextRun[] {
  return loadVerses('uthmani', location).map((text, index) => ({
    verse: index + 1,
    text,
    isVerseStart: true,
  }));
}

/** Returns each ayah followed by its translation. */
export function buildTranslatedSurahBlocks(
  location: TextLocation,
): TextBlock[] {
  const translations = loadVerses('pickthall', location);
  return loadArabicRuns(location).flatMap((run, index) => {
    const text = decodePunctuation(translations[index] ?? '');
    return [
      createBlock('arabic', run, true),
      createBlock('translation', { ...run, text }, false),
    ];
  });
}

/** Returns the ayahs as running text, in which `startVerse` starts a block. */
export function buildArabicSurahBlocks(
  location: TextLocation,
  startVerse: number,
): TextBlock[] {
  const blocks: TextBlock[] = [];
  for (const run of loadArabicRuns(location)) {
    const block = blocks.at(-1);
    if (!block || run.verse === startVerse || isBlockFull(block)) {
      blocks.push(createBlock('arabic', run, true));
    } else {
      block.runs.push(run);
    }
  }
  return blocks;
}
