import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

/** Fills its parent with the background colour, opaque at `edge` and clear opposite it. */
export function EdgeFade({ edge }: { edge: 'top' | 'bottom' }): ReactNode {
  const { background } = useTheme().colors;
  const gradientId = useId();
  const opaqueY = edge === 'top' ? 0 : 1;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x2={0} y1={opaqueY} y2={1 - opaqueY}>
            <Stop offset={0} stopColor={background} />
            <Stop offset={0.85} stopColor={background} stopOpacity={0.97} />
            <Stop offset={1} stopColor={background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
