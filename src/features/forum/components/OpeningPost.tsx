import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { GUTTER } from '../../../theme/layout';
import { getTopicTitle } from '../postText';
import type { ForumTopic } from '../schemas';
import { PostHeader } from './PostHeader';

export function OpeningPost({ topic }: { topic: ForumTopic }): ReactNode {
  const { t } = useTranslation('forum');
  return (
    <>
      <Card style={styles.card}>
        {topic.author && <PostHeader post={topic} author={topic.author} />}
        <AppText role="heading" variant="heading">
          {getTopicTitle(topic)}
        </AppText>
        {topic.isDeleted && (
          <AppText color="textMuted">{t('topic.deletedBody')}</AppText>
        )}
        {topic.body !== '' && <AppText selectable>{topic.body}</AppText>}
        {topic.status === 'locked' && !topic.isDeleted && (
          <Notice
            icon="lock-closed-outline"
            message={t(
              topic.lockedBy === 'operator'
                ? 'topic.lockedByModerator'
                : 'topic.lockedByAuthor',
            )}
          />
        )}
      </Card>
      {topic.replyCount > 0 && (
        <SectionHeading
          isInList
          title={t('replyCount', { count: topic.replyCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: GUTTER, marginTop: 4 },
});
