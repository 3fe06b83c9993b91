import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '../types';

export function createAppearance(): Appearance {
  return {
    setTheme: preference =>
      SystemAppearance.setColorScheme(
        preference === 'system' ? 'unspecified' : preference,
      ),
  };
}
