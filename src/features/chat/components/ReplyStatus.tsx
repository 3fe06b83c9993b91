import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import { Notice } from '../../../components/Notice';
import { PulsingView } from '../../../components/PulsingView';
import { useAppStore } from '../../../storage/StoresContext';
import type { Colors } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';
import { useChatHost } from '../ChatHostContext';
import { createReplyStore } from '../replyStore';

/** The typing indicator, or the failure of the last reply. */
export function ReplyStatus(): ReactNode {
  const { t } = useTranslation(['chat', 'common']);
  const { tools } = useChatHost();
  const styles = useStyles(createStyles);
  const { pendingReplyCount, hasReplyFailed, answerLastMessage } = useAppStore(
    createReplyStore,
    state => state,
  );
  if (pendingReplyCount > 0) {
    return (
      <DirectionView
        accessible
        role="progressbar"
        aria-label={t('typing')}
        style={styles.indicator}
      >
        <AppText variant="metadata" color="textMuted">
          {t('common:appName')}
        </AppText>
        <PulsingView style={styles.dot} />
      </DirectionView>
    );
  }
  return (
    hasReplyFailed && (
      <Notice
        tone="danger"
        message={t('replyFailed')}
        action={{
          label: t('common:retry'),
          onPress: () => answerLastMessage(tools),
        }}
      />
    )
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    indicator: { marginVertical: 7 },
    dot: {
      width: 11,
      height: 11,
      marginVertical: 7,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.text,
    },
  });
}
