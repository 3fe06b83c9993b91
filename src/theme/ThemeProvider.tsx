import { createContext, useContext, useLayoutEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../services/ServicesContext';
import type { ThemePreference } from '../services/types';
import { darkColors, lightColors, type Colors } from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: lightColors, isDark: false };
const DARK_THEME: Theme = { colors: darkColors, isDark: true };
const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({
  preference,
  children,
}: PropsWithChildren<{ preference: ThemePreference }>): ReactNode {
  const { appearance } = useServices();
  useLayoutEffect(
    () => appearance.setTheme(preference),
    [appearance, preference],
  );
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
