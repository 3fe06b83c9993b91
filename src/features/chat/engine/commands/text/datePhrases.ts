import { add } from 'date-fns/add';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfDay } from 'date-fns/startOfDay';
import { replaceNumberWords } from './numberWords';

const WEEKDAYS = 'sun mon tue wed thu fri sat'.split(' ');
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DURATION = /(\d+|\ba|next) (day|week|month|year)/;
const DAY_OFFSET =
  /^(?:(\d+) |a |the )?(day|week)s? (before|after|from) (?!now)(.+)/;
const MAX_YEAR = 9999;
/** Enough to reach the next 29 February. */
const OFFSETS = [0, 1, 2, 3, 4];

function findNameIndex(prefixes: string[], phrase: string): number {
  const words = phrase.split(' ').filter(word => !word.startsWith('month'));
  return prefixes.findIndex(prefix =>
    words.some(word => word.startsWith(prefix)),
  );
}

/** Weeks end on Sunday. */
export function getEndOfWeek(date: Date): Date {
  return endOfWeek(date, { weekStartsOn: 1 });
}

/** Takes a missing month or year to be the next that has `day`. */
function findCalendarDate(
  [day, month, year]: (number | undefined)[],
  today: Date,
): Date | null {
  const dates = OFFSETS.map(offset =>
    month === undefined
      ? new Date(today.getFullYear(), today.getMonth() + offset, day)
      : new Date(year ?? today.getFullYear() + offset, month - 1, day),
  );
  const isReal = (date: Date) =>
    date.getDate() === day &&
    (month === undefined || date.getMonth() === month - 1);
  return (
    dates.find(date => isReal(date) && (year !== undefined || date >= today)) ??
    null
  );
}

function parseCalendarPhrase(phrase: string, today: Date): Date | null {
  const numbers =
    phrase
      .replace(/(\/\d+\/)(\d\d)$/, '$120$2')
      .match(/\d+/g)
      ?.map(Number) ?? [];
  const monthIndex = findNameIndex(MONTHS, phrase);
  if (monthIndex >= 0) {
    return findCalendarDate([numbers[0], monthIndex + 1, numbers[1]], today);
  }
  if (phrase.includes('month')) {
    const date = addMonths(today, phrase.includes('next') ? 1 : 0);
    return findCalendarDate(
      [numbers[0], date.getMonth() + 1, date.getFullYear()],
      today,
    );
  }
  return findCalendarDate(
    /^\d{4}-/.test(phrase) ? numbers.reverse() : numbers,
    today,
  );
}

/** Said on a Friday, "Friday" is a week away and "this Friday" is today. */
function findWeekday(weekdayIndex: number, phrase: string, today: Date): Date {
  const earliestDate = phrase.includes('next week ')
    ? addDays(getEndOfWeek(today), 1)
    : addDays(today, /^(this|the) (?!coming)/.test(phrase) ? 0 : 1);
  return addDays(earliestDate, (weekdayIndex - earliestDate.getDay() + 7) % 7);
}

function parseNearbyDay(phrase: string, today: Date): Date {
  const offset = phrase.includes('next') ? 1 : 0;
  if (phrase.includes('month')) {
    return endOfMonth(addMonths(today, offset));
  }
  if (phrase.includes('week')) {
    return getEndOfWeek(addDays(today, 7 * offset));
  }
  if (phrase.includes('tomorrow')) {
    return addDays(today, 1 + offset);
  }
  return addDays(today, phrase === 'yesterday' ? -1 : 0);
}

function parsePlainDate(plainPhrase: string, today: Date): Date | null {
  const phrase = plainPhrase
    .replace(/(.+) next week$/, 'next week $1')
    .replace('a fortnight', '2 weeks')
    .replace('next weekend', 'next week weekend')
    .replace('weekend', 'saturday');
  const [, count, unit] = DURATION.exec(phrase) ?? [];
  if ((!unit || count === 'next') && /\d/.test(phrase)) {
    return parseCalendarPhrase(phrase, today);
  }
  const weekdayIndex = findNameIndex(WEEKDAYS, phrase);
  if (weekdayIndex >= 0) {
    return findWeekday(weekdayIndex, phrase, today);
  }
  if (!unit || phrase.includes('end of')) {
    return parseNearbyDay(phrase, today);
  }
  const amount = count === 'a' || count === 'next' ? 1 : Number(count);
  return add(today, {
    [`${unit}s`]: phrase.endsWith('ago') ? -amount : amount,
  });
}

/** Returns the date of a phrase of the list `<date>`, or null if there is none. "03/04" is 3 April. */
export function parseDatePhrase(datePhrase: string, now: Date): Date | null {
  const phrase = replaceNumberWords(datePhrase);
  const [, count = 1, unit, direction, plainPhrase = phrase] =
    DAY_OFFSET.exec(phrase) ?? [];
  const plainDate = parsePlainDate(plainPhrase, startOfDay(now));
  const amount = direction === 'before' ? -Number(count) : Number(count);
  const date =
    plainDate && unit ? add(plainDate, { [`${unit}s`]: amount }) : plainDate;
  return date && date.getFullYear() <= MAX_YEAR ? date : null;
}
