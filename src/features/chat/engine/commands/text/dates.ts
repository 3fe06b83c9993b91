import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfDay } from 'date-fns/startOfDay';
import type { Turn } from '../../turn';
import { getPhraseExpression, isPhrase } from '../commandContent';
import { getTypedText, parseCommandText, removePhrase } from './commandText';
import { REPLY_LOCALE } from './formatting';
import { replaceNumberWords } from './numberWords';

const PREPOSITION = '(?:due on|due by|due|on|by|before|for|at|until|till)';
/** In order of preference. A bare weekday inside a title, as in "buy Sunday paper", is not its date. */
const DATE_POSITIONS = [
  `(?:^|(?<!every) )((?:${PREPOSITION} )?(<date>)(?: (?:morning|afternoon|evening|night))?)(?: <time>| \\d\\S* ?[ap]m)?$`,
  `(?:^| )((?:due|on|by|before) (<date>))(?: |$)`,
  '(?:^| )((today|tonight|tomorrow|(?=next |this |in )<date>)) ',
];

export interface DatedText {
  phrase: string;
  /** Null when the phrase names no real date, such as "31 February". */
  date: Date | null;
  /** The rest of the text, as typed. */
  remainder: string;
}

function findNextDayOfMonth(dayOfMonth: number, today: Date): Date | null {
  const dates = [0, 1, 2].map(offset => {
    const month = addMonths(today, offset);
    return new Date(month.getFullYear(), month.getMonth(), dayOfMonth);
  });
  return (
    dates.find(date => date >= today && date.getDate() === dayOfMonth) ?? null
  );
}

/** Returns the next date that normalised `phrase` names. "03/04" is 3 April. */
export function parseDatePhrase(phrase: string, now: Date): Date | null {
  const today = startOfDay(now);
  const dayOfMonth = /^the (\d+)[a-z]+$/.exec(phrase)?.[1];
  if (dayOfMonth) {
    return findNextDayOfMonth(Number(dayOfMonth), today);
  }
  if (/^(end of.*|this) month$|^month end$/.test(phrase)) {
    return endOfMonth(today);
  }
  if (/^(end of.*|this) week$/.test(phrase)) {
    return endOfWeek(today, { weekStartsOn: 1 });
  }
  const standardPhrase = replaceNumberWords(phrase)
    .replace(/.*(day after|next) tomorrow/, 'in 2 days')
    .replace(/^next week (.+)/, '$1 next week')
    .replace(/(this )?coming /, '')
    .replace('from today', 'from now');
  const chrono: typeof import('chrono-node/en') = require('chrono-node/en');
  // Said on a Friday, "on Friday" is a week away.
  const referenceDate = isPhrase('weekday', phrase) ? addDays(today, 1) : today;
  return chrono.GB.parseDate(standardPhrase, referenceDate, {
    forwardDate: true,
  });
}

export function extractDate(
  typedText: string,
  { content, now }: Turn,
): DatedText | undefined {
  const text = parseCommandText(typedText, content.lexicon);
  for (const template of DATE_POSITIONS) {
    const [, wholePhrase, phrase] =
      getPhraseExpression(template).exec(text.normalizedText) ?? [];
    if (wholePhrase && phrase) {
      return {
        phrase,
        date: parseDatePhrase(phrase, now),
        remainder: getTypedText(removePhrase(wholePhrase, text)),
      };
    }
  }
  return undefined;
}

export function formatFullDate(date: Date, hasYear = true): string {
  return date
    .toLocaleDateString(REPLY_LOCALE, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: hasYear ? 'numeric' : undefined,
    })
    .replace(',', '');
}

/** Returns "today", "tomorrow" or text such as "Friday 15 January". */
export function formatDay(date: Date, now: Date): string {
  return (
    ['today', 'tomorrow'][differenceInCalendarDays(date, now)] ??
    formatFullDate(date, date.getFullYear() !== now.getFullYear())
  );
}
