import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_PERIOD_MS = 1150;
const MIN_OPACITY = 0.35;

export function PulsingView({ style, ...viewProps }: ViewProps): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: PULSE_PERIOD_MS / 2 });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, opacityStyle]} {...viewProps} />;
}
