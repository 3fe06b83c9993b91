import { useAppStore } from '../../storage/StoresContext';
import { createInventoryStore } from './inventoryStore';
import type { InventoryItem } from './schemas';

/** Renders again only when this item changes. */
export function useItem(itemId: string | null): InventoryItem | undefined {
  return useAppStore(createInventoryStore, state =>
    itemId === null ? undefined : state.itemsById.get(itemId),
  );
}
