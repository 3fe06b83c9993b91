import { useMemo } from 'react';
import type { Colors } from './colors';
import { useTheme } from './ThemeProvider';

export function useStyles<Styles>(
  createStyles: (colors: Colors) => Styles,
): Styles {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
