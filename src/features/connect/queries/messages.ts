import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Stores } from '../../../storage/stores';
import { useStores } from '../../../storage/StoresContext';
import {
  callAsMember,
  refreshQueries,
  updateCachedItems,
  useCommunityMutation,
  useMember,
  usePagedResource,
  type Page,
  type PagedData,
  type PagedResource,
} from '../../members';
import type { ConnectMessage, ConnectRequest, QueuedMessage } from '../schemas';
import { getMessagesKey, REQUESTS_KEY } from './queryKeys';

const PAGE_SIZE = 40;
/** The newest page grows as messages arrive. At this size it is fetched anew, so that it fits one stored record. */
const MAX_PAGE_SIZE = 100;
/** The phone is not told when a mobile network silently drops the socket. */
const POLL_INTERVAL_MS = 30_000;

/** Newest first. */
export function useMessages(requestId: string): PagedResource<ConnectMessage> {
  const stores = useStores();
  const queryClient = useQueryClient();
  const queryKey = getMessagesKey(requestId);
  return usePagedResource({
    queryKey,
    fetchPage: (cursor, signal) =>
      loadMessagePage(
        queryClient.getQueryData<PagedData<ConnectMessage>>(queryKey),
        cursor,
        query =>
          callAsMember(stores, 'listMessages', {
            pathParameters: { requestId },
            query: { ...query, limit: PAGE_SIZE },
            signal,
          }),
      ),
    offlineSchemaName: 'ConnectMessagePage',
    offlinePageCount: 5,
    refetchIntervalMs: POLL_INTERVAL_MS,
  });
}

/** Messages never change, so this downloads only those that `cachedData` lacks. */
export async function loadMessagePage(
  cachedData: PagedData<ConnectMessage> | undefined,
  cursor: string | null,
  fetchPage: (query: {
    cursor?: string;
    afterSequence?: number;
  }) => Promise<Page<ConnectMessage>>,
): Promise<Page<ConnectMessage>> {
  const cachedPage = cachedData?.pages[cachedData.pageParams.indexOf(cursor)];
  if (cursor !== null) {
    return cachedPage ?? fetchPage({ cursor });
  }
  if (!cachedPage || cachedPage.items.length >= MAX_PAGE_SIZE) {
    return fetchPage({});
  }
  const newPage = await fetchPage({
    afterSequence: cachedPage.items[0]?.sequence,
  });
  const leavesGap = newPage.nextCursor !== null;
  return leavesGap
    ? newPage
    : { ...cachedPage, items: [...newPage.items, ...cachedPage.items] };
}

/** Deletes this phone's copies of the messages of a member whom the server has deleted. */
export function useDeletedMessageEviction(
  request: ConnectRequest,
  messages: ConnectMessage[] = [],
): void {
  const queryClient = useQueryClient();
  const memberId = useMember().id;
  const hasDeletedMessage =
    request.otherMember === null &&
    messages.some(({ senderId }) => senderId !== memberId);
  useEffect(() => {
    if (hasDeletedMessage) {
      updateCachedItems<ConnectMessage>(
        queryClient,
        getMessagesKey(request.id),
        items => items.filter(({ senderId }) => senderId === memberId),
      );
    }
  }, [hasDeletedMessage, memberId, queryClient, request.id]);
}

export async function sendMessage(
  stores: Stores,
  queryClient: QueryClient,
  { id, requestId, text }: QueuedMessage,
): Promise<void> {
  const queryKey = getMessagesKey(requestId);
  const message = await callAsMember(stores, 'sendMessage', {
    pathParameters: { requestId },
    body: { id, text },
  });
  // Caching a message after a gap would hide the missing ones from `loadMessagePage`.
  updateCachedItems<ConnectMessage>(
    queryClient,
    queryKey,
    (messages, pageIndex) => {
      const isNext =
        pageIndex === 0 &&
        message.sequence === (messages[0]?.sequence ?? 0) + 1;
      return isNext ? [message, ...messages] : messages;
    },
  );
  await refreshQueries(queryClient, queryKey);
}

export function useMarkMessagesRead(
  requestId: string,
): (sequence: number) => Promise<void> {
  return useCommunityMutation(REQUESTS_KEY, (stores, sequence: number) =>
    callAsMember(stores, 'markMessagesRead', {
      pathParameters: { requestId },
      body: { sequence },
    }),
  );
}
