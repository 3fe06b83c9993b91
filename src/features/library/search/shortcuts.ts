import { quotePassage } from '../content/passages';
import { findReadings } from '../content/readings';
import { parseReference } from '../references/parseReference';
import type { TextLocation } from '../schemas';
import type { SearchRequest } from './searchCollection';

/** A location that a query names by its reference, title or subject. */
export interface Shortcut {
  location: TextLocation;
  title: string;
  subtitle: string;
}

/** A reference to either scripture is found in any collection. */
export function findShortcuts({
  collection,
  query,
  bibleEdition,
}: SearchRequest): Shortcut[] {
  const location = parseReference(query, collection);
  if (location) {
    const { title, text } = quotePassage(location, bibleEdition);
    return [{ location, title, subtitle: text }];
  }
  if (collection === 'bible' || collection === 'quran') {
    return [];
  }
  return findReadings(collection, query).map(reading => ({
    location: reading.location,
    title: reading.title,
    subtitle: reading.subtitle ?? reading.bookTitle,
  }));
}
