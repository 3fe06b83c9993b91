import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Column, Row } from '../../../components/Stack';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore, useStores } from '../../../storage/StoresContext';
import { GUTTER } from '../../../theme/layout';
import { createInventoryStore } from '../inventoryStore';
import { addRestockTodos } from '../restockTodos';
import { SummaryCard } from './SummaryCard';

export type ItemFilter = 'all' | 'lowStock';

interface InventoryOverviewProps {
  filter: ItemFilter;
  onFilterChange(filter: ItemFilter): void;
  /** Leaves only the filters, so that search results fit above the keyboard. */
  isCompact: boolean;
}

export function InventoryOverview({
  filter,
  onFilterChange,
  isCompact,
}: InventoryOverviewProps): ReactNode {
  const { t } = useTranslation('inventory');
  const { summary, sortedIds } = useAppStore(
    createInventoryStore,
    state => state,
  );
  return (
    <Column gap={8} style={styles.overview}>
      {!isCompact && <SummaryCard summary={summary} />}
      <Row isWrapping role="radiogroup" style={styles.filters}>
        <Chip
          label={t('filters.all', { itemCount: sortedIds.length })}
          isSelected={filter === 'all'}
          onPress={() => onFilterChange('all')}
        />
        <Chip
          label={t('filters.lowStock', { itemCount: summary.lowStockCount })}
          isSelected={filter === 'lowStock'}
          onPress={() => onFilterChange('lowStock')}
        />
      </Row>
      {!isCompact && filter === 'lowStock' && summary.lowStockCount > 0 && (
        <RestockButton />
      )}
    </Column>
  );
}

function RestockButton(): ReactNode {
  const { t } = useTranslation('inventory');
  const { showToast } = useToast();
  const stores = useStores();
  const restockAction = useAsyncAction(async () => {
    const { addedCount, undo } = await addRestockTodos(stores);
    if (addedCount === 0) {
      showToast(t('restock.alreadyListed'));
    } else {
      showToast(t('restock.added', { count: addedCount }), { onUndo: undo });
    }
  });
  return (
    <Button
      variant="secondary"
      size="small"
      icon="checkbox-outline"
      label={t('restock.add')}
      isBusy={restockAction.isPending}
      onPress={restockAction.run}
    />
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  filters: { columnGap: 8 },
});
