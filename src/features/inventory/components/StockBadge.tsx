import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import type { InventoryItem } from '../schemas';
import { isLowStock } from '../stockRules';

/** Renders nothing unless `item` is low on stock. */
export function StockBadge({ item }: { item: InventoryItem }): ReactNode {
  const { t } = useTranslation('inventory');
  return (
    isLowStock(item) && (
      <Badge
        tone="danger"
        label={item.qty === 0 ? t('badges.out') : t('badges.low')}
      />
    )
  );
}
