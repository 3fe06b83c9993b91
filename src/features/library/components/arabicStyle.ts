import type { TextStyle } from 'react-native';
import { FONTS } from '../../../theme/typography';

/** Amiri Quran stacks marks far above and below the line. */
const LINE_HEIGHT_RATIO = 2.45;

export function getArabicStyle(fontSize: number): TextStyle {
  return {
    fontFamily: FONTS.quran,
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
    writingDirection: 'rtl',
  };
}

/** Arabic needs a larger size than Latin text to look the same. */
export const ARABIC_FONT_SCALE = 1.4;
