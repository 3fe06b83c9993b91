import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { capitalizeText } from '../text/templates';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];
const NEAR_DAYS = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Returns the date of a phrase of the word list `<day>`, such as "friday". */
export function parseEventDay(phrase: string, now: Date): Date {
  const weekdayIndex = WEEKDAYS.indexOf(phrase);
  if (weekdayIndex >= 0) {
    return addDays(now, (weekdayIndex - now.getDay() + 7) % 7 || 7);
  }
  if (phrase.endsWith('tomorrow')) {
    return addDays(now, phrase === 'tomorrow' ? 1 : 2);
  }
  return addDays(now, Number(/\d+/.exec(phrase)?.[0] ?? 0));
}

export function countDaysUntil(eventTime: number, now: Date): number {
  return differenceInCalendarDays(eventTime, now);
}

export function formatEventDay(eventTime: number, now: Date): string {
  const dayCount = countDaysUntil(eventTime, now);
  if (dayCount < -1) {
    return `${-dayCount} days ago`;
  }
  if (dayCount > 7) {
    return `in ${dayCount} days`;
  }
  const weekday = capitalizeText(WEEKDAYS[new Date(eventTime).getDay()] ?? '');
  return (
    NEAR_DAYS.get(dayCount) ?? `${dayCount === 7 ? 'next' : 'on'} ${weekday}`
  );
}
