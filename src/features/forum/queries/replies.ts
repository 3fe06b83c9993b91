import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useRef } from 'react';
import type { ApiSchema } from '../../../api/apiTypes';
import { useStores } from '../../../storage/StoresContext';
import {
  callAsMember,
  refreshQueries,
  updateCachedItems,
  usePagedResource,
  useResource,
  type PagedResource,
  type Resource,
} from '../../members';
import type { ForumReply } from '../schemas';
import { REPLIES_KEY } from './queryKeys';

const PAGE_SIZE = 30;
const NEWEST_REPLY_COUNT = 10;

type ReplyPage = ApiSchema<'ReplyPage'>;

function getRepliesKey(topicId: string, order: 'oldest' | 'newest'): QueryKey {
  return [...REPLIES_KEY, topicId, order];
}

function getCachedPages(
  queryClient: QueryClient,
  topicId: string,
): InfiniteData<ReplyPage> | undefined {
  return queryClient.getQueryData(getRepliesKey(topicId, 'oldest'));
}

/** Oldest first. A refresh downloads the first page, then reuses each full page that has its `revision`. */
export function useReplies(topicId: string): PagedResource<ForumReply> {
  const stores = useStores();
  const queryClient = useQueryClient();
  const latestRevision = useRef<number>(undefined);
  return usePagedResource({
    queryKey: getRepliesKey(topicId, 'oldest'),
    async fetchPage(cursor, signal) {
      const cached = getCachedPages(queryClient, topicId);
      const cachedPage = cached?.pages[cached.pageParams.indexOf(cursor)];
      if (
        cursor !== null &&
        cachedPage?.nextCursor &&
        cachedPage.revision === latestRevision.current
      ) {
        return cachedPage;
      }
      const page = await callAsMember(stores, 'listReplies', {
        pathParameters: { topicId },
        query: { cursor, limit: PAGE_SIZE },
        signal,
      });
      latestRevision.current = page.revision;
      return page;
    },
    offlineSchemaName: 'ReplyPage',
  });
}

/** Returns the end of a thread, newest first. */
export function useNewestReplies(
  topicId: string,
  isEnabled: boolean,
): Resource<ReplyPage> {
  const stores = useStores();
  return useResource({
    queryKey: getRepliesKey(topicId, 'newest'),
    fetchValue: signal =>
      callAsMember(stores, 'listReplies', {
        pathParameters: { topicId },
        query: { order: 'newest', limit: NEWEST_REPLY_COUNT },
        signal,
      }),
    offlineSchemaName: 'ReplyPage',
    isEnabled,
  });
}

export function addCachedReply(
  queryClient: QueryClient,
  reply: ForumReply,
): void {
  const { topicId } = reply;
  if (getCachedPages(queryClient, topicId)?.pages.at(-1)?.nextCursor) {
    queryClient.setQueryData<ReplyPage>(
      getRepliesKey(topicId, 'newest'),
      page =>
        page && {
          ...page,
          items: [reply, ...page.items.filter(({ id }) => id !== reply.id)],
        },
    );
  } else {
    updateCachedItems<ForumReply>(
      queryClient,
      getRepliesKey(topicId, 'oldest'),
      (replies, pageIndex, pageCount) =>
        pageIndex === pageCount - 1 ? [...replies, reply] : replies,
    );
  }
  void refreshQueries(queryClient, [...REPLIES_KEY, topicId]);
}
