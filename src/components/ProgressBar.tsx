import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';

export interface ProgressProps {
  /** Between 0 and 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  thickness?: number;
}

export function ProgressBar({
  progress,
  label,
  color = 'learning',
  thickness = 4,
}: ProgressProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...getProgressAccessibilityProps(progress, label)}
      style={[styles.bar, { backgroundColor: colors.softFill }]}
    >
      <View
        style={[
          styles.bar,
          {
            width: `${progress * 100}%`,
            height: thickness,
            backgroundColor: colors[color],
          },
        ]}
      />
    </View>
  );
}

export function getProgressAccessibilityProps(
  progress: number,
  label: string,
): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(progress * 100),
  };
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.pill, overflow: 'hidden' },
});
