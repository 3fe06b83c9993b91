import { useMemo } from 'react';
import type { PagedResource } from '../members';
import { mergeStoredTopics } from './offlineTopics';
import { useStoredTopics, useTopics } from './queries/topics';
import type { ForumTopic } from './schemas';

/** Returns the server's topics. Without a connection, adds every stored topic, so that each one stays reachable. */
export function useTopicList(search: string): PagedResource<ForumTopic> {
  const topics = useTopics(search);
  const { value, isDisconnected } = topics;
  const storedTopics = useStoredTopics(isDisconnected);
  const offlineTopics = useMemo(
    () =>
      isDisconnected
        ? mergeStoredTopics(value ?? [], storedTopics ?? [], search)
        : [],
    [isDisconnected, value, storedTopics, search],
  );
  return offlineTopics.length > 0
    ? { ...topics, value: offlineTopics }
    : topics;
}
