import { getDecimalSeparator } from '../../i18n/decimalSeparator';
import {
  parseDecimal,
  parseDecimalWithSeparator,
} from '../../utils/parseDecimal';

/**
 * Returns each amount that a typed cost can mean. `1,500` is 1500 and `1.500` is 1.5, but a
 * language with a decimal comma also reads each the other way, which makes two amounts.
 */
export function listCostReadings(text: string): number[] {
  const readings = new Set([
    parseDecimal(text),
    parseDecimalWithSeparator(text, getDecimalSeparator()),
  ]);
  return [...readings].filter(amount => amount !== null);
}

/** Returns text that has one reading: a fraction of three digits gets a fourth, as in 1.1250. */
export function formatCostInput(
  amount: number,
  separator = getDecimalSeparator(),
): string {
  return String(amount)
    .replace(/\.\d{3}$/, fraction => `${fraction}0`)
    .replace('.', separator);
}
