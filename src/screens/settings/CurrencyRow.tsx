import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { CurrencySheet } from '../../settings/CurrencySheet';
import { useCurrencyCode } from '../../settings/useCurrencyCode';

export function CurrencyRow(): ReactNode {
  const { t } = useTranslation('inventory');
  const currencyCode = useCurrencyCode();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="cash-outline"
        label={t('currency.title')}
        valueText={currencyCode}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CurrencySheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
