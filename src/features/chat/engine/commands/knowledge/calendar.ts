import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { Command, CommandResult, CommandTurn } from '../command';
import { isPhrase } from '../commandContent';
import type { Slots } from '../commandState';
import { parseCommandText } from '../text/commandText';
import { parseDatePhrase } from '../text/datePhrases';
import { formatFullDate } from '../text/dates';
import { formatCount } from '../text/formatting';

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

function tellOtherDate(
  slots: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  const date = findNamedDay(slots, turn);
  return date
    ? {
        replyId: 'calendar.otherDate',
        values: { date: formatFullDate(date) },
        subjectSlotName: 'day',
      }
    : undefined;
}

function countDays(slots: Slots, turn: CommandTurn): CommandResult | undefined {
  const date = findNamedDay(slots, turn);
  if (!date) {
    return undefined;
  }
  const dayCount = Math.abs(differenceInCalendarDays(date, turn.now));
  return {
    replyId: dayCount === 0 ? 'calendar.isToday' : 'calendar.countDays',
    values: { count: formatCount(dayCount, 'day'), date: formatFullDate(date) },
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
    otherDate: tellOtherDate,
    countDays,
  },
};
