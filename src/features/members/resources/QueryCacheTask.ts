import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useActiveMember } from '../membershipStore';
import { useIsForeground } from '../useIsForeground';
import { COMMUNITY_KEY, refreshQueries } from './queryKeys';

/** Refreshes the open screens when the app returns from the background, and drops a former member's data. */
export function QueryCacheTask(): null {
  const queryClient = useQueryClient();
  const memberId = useActiveMember()?.id;
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) {
      void refreshQueries(queryClient);
    }
  }, [isForeground, queryClient]);

  useEffect(() => {
    if (memberId === undefined) {
      queryClient.removeQueries({ queryKey: [COMMUNITY_KEY] });
    }
  }, [memberId, queryClient]);

  return null;
}
