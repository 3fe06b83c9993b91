import type { BibleEditionId, TextLocation } from '../schemas';
import type {
  BookInfo,
  Catalog,
  ChapterInfo,
  ChapterText,
  CollectionId,
  EditionId,
} from './contentTypes';
import { VERSE_SEPARATOR } from './markup';

export const QURAN_BOOK_ID = 'quran';

export function getCatalog(): Catalog {
  return require('../../../generated/library/catalog.json');
}

export function listBooks(collection: CollectionId): BookInfo[] {
  return getCatalog().books.filter(book => book.collection === collection);
}

export function findBook(bookId: string): BookInfo | undefined {
  return getCatalog().books.find(book => book.id === bookId);
}

export function getBook(bookId: string): BookInfo {
  const book = findBook(bookId);
  if (!book) {
    throw new Error(`Unknown bookId "${bookId}"`);
  }
  return book;
}

export function getChapter({ bookId, chapter }: TextLocation): ChapterInfo {
  const chapterInfo = getBook(bookId).chapters[chapter - 1];
  if (!chapterInfo) {
    throw new Error(`Book "${bookId}" has no chapter ${chapter}`);
  }
  return chapterInfo;
}

export function getEnglishEdition(
  collection: CollectionId,
  bibleEdition: BibleEditionId,
): EditionId {
  if (collection === 'bible') {
    return bibleEdition;
  }
  return collection === 'quran' ? 'pickthall' : 'prose';
}

export function getOtherBibleEdition(edition: BibleEditionId): BibleEditionId {
  return edition === 'web' ? 'kjv' : 'web';
}

/** Evaluates the book's module on first use. */
export function loadChapters(
  edition: EditionId,
  bookId: string,
): ChapterText[] {
  return require('../../../generated/library/texts')[`${edition}/${bookId}`]();
}

/** Returns the markup of each verse of the chapter at `location`. */
export function loadVerses(
  edition: EditionId,
  location: TextLocation,
): string[] {
  const chapter = loadChapters(edition, location.bookId)[location.chapter - 1];
  return chapter?.text.split(VERSE_SEPARATOR) ?? [];
}
