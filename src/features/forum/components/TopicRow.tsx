import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Column, Row } from '../../../components/Stack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatNumber } from '../../../i18n/formatters';
import { Avatar, formatActivityTime } from '../../members';
import { getTopicTitle } from '../postText';
import { seedTopicDetail } from '../queries/topics';
import type { ListedTopic } from '../useTopicList';

export function TopicRow({ topic }: { topic: ListedTopic }): ReactNode {
  const { t } = useTranslation('forum');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const subtitleParts = [
    topic.author?.nickname,
    formatActivityTime(topic.lastActivityAt),
  ];

  function openTopic(): void {
    seedTopicDetail(queryClient, topic);
    navigation.navigate('ForumTopic', { topicId: topic.id });
  }

  return (
    <ListRow
      title={getTopicTitle(topic)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      startContent={<Avatar member={topic.author} />}
      endContent={
        <Column gap={4} style={styles.end}>
          <Row
            accessible
            role="img"
            gap={4}
            aria-label={t('replyCount', { count: topic.replyCount })}
          >
            <Icon name="chatbubble-outline" size={15} color="textMuted" />
            <AppText variant="label" color="textMuted">
              {formatNumber(topic.replyCount)}
            </AppText>
          </Row>
          {topic.newReplyCount > 0 && (
            <Badge
              tone="community"
              label={t('newReplyCount', { count: topic.newReplyCount })}
            />
          )}
          {topic.status === 'locked' && <Badge label={t('topic.locked')} />}
        </Column>
      }
      onPress={openTopic}
    />
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
