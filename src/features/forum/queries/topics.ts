import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Stores } from '../../../storage/stores';
import { useStores } from '../../../storage/StoresContext';
import {
  callAsMember,
  storeValue,
  updateCachedItems,
  useCommunityMutation,
  usePagedResource,
  useResource,
  useStoredValues,
  type PagedResource,
  type Resource,
} from '../../members';
import type { ForumTopic } from '../schemas';
import { TOPICS_KEY } from './queryKeys';

/** Every stored page is fetched again when the forum opens. */
const OFFLINE_PAGE_COUNT = 1;
const MULTI_PAGE_STALE_TIME_MS = 5 * 60_000;
/** Lets a short topic open at once, and spares the download of a long one. */
const MAX_LISTED_BODY_LENGTH = 280;
const DETAILS_KEY = [...TOPICS_KEY, 'detail'];

function getListKey(search: string): QueryKey {
  return [...TOPICS_KEY, 'list', search];
}

/** Latest activity first. An empty `search` lists every topic. */
export function useTopics(search: string): PagedResource<ForumTopic> {
  const stores = useStores();
  return usePagedResource({
    queryKey: getListKey(search),
    fetchPage: (cursor, signal) =>
      callAsMember(stores, 'listTopics', {
        query: { search, cursor, maxBodyLength: MAX_LISTED_BODY_LENGTH },
        signal,
      }),
    offlineSchemaName: search === '' ? 'TopicPage' : undefined,
    offlinePageCount: OFFLINE_PAGE_COUNT,
    multiPageStaleTimeMs: MULTI_PAGE_STALE_TIME_MS,
  });
}

export function useTopic(topicId: string): Resource<ForumTopic> {
  const stores = useStores();
  return useResource({
    queryKey: [...DETAILS_KEY, topicId],
    fetchValue: signal =>
      callAsMember(stores, 'getTopic', { pathParameters: { topicId }, signal }),
    offlineSchemaName: 'TopicResponse',
  });
}

/** Returns the topics that this phone opened or posted, as they were then. */
export function useStoredTopics(): ForumTopic[] | undefined {
  return useStoredValues(DETAILS_KEY, 'TopicResponse');
}

export function storeTopic(stores: Stores, topic: ForumTopic): Promise<void> {
  return storeValue(stores, [...DETAILS_KEY, topic.id], topic);
}

export function useSetTopicStatus(
  topicId: string,
): (status: 'open' | 'locked') => Promise<ForumTopic> {
  return useCommunityMutation(TOPICS_KEY, (stores, status: 'open' | 'locked') =>
    callAsMember(stores, 'updateTopic', {
      pathParameters: { topicId },
      body: { status },
    }),
  );
}

export function addCachedTopic(
  queryClient: QueryClient,
  topic: ForumTopic,
): void {
  updateCachedItems<ForumTopic>(
    queryClient,
    getListKey(''),
    (topics, pageIndex) => (pageIndex === 0 ? [topic, ...topics] : topics),
  );
}

/** Lets a topic open at once, and offline, from a whole copy in a list. */
export function seedTopicDetail(
  queryClient: QueryClient,
  topic: ForumTopic,
): void {
  if (!topic.isBodyTruncated) {
    queryClient.setQueryData([...DETAILS_KEY, topic.id], topic);
  }
}
