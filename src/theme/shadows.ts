import type { ViewStyle } from 'react-native';
import type { Colors } from './colors';

/** Returns the fill and shadow of a control that floats over the content. */
export function getFloatingSurface(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.surface,
    boxShadow: `0 2px 16px ${colors.shadow}`,
  };
}
