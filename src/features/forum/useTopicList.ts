import { useMemo } from 'react';
import { compareStrings } from '../../utils/compareStrings';
import { createQueryMatcher } from '../../utils/textSearch';
import type { PagedResource } from '../members';
import { useStoredTopics, useTopics } from './queries/topics';
import type { ForumTopic } from './schemas';

export interface ListedTopic extends ForumTopic {
  /** Replies added since this phone last opened the topic, or 0 if it never has. */
  newReplyCount: number;
}

/** Returns the server's topics. Without a connection, adds every stored topic, so that each one stays reachable. */
export function useTopicList(search: string): PagedResource<ListedTopic> {
  const topics = useTopics(search);
  const storedTopics = useStoredTopics();
  const { value: serverTopics, isDisconnected } = topics;
  const value = useMemo(() => {
    const offlineTopics = isDisconnected
      ? mergeStoredTopics(search, serverTopics, storedTopics)
      : [];
    const listedTopics =
      offlineTopics.length > 0 ? offlineTopics : serverTopics;
    return listedTopics && addNewReplyCounts(listedTopics, storedTopics);
  }, [isDisconnected, serverTopics, storedTopics, search]);
  return { ...topics, value };
}

/** Returns `serverTopics` and the `storedTopics` that match `search`, each once, latest activity first. */
function mergeStoredTopics(
  search: string,
  serverTopics: ForumTopic[] = [],
  storedTopics: ForumTopic[] = [],
): ForumTopic[] {
  const matchesSearch = createQueryMatcher(search);
  const listedIds = new Set(serverTopics.map(topic => topic.id));
  const addedTopics = storedTopics.filter(
    ({ id, title, body }) => !listedIds.has(id) && matchesSearch(title, body),
  );
  return [...serverTopics, ...addedTopics].sort((first, second) =>
    compareStrings(second.lastActivityAt, first.lastActivityAt),
  );
}

function addNewReplyCounts(
  topics: ForumTopic[],
  storedTopics: ForumTopic[] = [],
): ListedTopic[] {
  const storedCountById = new Map(
    storedTopics.map(topic => [topic.id, topic.replyCount]),
  );
  return topics.map(topic => {
    const storedCount = storedCountById.get(topic.id) ?? topic.replyCount;
    return {
      ...topic,
      newReplyCount: Math.max(0, topic.replyCount - storedCount),
    };
  });
}
