import { View } from 'react-native';
import type { LayoutDirectionViewProps } from '../../src/services/types';

export function FakeLayoutDirectionView({
  direction,
  children,
}: LayoutDirectionViewProps) {
  return (
    <View testID="layout-direction" style={{ direction }}>
      {children}
    </View>
  );
}
