import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import {
  getProgressAccessibilityProps,
  type ProgressProps,
} from './ProgressBar';

interface ProgressRingProps extends ProgressProps {
  size: number;
  /** Centred inside the ring. */
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  color = 'learning',
  thickness = 4,
  size,
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const radius = (size - thickness) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: thickness,
  };
  return (
    <View
      {...getProgressAccessibilityProps(progress, label)}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.softFill} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at 3 o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
