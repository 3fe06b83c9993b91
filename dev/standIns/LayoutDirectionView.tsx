import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type {
  LayoutDirection,
  LayoutDirectionViewProps,
} from '../../src/services/types';

// react-native-web resolves start and end from `dir`, a prop that React Native's types lack.
const DirectionalView = View as ComponentType<
  ViewProps & { dir?: LayoutDirection }
>;

export function LayoutDirectionView({
  direction,
  children,
}: LayoutDirectionViewProps): ReactNode {
  // Modals render into document.body, outside this view's element.
  useEffect(() => {
    document.body.dir = direction;
  }, [direction]);

  return (
    <DirectionalView dir={direction} style={styles.container}>
      {children}
    </DirectionalView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
