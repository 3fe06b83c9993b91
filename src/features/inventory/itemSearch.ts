import { i18n } from '../../i18n/i18n';
import type { AppNavigation } from '../../navigation/routes';
import type { Stores } from '../../storage/stores';
import { createQueryMatcher } from '../../utils/textSearch';
import type { SearchGroup } from '../featureDefinition';
import { loadInventory } from './inventoryStore';
import { listItems, type ItemIndex } from './itemIndex';
import { joinDetails } from './labels';
import type { InventoryItem } from './schemas';
import { isLowStock } from './stockRules';

/** Returns, in name order, the items whose name and SKU contain every word of `query`. */
export function findItems(index: ItemIndex, query: string): InventoryItem[] {
  const matchesQuery = createQueryMatcher(query);
  return listItems(index).filter(item => matchesQuery(item.name, item.sku));
}

export function listLowStockItems(index: ItemIndex): InventoryItem[] {
  return listItems(index).filter(isLowStock);
}

export function openItem(navigation: AppNavigation, itemId: string): void {
  navigation.navigate('InventoryItem', { itemId });
}

export async function findSearchResults(
  query: string,
  stores: Stores,
): Promise<SearchGroup[]> {
  const items = findItems(await loadInventory(stores), query);
  return [
    {
      title: i18n.t('inventory:title'),
      results: items.map(({ id, name, sku, qty }) => ({
        id,
        title: name,
        subtitle: joinDetails([sku, i18n.t('inventory:inStockCount', { qty })]),
        openResult: navigation => openItem(navigation, id),
      })),
    },
  ];
}
