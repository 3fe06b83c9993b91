import type { SourceBook } from './sources';

const EXPECTED_COUNTS = [
  { edition: 'kjv', chapterCount: 1189, verseCount: 31_102 },
  // 31,103 verse numbers, of which five have no text.
  { edition: 'web', chapterCount: 1189, verseCount: 31_098 },
  { edition: 'uthmani', chapterCount: 114, verseCount: 6236 },
  { edition: 'pickthall', chapterCount: 114, verseCount: 6236 },
] as const;

/** Throws unless every edition of scripture has all of its chapters and verses. */
export function checkCounts(books: SourceBook[]): void {
  for (const { edition, chapterCount, verseCount } of EXPECTED_COUNTS) {
    const chapters = books.flatMap(book => book.editions[edition] ?? []);
    const verses = chapters.flat().filter(verse => /\p{L}/u.test(verse));
    if (chapters.length !== chapterCount || verses.length !== verseCount) {
      throw new Error(
        `Edition ${edition} has ${chapters.length} chapters and ${verses.length} verses; expected ${chapterCount} and ${verseCount}`,
      );
    }
  }
}
