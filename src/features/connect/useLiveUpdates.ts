import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../../services/ConnectivityProvider';
import { useStores } from '../../storage/StoresContext';
import { callAsMember, refreshQueries, useIsForeground } from '../members';
import { openEventStream, type ConnectEvent } from './eventStream';
import { getMessagesKey, REQUESTS_KEY, THREADS_KEY } from './queries/queryKeys';
import { useHasRole } from './useHasRole';

/** Refreshes Connect's queries on the server's events, while the app is online and in the foreground. */
export function useLiveUpdates(): void {
  const stores = useStores();
  const queryClient = useQueryClient();
  const hasRole = useHasRole();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!hasRole || !isOnline || !isForeground) {
      return undefined;
    }
    return openEventStream({
      api: stores.services.api,
      fetchToken: async signal =>
        (await callAsMember(stores, 'createEventToken', { signal })).token,
      onEvent: event =>
        listChangedKeys(event).forEach(queryKey =>
          refreshQueries(queryClient, queryKey),
        ),
      // On a network that blocks WebSockets, this polls at the reconnection interval.
      onInterruption: () => refreshQueries(queryClient, THREADS_KEY),
    });
  }, [hasRole, isOnline, isForeground, queryClient, stores]);
}

/** After `membership_ended`, the refetch is refused with the reason, which ends the membership on this phone. */
function listChangedKeys({ type, requestId }: ConnectEvent): QueryKey[] {
  if (type === 'message_created' && requestId !== null) {
    return [REQUESTS_KEY, getMessagesKey(requestId)];
  }
  return [type === 'request_changed' ? REQUESTS_KEY : THREADS_KEY];
}
