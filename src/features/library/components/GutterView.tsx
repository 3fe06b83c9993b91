import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../../theme/layout';

/** Insets controls in a list whose rows span the full width. */
export function GutterView({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: GUTTER },
});
