import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrencyCode } from '../../../settings/useCurrencyCode';
import type { Stores } from '../../../storage/stores';
import { useStores } from '../../../storage/StoresContext';
import { exportItems, exportMoves } from '../csvExport';

interface InventoryMenuSheetProps {
  hasItems: boolean;
  onImport(): void;
  onChooseCurrency(): void;
  onClose(): void;
}

export function InventoryMenuSheet({
  hasItems,
  onImport,
  onChooseCurrency,
  onClose,
}: InventoryMenuSheetProps): ReactNode {
  const { t } = useTranslation(['inventory', 'common']);
  const stores = useStores();
  const currencyCode = useCurrencyCode();
  const { showToast, hideToast } = useToast();
  const exportAction = useAsyncAction(
    async (exportFile: (stores: Stores) => Promise<void>) => {
      showToast(t('export.preparing'));
      await exportFile(stores);
      hideToast();
    },
  );
  return (
    <OptionSheet
      title={t('title')}
      options={[
        {
          icon: 'download-outline',
          label: t('common:import'),
          onPress: onImport,
        },
        {
          icon: 'share-outline',
          label: t('export.items'),
          isDisabled: !hasItems,
          onPress: () => exportAction.run(exportItems),
        },
        {
          icon: 'swap-vertical-outline',
          label: t('export.moves'),
          isDisabled: !hasItems,
          onPress: () => exportAction.run(exportMoves),
        },
        {
          icon: 'cash-outline',
          label: t('currency.title'),
          description: currencyCode,
          onPress: onChooseCurrency,
        },
      ]}
      onClose={onClose}
    />
  );
}
