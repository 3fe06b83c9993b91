import { normalizeSearchText } from '../../../utils/textSearch';
import { getBook, QURAN_BOOK_ID } from '../content/catalog';
import type { CollectionId } from '../content/contentTypes';
import type { TextLocation } from '../schemas';
import { findBookByAbbreviation, findBookByFullName } from './bibleNames';
import { findSurahNumber } from './surahNames';

const MAX_REFERENCE_LENGTH = 80;
const ARABIC_ZERO_CODE = 0x660;

/** An optional name, then up to two numbers and the end of a range. */
const REFERENCE_PATTERN =
  /^(.*?)[ .,]*(?:(\d+)(?:[ :.,]+(\d+))?(?: ?(?:[-–—,]|to) ?(\d+))?)?$/;
const UNIT_WORD_PATTERN =
  /(?<=[\d ])(chapter|verses?|vs?|ayahs?|ayat?|الاية|اية)\.? ?(?=\d)/g;
const NUMBERED_BOOK_PATTERN = /^\d ?[a-z]{3}/;
const QURAN_KEYWORD_PATTERN =
  /^((qur['’]?an|koran|coran|q|surah?|surat(ul)?|sourate|القران|سورة)([ ,]+|(?=\d)))+/;
const THRONE_VERSE_PATTERN = /^(ayat?h?[- ]?(ul|al)?[- ]?kursi|اية الكرسي)$/;

interface ReferenceParts {
  name: string;
  /** Zero, one or two numbers. */
  numbers: number[];
  rangeEnd: number | undefined;
}

function splitReference(text: string): ReferenceParts {
  const normalizedText = normalizeSearchText(text)
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_ZERO_CODE))
    .replace(UNIT_WORD_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^ |[ .,:?!-]+$/g, '')
    .replace(THRONE_VERSE_PATTERN, 'quran 2:255');
  const [, name = '', first, second, rangeEnd] =
    REFERENCE_PATTERN.exec(normalizedText) ?? [];
  return {
    name,
    numbers: [first, second].filter(Boolean).map(Number),
    rangeEnd: rangeEnd ? Number(rangeEnd) : undefined,
  };
}

/** Returns null when the chapter or verse does not exist. A range stops at the chapter's end. */
function createLocation(
  bookId: string,
  [chapter = 1, verse]: number[],
  rangeEnd = 0,
): TextLocation | null {
  const verseCount = getBook(bookId).chapters[chapter - 1]?.verseCount;
  if (verseCount === undefined) {
    return null;
  }
  if (verse === undefined) {
    return { bookId, chapter };
  }
  if (verse < 1 || verse > verseCount) {
    return null;
  }
  const endVerse = Math.min(rangeEnd, verseCount);
  return { bookId, chapter, verse, ...(endVerse > verse && { endVerse }) };
}

function resolveBibleReference(
  { name, numbers, rangeEnd }: ReferenceParts,
  context: CollectionId | undefined,
): TextLocation | null {
  if (numbers.length === 0 && context !== 'bible') {
    return null;
  }
  const allowsAbbreviation =
    numbers.length >= (context ? 1 : 2) || NUMBERED_BOOK_PATTERN.test(name);
  const book =
    findBookByFullName(name) ??
    (allowsAbbreviation ? findBookByAbbreviation(name) : undefined);
  if (!book) {
    return null;
  }
  // A book of one chapter is cited by verse: "Jude 5".
  const omitsChapter =
    book.chapters.length === 1 &&
    numbers.length === 1 &&
    (numbers[0] !== 1 || rangeEnd !== undefined);
  const fullNumbers = omitsChapter ? [1, ...numbers] : numbers;
  return createLocation(book.id, fullNumbers, rangeEnd);
}

function resolveQuranReference(
  { name, numbers, rangeEnd }: ReferenceParts,
  context: CollectionId | undefined,
): TextLocation | null {
  const surahName = `${name} `.replace(QURAN_KEYWORD_PATTERN, '').trim();
  const isExplicit = surahName !== name || context === 'quran';
  if (surahName === '') {
    const isReference = isExplicit
      ? numbers.length > 0
      : numbers.length === 2 && context !== undefined;
    return isReference
      ? createLocation(QURAN_BOOK_ID, numbers, rangeEnd)
      : null;
  }
  if (numbers.length === 0 && !isExplicit) {
    return null;
  }
  const surah = findSurahNumber(surahName);
  // The surah's number may repeat its name: "Al-Baqara 2:255".
  if (surah === undefined || (numbers.length === 2 && numbers[0] !== surah)) {
    return null;
  }
  return createLocation(QURAN_BOOK_ID, [surah, ...numbers.slice(-1)], rangeEnd);
}

/**
 * Parses `text` that is wholly a reference to either scripture, or returns null.
 *
 * `context` is the collection being searched. Without it, text that could be
 * ordinary conversation is rejected: "Maryam", "mar 5", "2:30".
 */
export function parseReference(
  text: string,
  context?: CollectionId,
): TextLocation | null {
  if (text.length > MAX_REFERENCE_LENGTH) {
    return null;
  }
  const parts = splitReference(text);
  return (
    resolveBibleReference(parts, context === 'quran' ? undefined : context) ??
    resolveQuranReference(parts, context)
  );
}
