import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Command, CommandResult, CommandTurn } from '../command';
import { isPhrase } from '../commandContent';
import type { Slots } from '../commandState';
import { parseCommandText } from '../text/commandText';
import { parseDatePhrase } from '../text/datePhrases';
import { formatFullDate } from '../text/dates';
import { formatCount } from '../text/formatting';

/** Far enough back to find the last of a weekday, of a day of the month and of a day of the year. */
const LOOKBACK_DAY_COUNTS = [0, 8, 31, 366];
const FUTURE_WORD = /\b(tomorrow|next|from|in|after)\b/i;

function formatTime(now: Date): string {
  // With `hour12`, en-GB writes noon as "0:00 pm".
  return now
    .toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit' })
    .toLowerCase();
}

function findNamedDay(
  { day = '' }: Slots,
  { content, now }: CommandTurn,
): Date | null {
  const phrase = parseCommandText(
    day.replace(/(?<=tomorrow|yesterday)['’]?s$/i, ''),
    content.lexicon,
  ).normalizedText;
  const datePhrase = phrase
    .replace(/^(christmas|xmas).*/, '25 december')
    .replace(/.*new year.*/, '1 january')
    .replace(/^valentine.*/, '14 february');
  return isPhrase('namedDay', phrase) ? parseDatePhrase(datePhrase, now) : null;
}

/** Returns the latest such day, for "what day was Christmas". */
function findPastDay(slots: Slots, turn: CommandTurn): Date | null {
  if (FUTURE_WORD.test(slots.day ?? '')) {
    return findNamedDay(slots, turn);
  }
  const dates = LOOKBACK_DAY_COUNTS.map(dayCount =>
    findNamedDay(slots, { ...turn, now: addDays(turn.now, -dayCount) }),
  );
  return dates.find(date => date && date <= turn.now) ?? dates[0] ?? null;
}

function tellDate(
  date: Date | null,
  { now }: CommandTurn,
): CommandResult | undefined {
  if (!date) {
    return undefined;
  }
  const isPast = differenceInCalendarDays(date, now) < 0;
  return {
    replyId: isPast ? 'calendar.pastDate' : 'calendar.otherDate',
    values: { date: formatFullDate(date) },
    subjectSlotName: 'day',
  };
}

function countDays(
  date: Date | null,
  { now }: CommandTurn,
): CommandResult | undefined {
  if (!date) {
    return undefined;
  }
  const dayCount = differenceInCalendarDays(date, now);
  const replyId =
    dayCount < 0 ? 'calendar.countPastDays' : 'calendar.countDays';
  return {
    replyId: dayCount === 0 ? 'calendar.isToday' : replyId,
    values: {
      count: formatCount(Math.abs(dayCount), 'day'),
      date: formatFullDate(date),
    },
    subjectSlotName: 'day',
  };
}

export const calendar: Command = {
  kind: 'knowledge',
  handlers: {
    time: (_, { now }) => ({
      replyId: 'calendar.time',
      values: { time: formatTime(now) },
    }),
    timeElsewhere: (_, { now }) => ({
      replyId: 'calendar.timeElsewhere',
      values: { time: formatTime(now) },
    }),
    date: (_, { now }) => ({
      replyId: 'calendar.date',
      values: { date: formatFullDate(now) },
    }),
    year: (_, { now }) => ({
      replyId: 'calendar.year',
      values: { year: String(now.getFullYear()) },
    }),
    pastDate: (slots, turn) => tellDate(findPastDay(slots, turn), turn),
    otherDate: (slots, turn) => tellDate(findNamedDay(slots, turn), turn),
    countPastDays: (slots, turn) => countDays(findPastDay(slots, turn), turn),
    countDays: (slots, turn) => countDays(findNamedDay(slots, turn), turn),
  },
};
