import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useAppStore } from '../../../storage/StoresContext';
import { FLOATING_CONTROL_SIZE } from '../../../theme/layout';
import {
  listUnsentItems,
  ResourceList,
  type PagedResource,
} from '../../members';
import { createPostOutbox } from '../postOutbox';
import type { ForumReply, ForumTopic } from '../schemas';
import { OpeningPost } from './OpeningPost';
import { QueuedPostCard } from './QueuedPostCard';
import { ReplyComposer } from './ReplyComposer';
import { ReplyRow } from './ReplyRow';

interface TopicThreadProps {
  topic: ForumTopic;
  replies: PagedResource<ForumReply>;
}

export function TopicThread({ topic, replies }: TopicThreadProps): ReactNode {
  const { t } = useTranslation('forum');
  const listRef = useRef<FlashListRef<ForumReply>>(null);
  const [composerHeight, setComposerHeight] = useState(0);
  const queuedPosts = useAppStore(createPostOutbox, state => state.records);
  const queuedReplies = listUnsentItems(queuedPosts, replies.value).filter(
    post => post.kind === 'reply' && post.topicId === topic.id,
  );
  const isOpen = topic.status === 'open';

  function scrollToEnd(): void {
    void listRef.current?.scrollToEnd({ animated: true });
  }

  return (
    <Screen
      title={t('topic.name')}
      footer={
        isOpen && (
          <ReplyComposer
            topic={topic}
            onQueued={scrollToEnd}
            onHeightChange={setComposerHeight}
          />
        )
      }
    >
      <ResourceList
        ref={listRef}
        resource={replies}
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
              paddingBottom: Math.max(
                0,
                composerHeight - FLOATING_CONTROL_SIZE,
              ),
            }}
          >
            {queuedReplies.map(post => (
              <QueuedPostCard key={post.id} post={post} />
            ))}
          </View>
        }
      />
    </Screen>
  );
}
