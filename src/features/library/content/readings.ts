import { normalizeSearchText } from '../../../utils/textSearch';
import type { TextLocation } from '../schemas';
import { listBooks } from './catalog';
import type { BookInfo, ProseCollectionId } from './contentTypes';

/** The one book whose chapters do not stand alone. */
const NOVEL_BOOK_ID = 'alice';

/** A tale, a speech or a chapter of a novel. */
export interface Reading {
  location: TextLocation;
  title: string;
  bookTitle: string;
  /** A tale's origin or a speech's occasion. */
  subtitle?: string;
  keywords?: string;
  readingMinutes: number;
}

export function listReadings(book: BookInfo): Reading[] {
  return book.chapters.map((chapter, index) => ({
    location: { bookId: book.id, chapter: index + 1 },
    title: chapter.title ?? book.title,
    bookTitle: book.title,
    subtitle: chapter.subtitle,
    keywords: chapter.keywords,
    readingMinutes: chapter.readingMinutes ?? 1,
  }));
}

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the readings in whose titles or keywords each word of `query` starts a word. Loads no text. */
export function findReadings(
  collection: ProseCollectionId,
  query: string,
): Reading[] {
  const prefixes = splitWords(query);
  if (prefixes.length === 0) {
    return [];
  }
  return listBooks(collection)
    .flatMap(listReadings)
    .filter(({ title, bookTitle, subtitle, keywords }) => {
      const words = splitWords(
        [title, bookTitle, subtitle, keywords].join(' '),
      );
      return prefixes.every(prefix =>
        words.some(word => word.startsWith(prefix)),
      );
    });
}

/**
 * Picks a reading that stands alone. Consecutive values of `seed`, a non-negative
 * integer, cycle through the candidates. Returns null when none is about `subject`.
 */
export function pickReading(
  collection: ProseCollectionId,
  seed: number,
  subject?: string,
): Reading | null {
  const readings = subject
    ? findReadings(collection, subject)
    : listBooks(collection).flatMap(listReadings);
  const candidates = readings.filter(
    ({ location }) =>
      location.bookId !== NOVEL_BOOK_ID || location.chapter === 1,
  );
  return candidates[seed % candidates.length] ?? null;
}
