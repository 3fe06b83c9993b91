import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import type { ColorName, Colors } from '../theme/colors';
import {
  FLOATING_CONTROL_SIZE,
  MIN_TARGET_SIZE,
  RADIUS,
} from '../theme/layout';
import {
  DISABLED_OPACITY,
  PRESS_SPRING,
  PRESSED_SCALE,
  RELEASE_SPRING,
} from '../theme/motion';
import { getFloatingSurface } from '../theme/shadows';
import { useStyles } from '../theme/useStyles';
import { Icon, type IconName } from './Icon';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** `floating` is the surface circle of a footer, and `primary` the send circle. */
  variant?: 'plain' | 'floating' | 'primary';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles(createStyles);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, RELEASE_SPRING))}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <Animated.View style={[styles.circle, styles[variant], scaleStyle]}>
        <Icon name={icon} color={color} />
      </Animated.View>
    </Pressable>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    target: {
      minWidth: MIN_TARGET_SIZE,
      minHeight: MIN_TARGET_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    disabled: { opacity: DISABLED_OPACITY },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    plain: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
    floating: {
      ...getFloatingSurface(colors),
      width: FLOATING_CONTROL_SIZE,
      height: FLOATING_CONTROL_SIZE,
    },
    primary: { width: 38, height: 38, backgroundColor: colors.primary },
  });
}
