import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCopyText } from '../hooks/useCopyText';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface MessageBubbleProps {
  text: string;
  /** The other party's name. Omit it for the user's own message. */
  senderName?: string;
}

/** One message of a conversation. A long press copies it. */
export function MessageBubble({
  text,
  senderName,
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const copyText = useCopyText();
  const isOwn = senderName === undefined;
  return (
    <Touchable
      role={undefined}
      testID={isOwn ? 'sent-message' : 'received-message'}
      accessibilityActions={[{ name: 'longpress', label: t('copy') }]}
      onAccessibilityAction={() => copyText(text)}
      onLongPress={() => copyText(text)}
      style={[styles.message, isOwn && styles.ownMessage]}
    >
      {!isOwn && (
        <AppText variant="metadata" color="textMuted">
          {senderName}
        </AppText>
      )}
      <AppText color={isOwn ? 'onUserBubble' : 'text'} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    message: { marginVertical: 7, gap: 2, alignItems: 'flex-start' },
    ownMessage: {
      alignSelf: 'flex-end',
      maxWidth: '85%',
      paddingVertical: 12,
      paddingHorizontal: 14,
      borderRadius: RADIUS.card,
      backgroundColor: colors.userBubble,
    },
    text: { maxWidth: '100%' },
  });
}
