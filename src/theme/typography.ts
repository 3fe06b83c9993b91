import type { TextStyle } from 'react-native';

/**
 * Each name is both a file name, which Android resolves, and a PostScript name,
 * which iOS resolves. A weight is selected by family, never by `fontWeight`.
 */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  reading: 'Literata-Regular',
  readingItalic: 'Literata-Italic',
  readingBold: 'Literata-Bold',
  quran: 'AmiriQuran-Regular',
};

/** Text follows the system size up to 200%. iOS would otherwise scale it by up to 357%. */
export const MAX_FONT_SCALE = 2;
/** For the labels of controls that share a row or float in a footer. */
export const CONTROL_MAX_FONT_SCALE = 1.5;

export const TEXT_VARIANTS = {
  wordmark: { fontFamily: FONTS.readingBold, fontSize: 30, lineHeight: 42 },
  metric: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42 },
  heading: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 29 },
  title: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  sheetTitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 23 },
  subheading: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  supporting: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  metadata: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  tileLabel: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
  reading: { fontFamily: FONTS.reading, fontSize: 18, lineHeight: 29 },
  readingTitle: { fontFamily: FONTS.readingBold, fontSize: 28, lineHeight: 37 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Returns the reading text style at the user's `fontSize`. */
export function getReadingStyle(fontSize: number): TextStyle {
  const { reading } = TEXT_VARIANTS;
  const lineHeight = (fontSize * reading.lineHeight) / reading.fontSize;
  return { ...reading, fontSize, lineHeight: Math.round(lineHeight) };
}
