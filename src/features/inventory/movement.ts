import { subDays } from 'date-fns/subDays';
import { getCalendarDate, parseCalendarDate } from '../../utils/calendarDate';
import type { DailyMovement, StockMove } from './schemas';

const CHART_DAY_COUNT = 14;

export function createEmptyDay(date: string): DailyMovement {
  return { date, in: 0, out: 0 };
}

/** Adds a regular stock-in or stock-out to its day. Keeps only as many days as the chart shows. */
export function addMovement(
  days: DailyMovement[],
  { kind, qty, date, status }: StockMove,
): DailyMovement[] {
  if (kind === 'adjust' || status !== 'regular') {
    return days;
  }
  const moveDay = days.find(day => day.date === date) ?? createEmptyDay(date);
  return [
    ...days.filter(day => day !== moveDay),
    { ...moveDay, [kind]: moveDay[kind] + qty },
  ].slice(-CHART_DAY_COUNT);
}

/** Reverses `addMovement` for a regular move. */
export function subtractMovement(
  days: DailyMovement[],
  { kind, qty, date }: StockMove,
): DailyMovement[] {
  if (kind === 'adjust') {
    return days;
  }
  return days.map(day =>
    day.date === date ? { ...day, [kind]: Math.max(0, day[kind] - qty) } : day,
  );
}

/** Returns each day of the chart, oldest first and ending on `today`. */
export function listChartDays(
  movementByDate: ReadonlyMap<string, DailyMovement>,
  today: string,
): DailyMovement[] {
  return Array.from({ length: CHART_DAY_COUNT }, (_, dayOffset) => {
    const date = getCalendarDate(subDays(parseCalendarDate(today), dayOffset));
    return movementByDate.get(date) ?? createEmptyDay(date);
  }).reverse();
}
