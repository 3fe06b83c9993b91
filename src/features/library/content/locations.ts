import type { TextLocation } from '../schemas';
import { findBook, getBook, getChapter, listBooks } from './catalog';

/** False for a stored location that names a book or chapter which is not bundled. */
export function isKnownLocation({ bookId, chapter }: TextLocation): boolean {
  return findBook(bookId)?.chapters[chapter - 1] !== undefined;
}

export function getLocationId({
  bookId,
  chapter,
  verse,
}: TextLocation): string {
  return [bookId, chapter, verse].filter(Boolean).join('.');
}

/** Returns "John 3:16-18", "Al-Baqara 2:255", or the title of a surah, story or speech. */
export function formatLocation(location: TextLocation): string {
  const { bookId, chapter, verse, endVerse } = location;
  const book = getBook(bookId);
  const { title = book.title } = getChapter(location);
  const verseRange = endVerse ? `${verse}-${endVerse}` : verse;
  const numbers = verse ? `${chapter}:${verseRange}` : chapter;
  if (book.collection === 'bible') {
    return `${bookId === 'psalms' ? 'Psalm' : title} ${numbers}`;
  }
  return book.collection === 'quran' && verse ? `${title} ${numbers}` : title;
}

/** Crosses into the adjacent book, and returns null at either end of the collection. */
export function findAdjacentChapter(
  { bookId, chapter }: TextLocation,
  step: -1 | 1,
): TextLocation | null {
  const locationInBook = { bookId, chapter: chapter + step };
  if (isKnownLocation(locationInBook)) {
    return locationInBook;
  }
  const book = getBook(bookId);
  const books = listBooks(book.collection);
  const adjacentBook = books[books.indexOf(book) + step];
  if (!adjacentBook) {
    return null;
  }
  return {
    bookId: adjacentBook.id,
    chapter: step === 1 ? 1 : adjacentBook.chapters.length,
  };
}

/** Returns the fraction of the chapter's verses up to and including `location.verse`. */
export function calculateChapterProgress(location: TextLocation): number {
  return Math.min(1, (location.verse ?? 1) / getChapter(location).verseCount);
}
