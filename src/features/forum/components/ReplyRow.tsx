import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';
import type { ForumRoutes } from '../routes';
import type { ForumReply } from '../schemas';
import { AttachmentImage } from './AttachmentImage';
import { PostHeader } from './PostHeader';

const ROW_PADDING = 18;
const MAX_THUMBNAIL_WIDTH = 420;
const MIN_THUMBNAIL_HEIGHT = 80;
const MAX_THUMBNAIL_HEIGHT = 260;

export function ReplyRow({ reply }: { reply: ForumReply }): ReactNode {
  const styles = useStyles(createStyles);
  const { attachment, attachmentKey } = reply;
  return (
    <Column gap={6} style={styles.row}>
      <PostHeader post={reply} author={reply.author} />
      <AppText selectable>{reply.body}</AppText>
      {attachment && attachmentKey !== null && (
        <Thumbnail
          attachmentKey={attachmentKey}
          aspectRatio={attachment.width / attachment.height}
        />
      )}
    </Column>
  );
}

function Thumbnail(image: ForumRoutes['ForumImage']): ReactNode {
  const { t } = useTranslation('forum');
  const navigation = useAppNavigation();
  const { contentWidth } = useScreenLayout();
  const width = Math.min(contentWidth - 2 * ROW_PADDING, MAX_THUMBNAIL_WIDTH);
  const height = Math.max(
    MIN_THUMBNAIL_HEIGHT,
    Math.min(width / image.aspectRatio, MAX_THUMBNAIL_HEIGHT),
  );
  return (
    <Touchable
      aria-label={t('image.open')}
      onPress={() => navigation.navigate('ForumImage', image)}
      style={{ width }}
    >
      <AttachmentImage
        attachmentKey={image.attachmentKey}
        width={width}
        height={height}
      />
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      paddingTop: 12,
      paddingBottom: 16,
      paddingHorizontal: ROW_PADDING,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
  });
}
