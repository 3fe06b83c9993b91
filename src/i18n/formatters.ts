import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { i18n } from './i18n';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

export function formatNumber(value: number): string {
  return i18n.t('formats.number', { value });
}

export function formatDate(date: Date): string {
  return i18n.t('formats.date', { value: date });
}

export function formatTime(date: Date): string {
  return i18n.t('formats.time', { value: date });
}

/** Returns "Today", "Tomorrow", "Yesterday" or the date, with its year when that is not the year of `now`. */
export function formatRelativeDay(date: Date, now: Date = new Date()): string {
  switch (differenceInCalendarDays(date, now)) {
    case -1:
      return i18n.t('days.yesterday');
    case 0:
      return i18n.t('days.today');
    case 1:
      return i18n.t('days.tomorrow');
    default:
      return date.getFullYear() === now.getFullYear()
        ? i18n.t('formats.weekdayDate', { value: date })
        : formatDate(date);
  }
}

/** Returns the day and time of an ISO 8601 `timestamp`, such as "Today, 14:05". */
export function formatTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  return i18n.t('formats.dayAndTime', {
    day: formatRelativeDay(date),
    time: formatTime(date),
  });
}

export function formatByteCount(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? i18n.t('formats.kilobytes', {
        value: Math.ceil(byteCount / BYTES_PER_KILOBYTE),
      })
    : i18n.t('formats.megabytes', { value: byteCount / BYTES_PER_MEGABYTE });
}
