import type { IconName } from '../../../components/Icon';
import type { CoverColorName } from '../../../theme/colors';

export const COLLECTION_IDS = ['bible', 'quran', 'story', 'speech'] as const;
export type CollectionId = (typeof COLLECTION_IDS)[number];
export type ScriptureId = 'bible' | 'quran';
export type ProseCollectionId = 'story' | 'speech';

export const TESTAMENTS = ['old', 'new'] as const;
export type Testament = (typeof TESTAMENTS)[number];

/** One text of a collection. Stories and speeches have only `prose`. */
export type EditionId = 'web' | 'kjv' | 'uthmani' | 'pickthall' | 'prose';

export interface ChapterInfo {
  /** In a story or speech, each paragraph counts as a verse. */
  verseCount: number;
  /** Absent in the Bible. */
  title?: string;
  /** The meaning of a surah's name, a tale's origin or a speech's occasion. */
  subtitle?: string;
  arabicTitle?: string;
  isMedinan?: boolean;
  keywords?: string;
  readingMinutes?: number;
}

/** Everything about a book except its text. The Qur'an is one book of 114 chapters. */
export interface BookInfo {
  id: string;
  collection: CollectionId;
  title: string;
  chapters: ChapterInfo[];
  testament?: Testament;
  /** Absent in scripture and in the books written for Mynah. */
  author?: string;
  cover?: { color: CoverColorName; icon: IconName };
}

export interface Catalog {
  books: BookInfo[];
  juzStarts: { chapter: number; verse: number }[];
}

export interface ChapterText {
  /** One-based chapter number. */
  n: number;
  /** In the format that markup.ts describes. */
  text: string;
}
