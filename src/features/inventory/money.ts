import { i18n } from '../../i18n/i18n';
import type { InventoryItem } from './schemas';

export const MAX_FRACTION_DIGITS = 4;
const SCALE = 10 ** MAX_FRACTION_DIGITS;

/** An exact amount of money, in ten-thousandths of the currency's main unit. */
export type ScaledAmount = bigint;

export function hasSupportedPrecision(amount: number): boolean {
  return Math.round(amount * SCALE) / SCALE === amount;
}

export function calculateStockValue({
  qty,
  unitCost,
}: InventoryItem): ScaledAmount {
  return BigInt(qty) * BigInt(Math.round(unitCost * SCALE));
}

export function unscaleAmount(amount: ScaledAmount): number {
  return Number(amount) / SCALE;
}

/** Shows a whole amount without a fraction, and any other with at least the currency's usual digits. */
export function formatMoney(amount: number, currencyCode: string): string {
  const options: Intl.NumberFormatOptions = {
    currency: currencyCode,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: Number.isInteger(amount) ? 0 : undefined,
    maximumFractionDigits: MAX_FRACTION_DIGITS,
  };
  return i18n.t('inventory:formats.money', {
    amount,
    formatParams: { amount: options },
  });
}
