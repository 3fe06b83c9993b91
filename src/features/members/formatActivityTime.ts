import { isToday } from 'date-fns/isToday';
import { formatRelativeDay, formatTime } from '../../i18n/formatters';

/** Returns the time of an ISO 8601 `timestamp` that is today, and otherwise its day. */
export function formatActivityTime(timestamp: string): string {
  const date = new Date(timestamp);
  return isToday(date) ? formatTime(date) : formatRelativeDay(date);
}
