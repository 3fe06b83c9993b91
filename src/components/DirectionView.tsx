import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { LayoutDirection } from '../services/types';

/** Keeps English or Arabic content in its own direction, whatever the interface language. */
export function DirectionView({
  direction = 'ltr',
  style,
  ...viewProps
}: ViewProps & { direction?: LayoutDirection }): ReactNode {
  return <View style={[{ direction }, style]} {...viewProps} />;
}
