import type { StyleProp, TextInputProps, TextStyle } from 'react-native';
import { useLayoutDirection } from '../i18n/useLayoutDirection';
import { useTheme } from '../theme/ThemeProvider';
import { FONTS, MAX_FONT_SCALE } from '../theme/typography';

type InputAppearance = Pick<
  TextInputProps,
  | 'style'
  | 'placeholderTextColor'
  | 'keyboardAppearance'
  | 'maxFontSizeMultiplier'
>;

/** Returns the props that give a `TextInput` the theme's font and colours, under `style`. */
export function useInputAppearance(
  style: StyleProp<TextStyle>,
): InputAppearance {
  const { colors, isDark } = useTheme();
  const baseStyle: TextStyle = {
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    // Unlike Text, a TextInput does not mirror its alignment with the layout.
    textAlign: useLayoutDirection() === 'rtl' ? 'right' : undefined,
  };
  return {
    style: [baseStyle, style],
    placeholderTextColor: colors.textMuted,
    keyboardAppearance: isDark ? 'dark' : 'light',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}
