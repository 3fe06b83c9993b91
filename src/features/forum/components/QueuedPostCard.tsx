import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StoredImage } from '../../../components/StoredImage';
import { GUTTER, RADIUS } from '../../../theme/layout';
import { DeliveryStatus } from '../../members';
import { createPostOutbox } from '../postOutbox';
import { getPostText } from '../postText';
import type { QueuedPost } from '../schemas';

interface QueuedPostCardProps {
  post: QueuedPost;
  /** Shortens the text and names a reply's topic, for the topic list. */
  isSummary?: boolean;
}

export function QueuedPostCard({
  post,
  isSummary = false,
}: QueuedPostCardProps): ReactNode {
  const { t } = useTranslation('forum');
  return (
    <Card style={styles.card}>
      {post.kind === 'topic' && (
        <AppText variant="bodyStrong">{post.title}</AppText>
      )}
      {post.kind === 'reply' && isSummary && (
        <AppText variant="metadata" color="textMuted">
          {t('queue.replyTo', { title: post.topicTitle })}
        </AppText>
      )}
      {post.body !== '' && (
        <AppText numberOfLines={isSummary && !post.refusal ? 2 : undefined}>
          {post.body}
        </AppText>
      )}
      {post.kind === 'reply' && post.imageFileName !== null && (
        <StoredImage
          fileName={post.imageFileName}
          label={t('image.label')}
          style={styles.image}
        />
      )}
      <DeliveryStatus
        outboxFactory={createPostOutbox}
        item={post}
        text={getPostText(post)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, marginHorizontal: GUTTER, marginVertical: 6 },
  image: { width: 72, height: 72, borderRadius: RADIUS.input },
});
