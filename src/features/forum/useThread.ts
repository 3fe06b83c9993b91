import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type Ref } from 'react';
import { useAppStore } from '../../storage/StoresContext';
import {
  combineResources,
  listUnsentItems,
  type PagedResource,
} from '../members';
import { createPostOutbox } from './postOutbox';
import { useNewestReplies, useReplies } from './queries/replies';
import type { ForumReply, QueuedPost } from './schemas';

/** A topic's replies, in the three sections that the screen shows in order. */
export interface Thread {
  pagedReplies: PagedResource<ForumReply>;
  /** The last replies, oldest first, while the pages before them have not loaded. */
  trailingReplies: ForumReply[];
  queuedReplies: QueuedPost[];
  listRef: Ref<FlashListRef<ForumReply>>;
  hasJumpedToEnd: boolean;
  jumpToEnd(): void;
}

export function useThread(topicId: string): Thread {
  const listRef = useRef<FlashListRef<ForumReply>>(null);
  const [jumpCount, setJumpCount] = useState(0);
  const sections = useReplySections(topicId, jumpCount > 0);
  const queuedPosts = useAppStore(createPostOutbox, state => state.records);
  const queuedReplies = listUnsentItems(queuedPosts, [
    ...(sections.pagedReplies.value ?? []),
    ...sections.trailingReplies,
  ]).filter(post => post.kind === 'reply' && post.topicId === topicId);

  function jumpToEnd(): void {
    setJumpCount(count => count + 1);
  }

  // Shows the member's reply when it is queued, and again when the server's copy replaces it.
  const [queuedCount, setQueuedCount] = useState(queuedReplies.length);
  if (queuedCount !== queuedReplies.length) {
    setQueuedCount(queuedReplies.length);
    jumpToEnd();
  }

  useEffect(() => {
    if (jumpCount > 0) {
      void listRef.current?.scrollToEnd({ animated: true });
    }
  }, [jumpCount, sections.newestReplyId]);

  return {
    ...sections,
    queuedReplies,
    listRef,
    hasJumpedToEnd: jumpCount > 0,
    jumpToEnd,
  };
}

interface ReplySections extends Pick<
  Thread,
  'pagedReplies' | 'trailingReplies'
> {
  /** Changes when the trailing replies arrive. */
  newestReplyId: string | undefined;
}

function useReplySections(
  topicId: string,
  includesEnd: boolean,
): ReplySections {
  const replies = useReplies(topicId);
  const needsNewest = includesEnd && replies.hasNextPage;
  const newestPage = useNewestReplies(topicId, needsNewest);
  const newestReplies = newestPage.value?.items ?? [];
  const newestReplyId = newestReplies[0]?.id;
  if (!needsNewest) {
    return { pagedReplies: replies, trailingReplies: [], newestReplyId };
  }
  const pagedIds = new Set(replies.value?.map(({ id }) => id));
  const hasGap = !newestReplies.some(({ id }) => pagedIds.has(id));
  return {
    pagedReplies: {
      ...combineResources(replies, newestPage),
      hasNextPage: hasGap,
    },
    trailingReplies: newestReplies
      .filter(({ id }) => !pagedIds.has(id))
      .reverse(),
    newestReplyId,
  };
}
