import { waitMilliseconds } from '../../../utils/waitMilliseconds';
import { getEnglishEdition, listBooks, loadChapters } from '../content/catalog';
import type { CollectionId, EditionId } from '../content/contentTypes';
import { VERSE_SEPARATOR } from '../content/markup';
import type { BibleEditionId, TextLocation } from '../schemas';
import { compileQuery } from './compileQuery';

/** The scan yields to the event loop after this long, so that typing stays responsive. */
const TIME_SLICE_MS = 12;

export interface SearchRequest {
  collection: CollectionId;
  query: string;
  bibleEdition: BibleEditionId;
}

export interface SearchOutcome {
  /** The text that was searched. */
  edition: EditionId;
  patterns: RegExp[];
  /** Every matching verse, in reading order. */
  matches: TextLocation[];
}

function findMatchingVerses(text: string, patterns: RegExp[]): number[] {
  const isMatch = (candidate: string) =>
    patterns.every(pattern => pattern.test(candidate));
  const verses: number[] = [];
  if (isMatch(text)) {
    text.split(VERSE_SEPARATOR).forEach((markup, index) => {
      if (isMatch(markup)) {
        verses.push(index + 1);
      }
    });
  }
  return verses;
}

/** Scans the bundled text, which needs no index. Once `signal` aborts, resolves with the matches so far. */
export async function searchCollection(
  { collection, query, bibleEdition }: SearchRequest,
  signal?: AbortSignal,
): Promise<SearchOutcome> {
  const { isArabic, patterns } = compileQuery(query);
  const edition =
    isArabic && collection === 'quran'
      ? 'uthmani'
      : getEnglishEdition(collection, bibleEdition);
  const outcome: SearchOutcome = { edition, patterns, matches: [] };
  if (patterns.length === 0) {
    return outcome;
  }
  let sliceEndTime = Date.now() + TIME_SLICE_MS;
  for (const { id: bookId } of listBooks(collection)) {
    for (const { n: chapter, text } of loadChapters(edition, bookId)) {
      for (const verse of findMatchingVerses(text, patterns)) {
        outcome.matches.push({ bookId, chapter, verse });
      }
      if (Date.now() >= sliceEndTime) {
        await waitMilliseconds(0);
        sliceEndTime = Date.now() + TIME_SLICE_MS;
      }
      if (signal?.aborted) {
        return outcome;
      }
    }
  }
  return outcome;
}
