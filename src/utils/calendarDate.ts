import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A date with no time or timezone, as YYYY-MM-DD. Such strings sort chronologically. */
export const calendarDateSchema = z.iso.date();

/** Returns the calendar date on which `instant` falls in the phone's timezone. */
export function getCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `calendarDate` in the phone's timezone. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}
