import { useServices } from '../services/ServicesContext';
import { useSetting } from './useSetting';

/** Returns the stored ISO 4217 code, or the phone's while none is stored. */
export function useCurrencyCode(): string {
  const { locale } = useServices();
  return useSetting('currencyCode') ?? locale.getCurrencyCode();
}
