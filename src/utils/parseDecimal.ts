export const DECIMAL_SEPARATORS = ['.', ','] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

// The groups are the sign, the integer part and the fraction. A grouped integer
// ends in three digits, and its inner groups have two (India) or three.
const NUMBER_PATTERNS = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:[.٫](\d*))?$/,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:[,٫](\d*))?$/,
};

/** Parses a typed number. Where either separator fits, the point is the decimal one: `1,500` is 1500. */
export function parseDecimal(text: string): number | null {
  return (
    parseDecimalWithSeparator(text, '.') ?? parseDecimalWithSeparator(text, ',')
  );
}

/** Returns null unless `text` is a number whose decimal separator, if it has one, is `separator`. */
export function parseDecimalWithSeparator(
  text: string,
  separator: DecimalSeparator,
): number | null {
  const [, sign, integerPart = '', fraction = ''] =
    NUMBER_PATTERNS[separator].exec(normalizeNumberText(text)) ?? [];
  if (integerPart === '' && fraction === '') {
    return null;
  }
  const value = Number(`${sign}${integerPart.replace(/\D/g, '')}.${fraction}`);
  return Number.isFinite(value) ? value : null;
}

/** Converts digits and the minus sign to ASCII, and each mark that can only group digits to a space. */
function normalizeNumberText(text: string): string {
  return (
    text
      // Both ranges of Arabic-Indic digits start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
      .replace(/\p{Cf}/gu, '')
      .replace('\u2212', '-')
      .replace(/[\s'’٬]/g, ' ')
      .trim()
  );
}
