import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import {
  MAX_FONT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  'aria-live': liveRegion,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  // React Native mirrors a Text's alignment with the layout, so `left` is the start.
  const textAlign = isCentered ? 'center' : 'left';
  return (
    <Text
      // Unlike View, Text ignores `aria-live` on a phone.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign },
        style,
      ]}
      {...textProps}
    />
  );
}
