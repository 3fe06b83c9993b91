import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useBackButton } from '../hooks/useBackButton';
import { useTheme } from '../theme/ThemeProvider';

const FADE_DURATION_MS = 150;

interface ModalLayerProps {
  label: string;
  /** Called on a press of the scrim, Android's Back and VoiceOver's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/** The scrim behind a sheet or dialog. */
export function ModalLayer({
  label,
  onDismiss,
  children,
}: ModalLayerProps): ReactNode {
  const { colors } = useTheme();
  useBackButton(onDismiss);
  // The layer is not a native window, so no screen reader announces it.
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={[styles.layer, { backgroundColor: colors.scrim }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, justifyContent: 'center' },
});
