import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { i18n } from '../../i18n/i18n';
import { persistCurrencyCode } from '../../settings/persistCurrencyCode';
import { createLoadingSlice, getLoadedState } from '../../storage/loadingSlice';
import type { LoadingSlice } from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { UserFacingError } from '../../utils/UserFacingError';
import * as repository from './inventoryRepository';
import { applyDrafts, type ItemDraft } from './itemDrafts';
import { requireItem, sortIdsByName, type ItemIndex } from './itemIndex';
import { itemCollection } from './schemas';
import type { InventoryItem, MoveReference, StockMove } from './schemas';
import { appendMove, applyCount, reverseMove } from './stockRules';
import type { ItemChange } from './stockRules';
import { createEmptySummary, updateSummary } from './summary';
import type { InventorySummary } from './summary';

/** A refused change rejects with a `UserFacingError` and stores nothing. */
interface InventoryState extends LoadingSlice, ItemIndex {
  summary: InventorySummary;
  /** After a failed write, a prefix of `drafts` is stored and listed. */
  saveItems(drafts: ItemDraft[]): Promise<void>;
  deleteItem(itemId: string): Promise<void>;
  recordMove(
    itemId: string,
    kind: 'in' | 'out',
    qty: number,
    note?: string,
  ): Promise<StockMove>;
  /** Resolves to null when `countedQty` equals the current quantity. */
  recordCount(
    itemId: string,
    countedQty: number,
    note?: string,
  ): Promise<StockMove | null>;
  undoMove(reference: MoveReference): Promise<void>;
}

export function createInventoryStore(stores: Stores): StoreApi<InventoryState> {
  const { records } = stores;
  // Each change is validated against the stored result of the previous one.
  const mutex = new Mutex();
  const itemsById = new Map<string, InventoryItem>();

  return createStore<InventoryState>((setState, getState) => {
    function cacheItems(items: InventoryItem[]): void {
      const replacedItems = items.flatMap(({ id }) => itemsById.get(id) ?? []);
      items.forEach(item => itemsById.set(item.id, item));
      setState({
        summary: updateSummary(getState().summary, replacedItems, items),
      });
    }

    async function commitChanges(changes: ItemChange[]): Promise<void> {
      const batchSize = repository.MAX_CHANGES_PER_TRANSACTION;
      for (let index = 0; index < changes.length; index += batchSize) {
        const batch = changes.slice(index, index + batchSize);
        await repository.saveChanges(records, batch);
        cacheItems(batch.map(change => change.item));
      }
    }

    return {
      ...createLoadingSlice(setState, async () => {
        cacheItems(await records.listRecords(itemCollection));
        setState({ sortedIds: sortIdsByName(itemsById) });
      }),
      itemsById,
      sortedIds: [],
      summary: createEmptySummary(),
      saveItems: drafts =>
        mutex.runExclusive(async () => {
          const changes = applyDrafts(itemsById, drafts);
          await persistCurrencyCode(stores);
          try {
            await commitChanges(changes);
          } finally {
            setState({ sortedIds: sortIdsByName(itemsById) });
          }
        }),
      deleteItem: itemId =>
        mutex.runExclusive(async () => {
          const item = requireItem(itemsById, itemId);
          await records.deleteRecords(itemCollection, [itemId]);
          itemsById.delete(itemId);
          setState(({ sortedIds, summary }) => ({
            sortedIds: sortedIds.filter(id => id !== itemId),
            summary: updateSummary(summary, [item], []),
          }));
          // Nothing reads a move without its item, and the next deletion retries this.
          await repository.deleteOrphanedMoves(records).catch(() => undefined);
        }),
      recordMove: (itemId, kind, qty, note = '') =>
        mutex.runExclusive(async () => {
          const item = requireItem(itemsById, itemId);
          const change = appendMove(item, {
            kind,
            qty,
            note,
            status: 'regular',
          });
          await commitChanges([change]);
          return change.move;
        }),
      recordCount: (itemId, countedQty, note = '') =>
        mutex.runExclusive(async () => {
          const item = requireItem(itemsById, itemId);
          const change = applyCount(item, countedQty, note);
          await commitChanges([change]);
          return change.move ?? null;
        }),
      undoMove: reference =>
        mutex.runExclusive(async () => {
          const item = requireItem(itemsById, reference.itemId);
          const move = await repository.readMove(records, reference);
          if (move?.status !== 'regular') {
            throw new UserFacingError(i18n.t('inventory:errors.cannotUndo'));
          }
          await commitChanges([reverseMove(item, move)]);
        }),
    };
  });
}

/** Returns the items and the functions that change them, for code outside components. */
export function loadInventory(stores: Stores): Promise<InventoryState> {
  return getLoadedState(stores, createInventoryStore);
}
