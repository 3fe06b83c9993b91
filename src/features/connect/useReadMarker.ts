import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOnline } from '../../services/ConnectivityProvider';
import { useIsForeground } from '../members';
import { useMarkMessagesRead } from './queries/messages';
import type { ConnectMessage, ConnectRequest } from './schemas';

/** Marks `messages`, which are newest first, as read while the user can see the thread. */
export function useReadMarker(
  request: ConnectRequest,
  messages: ConnectMessage[] = [],
): void {
  const markMessagesRead = useMarkMessagesRead(request.id);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const shouldMark =
    isFocused && isForeground && isOnline && request.unreadCount > 0;
  const latestSequence = messages[0]?.sequence ?? 0;
  const hasLatestMessage =
    latestSequence >= (request.lastMessage?.sequence ?? 0);

  useEffect(() => {
    if (shouldMark && hasLatestMessage) {
      // A failure only leaves the unread count until the next message or visit.
      markMessagesRead(latestSequence).catch(() => undefined);
    }
  }, [shouldMark, hasLatestMessage, latestSequence, markMessagesRead]);
}
