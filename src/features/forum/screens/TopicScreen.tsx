import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../../navigation/routes';
import {
  combineResources,
  PlaceholderScreen,
  requireMembership,
} from '../../members';
import { TopicThread } from '../components/TopicThread';
import { useReplies } from '../queries/replies';
import { useTopic } from '../queries/topics';

export const TopicScreen = requireMembership(Topic);

function Topic({ route }: RouteProps<'ForumTopic'>): ReactNode {
  const { t } = useTranslation('forum');
  const topic = useTopic(route.params.topicId);
  const replies = useReplies(route.params.topicId);
  return topic.value ? (
    <TopicThread
      topic={topic.value}
      replies={combineResources(replies, topic)}
    />
  ) : (
    <PlaceholderScreen
      title={t('topic.name')}
      resource={combineResources(topic, replies)}
    />
  );
}
