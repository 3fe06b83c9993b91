import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Composer } from '../../../components/Composer';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Column } from '../../../components/Stack';
import { StoredImage } from '../../../components/StoredImage';
import { useAppStore } from '../../../storage/StoresContext';
import { RADIUS } from '../../../theme/layout';
import { createPostOutbox } from '../postOutbox';
import { getTopicTitle } from '../postText';
import { MAX_REPLY_LENGTH, type ForumTopic } from '../schemas';
import { useDraftImage } from '../useDraftImage';

interface ReplyComposerProps {
  /** Undefined while it loads, and once it is removed. */
  topic: ForumTopic | undefined;
  onHeightChange(height: number): void;
}

export function ReplyComposer({
  topic,
  onHeightChange,
}: ReplyComposerProps): ReactNode {
  const { t } = useTranslation(['forum', 'common']);
  const addItem = useAppStore(createPostOutbox, state => state.addItem);
  const image = useDraftImage();
  const isOpen = topic?.status === 'open';

  async function queueReply(body: string): Promise<void> {
    if (!topic) {
      throw new Error('A reply requires a loaded `topic`');
    }
    await addItem({
      kind: 'reply',
      topicId: topic.id,
      topicTitle: getTopicTitle(topic),
      body,
      imageFileName: image.fileName,
      attachmentKey: null,
    });
    image.releaseImage();
  }

  return (
    <Composer
      label={t('reply.write')}
      maxLength={MAX_REPLY_LENGTH}
      closedMessage={isOpen ? undefined : t('reply.closed')}
      startControl={
        <IconButton
          icon="image-outline"
          color="textMuted"
          label={t('image.attach')}
          isDisabled={!isOpen}
          onPress={image.openPicker}
        />
      }
      onSend={queueReply}
      onHeightChange={onHeightChange}
    >
      {image.isDenied && <Notice message={t('common:image.denied')} />}
      {image.fileName !== null && (
        <Card style={styles.attachment}>
          <StoredImage fileName={image.fileName} style={styles.thumbnail} />
          <Column isExpanded>
            <AppText variant="caption" color="textMuted">
              {t('image.attached')}
            </AppText>
          </Column>
          <IconButton
            icon="close"
            label={t('image.remove')}
            onPress={image.removeImage}
          />
        </Card>
      )}
    </Composer>
  );
}

const styles = StyleSheet.create({
  attachment: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 8,
  },
  thumbnail: { width: 48, height: 48, borderRadius: RADIUS.input },
});
