import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  FLOATING_CONTROL_SIZE,
  MIN_TARGET_SIZE,
  RADIUS,
} from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { CONTROL_MAX_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'softFill' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const;
const DISABLED_COLORS = {
  foreground: 'textMuted',
  background: 'softFill',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'small';
  /** Takes the free width of a row, such as a screen's footer. */
  isExpanded?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isExpanded = false,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[size],
        isExpanded && styles.expanded,
        { backgroundColor: colors[background] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant={size === 'small' ? 'labelStrong' : 'bodyStrong'}
        color={foreground}
        isCentered
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: 18,
    borderRadius: RADIUS.pill,
    // Stays opaque when disabled, because content scrolls under a footer's buttons.
    opacity: 1,
  },
  regular: { minHeight: FLOATING_CONTROL_SIZE },
  small: { minHeight: MIN_TARGET_SIZE },
  expanded: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
