import { getCurrencies, getLocales } from 'react-native-localize';
import type { DeviceLocale } from '../types';

const DEFAULT_CURRENCY_CODE = 'USD';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    getCurrencyCode: () => getCurrencies()[0] ?? DEFAULT_CURRENCY_CODE,
  };
}
