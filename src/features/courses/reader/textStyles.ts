import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useSetting } from '../../../settings/useSetting';
import { FONTS, TEXT_VARIANTS } from '../../../theme/typography';

interface Font {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export type TextStyles = Record<
  'title' | 'heading' | 'body' | 'detail' | 'detailStrong' | 'code',
  Font
>;

const CODE_FONT_FAMILY = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

/** Returns the lesson's text styles, scaled together by the reading font size. */
export function useTextStyles(): TextStyles {
  const readingFontSize = useSetting('readingFontSize');
  return useMemo(() => {
    const scale = readingFontSize / TEXT_VARIANTS.reading.fontSize;
    // Headings grow more slowly, so that a long word still fits a small phone.
    const headingScale = (1 + scale) / 2;
    const detail = { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 };
    return {
      title: scaleFont(TEXT_VARIANTS.readingTitle, headingScale),
      heading: scaleFont(
        { fontFamily: FONTS.readingBold, fontSize: 22, lineHeight: 30 },
        headingScale,
      ),
      body: scaleFont(TEXT_VARIANTS.reading, scale),
      detail: scaleFont(detail, scale),
      detailStrong: scaleFont({ ...detail, fontFamily: FONTS.semiBold }, scale),
      code: scaleFont(
        { fontFamily: CODE_FONT_FAMILY, fontSize: 14, lineHeight: 22 },
        scale,
      ),
    };
  }, [readingFontSize]);
}

function scaleFont(font: Font, scale: number): Font {
  return {
    ...font,
    fontSize: Math.round(font.fontSize * scale),
    lineHeight: Math.round(font.lineHeight * scale),
  };
}
