import { i18n } from '../../i18n/i18n';
import { compareStrings } from '../../utils/compareStrings';
import { normalizeSearchText } from '../../utils/textSearch';
import { UserFacingError } from '../../utils/UserFacingError';
import type { InventoryItem } from './schemas';

const SORT_KEY_DIGIT_COUNT = 10;

export type ItemsById = ReadonlyMap<string, InventoryItem>;

export interface ItemIndex {
  /**
   * Updated in place, because a copy would make each move's cost grow with the item count.
   * A component therefore selects `itemsById.get(id)`, or depends on `sortedIds`.
   */
  itemsById: ItemsById;
  /** In name order. Replaced whenever an item is added, edited or deleted. */
  sortedIds: string[];
}

export function requireItem(itemsById: ItemsById, id: string): InventoryItem {
  const item = itemsById.get(id);
  if (item === undefined) {
    throw new UserFacingError(i18n.t('inventory:errors.itemDeleted'));
  }
  return item;
}

/** Returns the items in name order. */
export function listItems({
  itemsById,
  sortedIds,
}: ItemIndex): InventoryItem[] {
  return sortedIds.flatMap(id => itemsById.get(id) ?? []);
}

/** Ignores case and accents, and puts "5 kg" before "10 kg". */
export function sortIdsByName(itemsById: ItemsById): string[] {
  return [...itemsById.values()]
    .map(({ id, name, sku }) => ({
      id,
      sku,
      key: normalizeSearchText(name).replace(/\d+/g, digits =>
        digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
      ),
    }))
    .sort(
      (first, second) =>
        compareStrings(first.key, second.key) ||
        compareStrings(first.sku, second.sku),
    )
    .map(({ id }) => id);
}
