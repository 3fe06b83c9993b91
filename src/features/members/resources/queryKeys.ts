import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** The first element of every query key whose data belongs to the current member. */
export const COMMUNITY_KEY = 'community';

/** Refetches the queries under `queryKey` that are on screen, and marks the others stale. */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey = [COMMUNITY_KEY],
): Promise<void> {
  // Invalidation alone would keep a first fetch that started before the change.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
