import { useEffect, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import type { LayoutDirectionViewProps } from '../types';

export function LayoutDirectionView({
  direction,
  children,
}: LayoutDirectionViewProps): ReactNode {
  // The `direction` style mirrors the layout at once; I18nManager applies from the next launch.
  useEffect(() => {
    const isRightToLeft = direction === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  }, [direction]);

  return <View style={[styles.container, { direction }]}>{children}</View>;
}

const styles = StyleSheet.create({ container: { flex: 1 } });
