import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getAccessibilityActionProps,
  SwipeRow,
  type SwipeAction,
} from '../../../components/SwipeRow';
import { Touchable } from '../../../components/Touchable';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';
import type { TranslationLog } from '../schemas';
import { TranslationSummary } from './TranslationSummary';

interface HistoryRowProps {
  log: TranslationLog;
  onPress(): void;
  onDelete(): void;
}

export function HistoryRow({
  log,
  onPress,
  onDelete,
}: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const actions: SwipeAction[] = [
    {
      label: t('delete'),
      icon: 'trash-outline',
      color: 'danger',
      onPress: onDelete,
    },
  ];
  return (
    <SwipeRow actions={actions}>
      <View style={styles.row}>
        <Touchable {...getAccessibilityActionProps(actions)} onPress={onPress}>
          <TranslationSummary log={log} />
        </Touchable>
      </View>
    </SwipeRow>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
  });
}
