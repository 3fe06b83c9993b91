import { compareStrings } from '../../utils/compareStrings';
import { createQueryMatcher } from '../../utils/textSearch';
import type { ForumTopic } from './schemas';

/** Returns `listedTopics` and the `storedTopics` that match `search`, each once, latest activity first. */
export function mergeStoredTopics(
  listedTopics: ForumTopic[],
  storedTopics: ForumTopic[],
  search: string,
): ForumTopic[] {
  const matchesSearch = createQueryMatcher(search);
  const listedIds = new Set(listedTopics.map(topic => topic.id));
  const addedTopics = storedTopics.filter(
    ({ id, title, body }) => !listedIds.has(id) && matchesSearch(title, body),
  );
  return [...listedTopics, ...addedTopics].sort((first, second) =>
    compareStrings(second.lastActivityAt, first.lastActivityAt),
  );
}
