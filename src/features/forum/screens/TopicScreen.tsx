import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconButtonProps } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import type { RouteProps } from '../../../navigation/routes';
import {
  combineResources,
  PlaceholderContent,
  requireMembership,
} from '../../members';
import { ReplyComposer } from '../components/ReplyComposer';
import { TopicThread } from '../components/TopicThread';
import { getTopicTitle } from '../postText';
import { useTopic } from '../queries/topics';
import { useThread } from '../useThread';

/** Fewer replies fit on about one screen. */
const MIN_LONG_THREAD_REPLY_COUNT = 5;

export const TopicScreen = requireMembership(Topic);

function Topic({ route }: RouteProps<'ForumTopic'>): ReactNode {
  const { t } = useTranslation('forum');
  const topic = useTopic(route.params.topicId);
  const thread = useThread(route.params.topicId);
  const [composerHeight, setComposerHeight] = useState(0);
  const isLong = (topic.value?.replyCount ?? 0) >= MIN_LONG_THREAD_REPLY_COUNT;
  const jumpButton: IconButtonProps = {
    icon: 'arrow-down-circle-outline',
    label: t('reply.jumpToNewest'),
    onPress: thread.jumpToEnd,
  };
  const pagedReplies = combineResources(thread.pagedReplies, topic);
  return (
    <Screen
      title={
        topic.value && isLong ? getTopicTitle(topic.value) : t('topic.name')
      }
      actions={isLong ? [jumpButton] : []}
      footer={
        <ReplyComposer topic={topic.value} onHeightChange={setComposerHeight} />
      }
    >
      {topic.value ? (
        <TopicThread
          topic={topic.value}
          thread={{ ...thread, pagedReplies }}
          composerHeight={composerHeight}
        />
      ) : (
        <PlaceholderContent
          resource={combineResources(topic, thread.pagedReplies)}
        />
      )}
    </Screen>
  );
}
