import type { DecimalSeparator } from '../utils/parseDecimal';
import { formatNumber } from './formatters';

/** Returns the decimal separator of the interface language. */
export function getDecimalSeparator(): DecimalSeparator {
  return formatNumber(0.5).includes(',') ? ',' : '.';
}
