import type { Appearance } from '../../src/services/types';

export function createAppearance(): Appearance {
  return {
    setTheme(preference) {
      document.documentElement.style.colorScheme =
        preference === 'system' ? 'light dark' : preference;
    },
  };
}
