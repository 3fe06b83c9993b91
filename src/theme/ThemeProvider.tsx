import { createContext, useContext } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

type ThemePreference = 'system' | 'light' | 'dark';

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
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
