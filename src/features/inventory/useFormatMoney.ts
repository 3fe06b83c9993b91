import { useCurrencyCode } from '../../settings/useCurrencyCode';
import { formatMoney } from './money';

/** Returns a function that formats an amount in the user's currency. */
export function useFormatMoney(): (amount: number) => string {
  const currencyCode = useCurrencyCode();
  return amount => formatMoney(amount, currencyCode);
}
