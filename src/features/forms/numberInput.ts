import { getDecimalSeparator } from '../../i18n/decimalSeparator';
import {
  parseDecimal,
  parseDecimalWithSeparator,
} from '../../utils/parseDecimal';

/** A double, and a spreadsheet cell, keeps 15 significant digits. */
export const MAX_DIGIT_COUNT = 15;

/** Unlike `String`, it never writes an exponent, which `parseDecimal` refuses. */
const PLAIN_NUMBER_FORMAT = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumFractionDigits: MAX_DIGIT_COUNT,
});

/** Where either separator fits, the interface language decides: `1,250` is 1250 in English and 1.25 in French. */
export function parseNumberInput(text: string): number | null {
  return (
    parseDecimalWithSeparator(text, getDecimalSeparator()) ?? parseDecimal(text)
  );
}

/** Returns text that `parseNumberInput` reads back as `value`. */
export function formatNumberInput(value: number): string {
  return PLAIN_NUMBER_FORMAT.format(value).replace('.', getDecimalSeparator());
}
