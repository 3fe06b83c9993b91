import { i18n } from '../../i18n/i18n';
import { UserFacingError } from '../../utils/UserFacingError';
import { requireItem, type ItemsById } from './itemIndex';
import type { ItemDetails } from './schemas';
import { createSkuGenerator, normalizeSku } from './sku';
import { applyCount, createItem, type ItemChange } from './stockRules';

/** An item to add or update. A blank `sku` is generated. */
export interface ItemDraft extends ItemDetails {
  /** The item to update. Omit it to add one. */
  id?: string;
  /** The opening stock of a new item, or a count of an existing one. */
  qty?: number;
}

/** Throws a `UserFacingError` when a draft's SKU belongs to another item. */
export function applyDrafts(
  itemsById: ItemsById,
  drafts: ItemDraft[],
): ItemChange[] {
  const generateSku = createSkuGenerator(indexNamesBySku(itemsById, drafts));
  return drafts.map(({ id, qty, ...draft }) => {
    const details = { ...draft, sku: draft.sku || generateSku(draft.name) };
    if (id === undefined) {
      return createItem(details, qty ?? 0);
    }
    const item = { ...requireItem(itemsById, id), ...details };
    return applyCount(item, qty ?? item.qty, '');
  });
}

/** Returns the item names by normalised SKU, as they will be once `drafts` apply. */
function indexNamesBySku(
  itemsById: ItemsById,
  drafts: ItemDraft[],
): Map<string, string> {
  const draftIds = new Set(drafts.map(draft => draft.id));
  const namesBySku = new Map(
    [...itemsById.values()]
      .filter(item => !draftIds.has(item.id))
      .map(item => [normalizeSku(item.sku), item.name]),
  );
  for (const draft of drafts.filter(({ sku }) => sku !== '')) {
    const sku = normalizeSku(draft.sku);
    const name = namesBySku.get(sku);
    if (name !== undefined) {
      throw new UserFacingError(
        i18n.t('inventory:errors.duplicateSku', { name }),
      );
    }
    namesBySku.set(sku, draft.name);
  }
  return namesBySku;
}
