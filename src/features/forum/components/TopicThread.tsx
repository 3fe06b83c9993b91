import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { FLOATING_CONTROL_SIZE } from '../../../theme/layout';
import { ResourceList } from '../../members';
import type { ForumTopic } from '../schemas';
import type { Thread } from '../useThread';
import { OpeningPost } from './OpeningPost';
import { QueuedPostCard } from './QueuedPostCard';
import { ReplyRow } from './ReplyRow';

interface TopicThreadProps {
  topic: ForumTopic;
  thread: Thread;
  composerHeight: number;
}

export function TopicThread({
  topic,
  thread: {
    pagedReplies,
    trailingReplies,
    queuedReplies,
    listRef,
    hasJumpedToEnd,
  },
  composerHeight,
}: TopicThreadProps): ReactNode {
  const { t } = useTranslation('forum');
  return (
    <ResourceList
      ref={listRef}
      resource={pagedReplies}
      // Another page would push the last reply off the screen.
      loadsOnScroll={!hasJumpedToEnd}
      header={<OpeningPost topic={topic} />}
      renderItem={reply => <ReplyRow key={reply.id} reply={reply} />}
      emptyState={
        topic.status === 'open' &&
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
