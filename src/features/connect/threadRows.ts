import { isSameDay } from 'date-fns/isSameDay';
import type { ConnectMessage, QueuedMessage } from './schemas';

export type ThreadRow =
  | { kind: 'queued'; id: string; message: QueuedMessage }
  | { kind: 'sent'; id: string; message: ConnectMessage; startsDay: boolean };

/** Returns the rows newest first. `queuedMessages` are oldest first, and `sentMessages` newest first. */
export function buildThreadRows(
  queuedMessages: QueuedMessage[],
  sentMessages: ConnectMessage[],
): ThreadRow[] {
  const queuedRows = queuedMessages.map((message): ThreadRow => ({
    kind: 'queued',
    id: message.id,
    message,
  }));
  const sentRows = sentMessages.map((message, index): ThreadRow => {
    const olderMessage = sentMessages[index + 1];
    const startsDay =
      !olderMessage || !isSameDay(olderMessage.createdAt, message.createdAt);
    return { kind: 'sent', id: message.id, message, startsDay };
  });
  return [...queuedRows.reverse(), ...sentRows];
}
