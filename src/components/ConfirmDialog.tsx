import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Colors } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';
import { Row } from './Stack';

export interface Confirmation {
  title: string;
  message: string;
  /** Names the action, such as "Delete form". */
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: Confirmation & { onAnswer(isConfirmed: boolean): void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <ModalLayer label={title} onDismiss={() => onAnswer(false)}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.card}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="supporting" color="textSecondary">
          {message}
        </AppText>
        <Row isWrapping gap={8} style={styles.buttons}>
          <Button
            isExpanded
            size="small"
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={() => onAnswer(false)}
          />
          <Button
            isExpanded
            size="small"
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Row>
      </ScrollView>
    </ModalLayer>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: {
      flexGrow: 0,
      alignSelf: 'center',
      width: '88%',
      maxWidth: 340,
      maxHeight: '80%',
      borderRadius: RADIUS.tile,
      backgroundColor: colors.surface,
    },
    content: { padding: 20, gap: 8 },
    buttons: { marginTop: 12 },
  });
}
