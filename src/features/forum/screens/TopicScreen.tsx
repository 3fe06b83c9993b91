import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import type { RouteProps } from '../../../navigation/routes';
import {
  combineResources,
  PlaceholderContent,
  requireMembership,
} from '../../members';
import { ReplyComposer } from '../components/ReplyComposer';
import { TopicThread } from '../components/TopicThread';
import { useReplies } from '../queries/replies';
import { useTopic } from '../queries/topics';

export const TopicScreen = requireMembership(Topic);

function Topic({ route }: RouteProps<'ForumTopic'>): ReactNode {
  const { t } = useTranslation('forum');
  const topic = useTopic(route.params.topicId);
  const replies = useReplies(route.params.topicId);
  const [composerHeight, setComposerHeight] = useState(0);
  return (
    <Screen
      title={t('topic.name')}
      footer={
        <ReplyComposer topic={topic.value} onHeightChange={setComposerHeight} />
      }
    >
      {topic.value ? (
        <TopicThread
          topic={topic.value}
          replies={combineResources(replies, topic)}
          composerHeight={composerHeight}
        />
      ) : (
        <PlaceholderContent resource={combineResources(topic, replies)} />
      )}
    </Screen>
  );
}
