import { useState } from 'react';
import { useAppStore } from '../../storage/StoresContext';
import { listUnsentItems, type PagedResource } from '../members';
import { createPostOutbox } from './postOutbox';
import type { ForumReply, QueuedPost } from './schemas';

interface ThreadSections {
  pagedReplies: ForumReply[] | undefined;
  /** Replies sent during this visit, which belong after the pages that have not loaded yet. */
  trailingReplies: ForumReply[];
  queuedReplies: QueuedPost[];
}

/** Splits a thread's replies into the sections that the screen shows in order. */
export function useThreadSections(
  topicId: string,
  { value, hasNextPage }: PagedResource<ForumReply>,
): ThreadSections {
  const queuedPosts = useAppStore(createPostOutbox, state => state.records);
  const queuedReplies = listUnsentItems(queuedPosts, value).filter(
    post => post.kind === 'reply' && post.topicId === topicId,
  );

  const [writtenIds, setWrittenIds] = useState<string[]>([]);
  const newIds = queuedReplies
    .map(({ id }) => id)
    .filter(id => !writtenIds.includes(id));
  if (newIds.length > 0) {
    setWrittenIds([...writtenIds, ...newIds]);
  }

  const trailingIds = hasNextPage ? writtenIds : [];
  return {
    pagedReplies: value?.filter(({ id }) => !trailingIds.includes(id)),
    trailingReplies: value?.filter(({ id }) => trailingIds.includes(id)) ?? [],
    queuedReplies,
  };
}
