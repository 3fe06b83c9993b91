import type { BibleEditionId, TextLocation } from '../schemas';
import {
  getBook,
  getEnglishEdition,
  getOtherBibleEdition,
  loadVerses,
} from './catalog';
import type { EditionId } from './contentTypes';
import { formatLocation } from './locations';
import { convertToPlainText } from './markup';

export const TRANSLATION_NAMES: Partial<Record<EditionId, string>> = {
  web: 'WEB',
  kjv: 'KJV',
  pickthall: 'Pickthall',
};

export interface Passage {
  location: TextLocation;
  /** Such as "John 3:16". */
  title: string;
  /** English, on one line. */
  text: string;
  /** Only in the Qur'an. */
  arabicText?: string;
  /** "WEB", "KJV" or "Pickthall". Absent in stories and speeches. */
  translationName?: string;
}

function readPlainText(edition: EditionId, location: TextLocation): string {
  const { verse = 1, endVerse = verse } = location;
  return loadVerses(edition, location)
    .slice(verse - 1, endVerse)
    .map(convertToPlainText)
    .filter(Boolean)
    .join(' ');
}

/**
 * Returns the verses at `location`, or the first verse when it names only a chapter.
 * A verse that `bibleEdition` omits, such as Acts 8:37, comes from the other edition.
 */
export function quotePassage(
  location: TextLocation,
  bibleEdition: BibleEditionId = 'web',
): Passage {
  const { collection } = getBook(location.bookId);
  let edition = getEnglishEdition(collection, bibleEdition);
  if (collection === 'bible' && readPlainText(edition, location) === '') {
    edition = getOtherBibleEdition(bibleEdition);
  }
  return {
    location,
    title: formatLocation(location),
    text: readPlainText(edition, location),
    arabicText:
      collection === 'quran' ? readPlainText('uthmani', location) : undefined,
    translationName: TRANSLATION_NAMES[edition],
  };
}

/** Returns the text to copy or share: the passage, then its source. */
export function formatPassage(passage: Passage): string {
  const { arabicText, text, title, translationName } = passage;
  const source = translationName ? `${title} (${translationName})` : title;
  return [arabicText, text, `— ${source}`].filter(Boolean).join('\n');
}
