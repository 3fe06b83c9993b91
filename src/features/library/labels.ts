import { i18n } from '../../i18n/i18n';
import type { BookInfo, ChapterInfo } from './content/contentTypes';

export function joinDetails(...details: (string | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns where a surah was revealed and its length, such as "Meccan · 7 ayahs". */
export function describeSurah({ isMedinan, verseCount }: ChapterInfo): string {
  return joinDetails(
    i18n.t(isMedinan ? 'library:quran.medinan' : 'library:quran.meccan'),
    i18n.t('library:quran.ayahCount', { count: verseCount }),
  );
}

export function getBookCredit({ author }: BookInfo): string {
  return author ?? i18n.t('library:writtenForMynah');
}
