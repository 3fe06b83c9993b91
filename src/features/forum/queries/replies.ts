import type { QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStores } from '../../../storage/StoresContext';
import { compareStrings } from '../../../utils/compareStrings';
import {
  callAsMember,
  refreshQueries,
  updateCachedItems,
  usePagedResource,
  type PagedData,
  type PagedResource,
} from '../../members';
import type { ForumReply } from '../schemas';
import { REPLIES_KEY } from './queryKeys';

const PAGE_SIZE = 30;

/** Oldest first. */
export function useReplies(topicId: string): PagedResource<ForumReply> {
  const stores = useStores();
  const replies = usePagedResource({
    queryKey: [...REPLIES_KEY, topicId],
    fetchPage: (cursor, signal) =>
      callAsMember(stores, 'listReplies', {
        pathParameters: { topicId },
        query: { cursor, limit: PAGE_SIZE },
        signal,
      }),
    offlineSchemaName: 'ReplyPage',
  });
  // `addCachedReply` can put a new reply before pages that have not been loaded yet.
  const value = useMemo(
    () =>
      replies.value &&
      [...replies.value].sort((first, second) =>
        compareStrings(first.createdAt, second.createdAt),
      ),
    [replies.value],
  );
  return { ...replies, value };
}

export function addCachedReply(
  queryClient: QueryClient,
  reply: ForumReply,
): void {
  const queryKey = [...REPLIES_KEY, reply.topicId];
  updateCachedItems<ForumReply>(
    queryClient,
    queryKey,
    (replies, pageIndex, pageCount) =>
      pageIndex === pageCount - 1 ? [...replies, reply] : replies,
  );
  // Refetching a partly loaded thread would drop the new reply from the screen.
  const lastPage = queryClient
    .getQueryData<PagedData<ForumReply>>(queryKey)
    ?.pages.at(-1);
  if (!lastPage?.nextCursor) {
    void refreshQueries(queryClient, queryKey);
  }
}
