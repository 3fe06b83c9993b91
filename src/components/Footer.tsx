import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { GUTTER } from '../theme/layout';
import { EdgeFade } from './EdgeFade';

/** A row of controls that floats over the bottom of a screen and follows the keyboard. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { paddingHorizontal } = useScreenLayout(GUTTER).contentPadding;
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={styles.footer}>
      <EdgeFade edge="bottom" />
      <View style={[styles.row, { paddingHorizontal, marginBottom: bottom }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', bottom: 0, start: 0, end: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: 10,
    paddingTop: 12,
    paddingBottom: GUTTER,
  },
});
