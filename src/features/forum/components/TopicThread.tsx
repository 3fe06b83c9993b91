import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { FLOATING_CONTROL_SIZE } from '../../../theme/layout';
import { ResourceList, type PagedResource } from '../../members';
import type { ForumReply, ForumTopic } from '../schemas';
import { useThreadSections } from '../useThreadSections';
import { OpeningPost } from './OpeningPost';
import { QueuedPostCard } from './QueuedPostCard';
import { ReplyRow } from './ReplyRow';

interface TopicThreadProps {
  topic: ForumTopic;
  replies: PagedResource<ForumReply>;
  composerHeight: number;
}

export function TopicThread({
  topic,
  replies,
  composerHeight,
}: TopicThreadProps): ReactNode {
  const { t } = useTranslation('forum');
  const listRef = useRef<FlashListRef<ForumReply>>(null);
  const { pagedReplies, trailingReplies, queuedReplies } = useThreadSections(
    topic.id,
    replies,
  );
  const isOpen = topic.status === 'open';

  // Shows the member's reply when it is queued, and again when the server's copy replaces it.
  const shownQueuedCount = useRef(queuedReplies.length);
  useEffect(() => {
    if (shownQueuedCount.current !== queuedReplies.length) {
      shownQueuedCount.current = queuedReplies.length;
      void listRef.current?.scrollToEnd({ animated: true });
    }
  }, [queuedReplies.length]);

  return (
    <ResourceList
      ref={listRef}
      resource={{ ...replies, value: pagedReplies }}
      // Another page would push the member's new reply off the screen.
      loadsOnScroll={trailingReplies.length + queuedReplies.length === 0}
      header={<OpeningPost topic={topic} />}
      renderItem={reply => <ReplyRow key={reply.id} reply={reply} />}
      emptyState={
        isOpen &&
        queuedReplies.length === 0 && (
          <EmptyState
            icon="chatbubble-outline"
            title={t('reply.emptyTitle')}
            description={t('reply.emptyDescription')}
          />
        )
      }
      footer={
        <View
          style={{
            paddingTop: 8,
            paddingBottom: Math.max(0, composerHeight - FLOATING_CONTROL_SIZE),
          }}
        >
          {trailingReplies.map(reply => (
            <ReplyRow key={reply.id} reply={reply} />
          ))}
          {queuedReplies.map(post => (
            <QueuedPostCard key={post.id} post={post} />
          ))}
        </View>
      }
    />
  );
}
