import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { NoResultsState } from '../../../components/NoResultsState';
import { ScreenList } from '../../../components/ScreenList';
import { useAppStore } from '../../../storage/StoresContext';
import { createInventoryStore } from '../inventoryStore';
import { requireItem } from '../itemIndex';
import { findItems } from '../itemSearch';
import { isLowStock } from '../stockRules';
import { useItem } from '../useItem';
import { InventoryOverview, type ItemFilter } from './InventoryOverview';
import { ItemRow } from './ItemRow';
import { MoveSheet } from './MoveSheet';

export function ItemList({ query }: { query: string }): ReactNode {
  const { t } = useTranslation('inventory');
  const { itemsById, sortedIds } = useAppStore(
    createInventoryStore,
    state => state,
  );
  const [filter, setFilter] = useState<ItemFilter>('all');
  const [stockOutItemId, setStockOutItemId] = useState<string | null>(null);
  const stockOutItem = useItem(stockOutItemId);
  const listRef = useRef<FlashListRef<string>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [query]);

  const isSearching = query.trim() !== '';
  const matchingIds = useMemo(
    () => findItems({ itemsById, sortedIds }, query).map(item => item.id),
    [itemsById, sortedIds, query],
  );
  const visibleIds =
    filter === 'all'
      ? matchingIds
      : matchingIds.filter(id => isLowStock(requireItem(itemsById, id)));
  const renderRow = useCallback(
    ({ item: id }: { item: string }) => (
      <ItemRow key={id} itemId={id} onStockOut={setStockOutItemId} />
    ),
    [],
  );

  return (
    <>
      <ScreenList
        ref={listRef}
        data={visibleIds}
        keyExtractor={id => id}
        renderItem={renderRow}
        ListHeaderComponent={
          <InventoryOverview
            filter={filter}
            onFilterChange={setFilter}
            isCompact={isSearching}
          />
        }
        ListEmptyComponent={
          isSearching ? (
            <NoResultsState query={query} />
          ) : (
            <EmptyState
              icon="checkmark-done-outline"
              title={t('empty.lowStock.title')}
              description={t('empty.lowStock.description')}
            />
          )
        }
      />
      {stockOutItem && (
        <MoveSheet
          item={stockOutItem}
          kind="out"
          onClose={() => setStockOutItemId(null)}
        />
      )}
    </>
  );
}
