import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Colors } from '../theme/colors';
import {
  FOOTER_CLEARANCE,
  GUTTER,
  MIN_TARGET_SIZE,
  RADIUS,
} from '../theme/layout';
import { getFloatingSurface } from '../theme/shadows';
import { useStyles } from '../theme/useStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ToastProps {
  message: string;
  isError: boolean;
  onUndo?(): void;
}

/** A message above the floating controls. Touches pass through all of it but Undo. */
export function Toast({ message, isError, onUndo }: ToastProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState();
  const coveredHeight = keyboard.isVisible ? keyboard.height : insets.bottom;
  return (
    <View style={[styles.container, { marginBottom: coveredHeight }]}>
      <Row role={isError ? 'alert' : 'status'} style={styles.toast}>
        <Row gap={8} style={styles.content}>
          {isError && (
            <Icon name="alert-circle-outline" size={20} color="onPrimary" />
          )}
          <AppText
            variant="label"
            color="onPrimary"
            numberOfLines={5}
            style={styles.message}
          >
            {message}
          </AppText>
        </Row>
        {onUndo && (
          <Touchable onPress={onUndo} style={styles.undoButton}>
            <AppText
              variant="labelStrong"
              color="onPrimary"
              style={styles.undoLabel}
            >
              {t('undo')}
            </AppText>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    container: {
      position: 'absolute',
      bottom: FOOTER_CLEARANCE - GUTTER,
      start: GUTTER,
      end: GUTTER,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      ...getFloatingSurface(colors),
      maxWidth: '100%',
      borderRadius: RADIUS.card,
      backgroundColor: colors.primary,
      pointerEvents: 'box-none',
    },
    content: {
      flexShrink: 1,
      paddingVertical: 14,
      paddingHorizontal: GUTTER,
      pointerEvents: 'none',
    },
    message: { flexShrink: 1 },
    undoButton: {
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      paddingStart: 8,
      paddingEnd: GUTTER,
    },
    undoLabel: { textDecorationLine: 'underline' },
  });
}
