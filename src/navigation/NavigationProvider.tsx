import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useLayoutDirection } from '../i18n/useLayoutDirection';
import { useTheme } from '../theme/ThemeProvider';

export function NavigationProvider({ children }: PropsWithChildren): ReactNode {
  const { colors, isDark } = useTheme();
  const direction = useLayoutDirection();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background },
    };
  }, [colors, isDark]);
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
