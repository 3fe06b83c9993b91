import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchableOptionSheet } from '../components/SearchableOptionSheet';
import currenciesByLanguage from '../generated/currencies/currencies.json';
import type { Language } from '../i18n/languages';
import { useServices } from '../services/ServicesContext';
import { useCurrencyCode } from './useCurrencyCode';
import { useUpdateSettings } from './useSetting';

/** Lists the selected currency, then the phone's, then the others by name. */
export function CurrencySheet({ onClose }: { onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation('inventory');
  const { locale } = useServices();
  const selectedCode = useCurrencyCode();
  const updateSettings = useUpdateSettings();
  const currencies = currenciesByLanguage[i18n.resolvedLanguage as Language];
  const namesByCode = new Map(currencies.map(({ code, name }) => [code, name]));
  const codes = new Set([
    selectedCode,
    locale.getCurrencyCode(),
    ...namesByCode.keys(),
  ]);
  return (
    <SearchableOptionSheet
      title={t('currency.title')}
      description={t('currency.description')}
      options={[...codes].map(code => ({
        label: namesByCode.get(code) ?? code,
        description: code,
        isSelected: code === selectedCode,
        onPress: () => updateSettings({ currencyCode: code }),
      }))}
      onClose={onClose}
    />
  );
}
