import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SearchPill } from '../../../components/SearchPill';
import type { RouteProps } from '../../../navigation/routes';
import { CurrencySheet } from '../../../settings/CurrencySheet';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { InventoryMenuSheet } from '../components/InventoryMenuSheet';
import { ItemList } from '../components/ItemList';
import { ItemSheet } from '../components/ItemSheet';
import { createInventoryStore } from '../inventoryStore';

type SheetName = 'menu' | 'currency' | 'newItem';

export function InventoryScreen({
  navigation,
}: RouteProps<'Inventory'>): ReactNode {
  const { t } = useTranslation(['inventory', 'common']);
  const loadState = useLoadState(createInventoryStore);
  const hasItems = useAppStore(
    createInventoryStore,
    state => state.sortedIds.length > 0,
  );
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  function closeSheet(): void {
    setSheetName(null);
  }

  function openImport(): void {
    navigation.navigate('InventoryImport');
  }

  return (
    <Screen
      title={t('title')}
      loadState={loadState}
      actions={[
        {
          icon: 'ellipsis-horizontal',
          label: t('common:moreOptions'),
          onPress: () => setSheetName('menu'),
        },
      ]}
      footer={
        hasItems && (
          <>
            <SearchPill
              label={t('searchItems')}
              query={query}
              onQueryChange={setQuery}
            />
            <IconButton
              variant="floating"
              icon="add"
              label={t('item.add')}
              onPress={() => setSheetName('newItem')}
            />
          </>
        )
      }
    >
      {hasItems ? (
        <ItemList query={deferredQuery} />
      ) : (
        <EmptyState
          icon="cube-outline"
          title={t('empty.items.title')}
          description={t('empty.items.description')}
          action={{
            label: t('item.add'),
            onPress: () => setSheetName('newItem'),
          }}
          secondaryAction={{ label: t('common:import'), onPress: openImport }}
        />
      )}
      {sheetName === 'menu' && (
        <InventoryMenuSheet
          hasItems={hasItems}
          onImport={openImport}
          onChooseCurrency={() => setSheetName('currency')}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'currency' && <CurrencySheet onClose={closeSheet} />}
      {sheetName === 'newItem' && <ItemSheet onClose={closeSheet} />}
    </Screen>
  );
}
