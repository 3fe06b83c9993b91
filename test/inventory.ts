import { planImport } from '../src/features/inventory/import/importPlan';
import { parseItemRows } from '../src/features/inventory/import/itemRows';
import { parseItemTable } from '../src/features/inventory/import/itemTable';
import { detectDecimalSeparator } from '../src/features/inventory/import/numberCells';
import {
  createInventoryStore,
  loadInventory,
} from '../src/features/inventory/inventoryStore';
import type { ItemDraft } from '../src/features/inventory/itemDrafts';
import { listItems } from '../src/features/inventory/itemIndex';
import type { InventoryItem } from '../src/features/inventory/schemas';
import type { Services } from '../src/services/types';
import { createStores } from '../src/storage/stores';
import { createFakeDeviceLocale } from './fakes/fakeDeviceLocale';
import { createFakeFileSystem } from './fakes/fakeFileSystem';
import { createFakeSharing } from './fakes/fakeSharing';
import { createFakeStorage } from './fakes/fakeStorage';

export function buildItemDraft(overrides: Partial<ItemDraft> = {}): ItemDraft {
  return {
    name: 'Rice',
    sku: '',
    unit: '',
    unitCost: 10,
    qty: 3,
    reorderLevel: 0,
    ...overrides,
  };
}

/** The services that the inventory store uses, none of which imports React Native. */
function createInventoryServices() {
  const files = createFakeFileSystem();
  return {
    files,
    locale: createFakeDeviceLocale(),
    sharing: createFakeSharing(files),
    storage: createFakeStorage(),
  };
}

/** Loads the store as a new run of the app does. */
export async function openInventory(services = createInventoryServices()) {
  const stores = await createStores(services as unknown as Services);
  const { saveItems, deleteItem, recordMove, recordCount, undoMove } =
    await loadInventory(stores);
  const { getState } = stores.getStore(createInventoryStore);
  return {
    services,
    stores,
    saveItems,
    deleteItem,
    recordMove,
    recordCount,
    undoMove,
    getState,
    listItems: () => listItems(getState()),
  };
}

/** Stores an item for each of `overrides`. `itemId` is that of the first item by name. */
export async function seedInventory(
  overrides: Partial<ItemDraft>[],
  services = createInventoryServices(),
) {
  const inventory = await openInventory(services);
  await inventory.saveItems(overrides.map(buildItemDraft));
  return { ...inventory, itemId: inventory.getState().sortedIds[0] };
}

/** Returns the plan that the preview first shows for `text`. */
export function planCsvImport(
  text: string,
  items: InventoryItem[] = [],
  updatesQuantities = false,
) {
  const table = parseItemTable(text);
  return planImport(
    parseItemRows(table, detectDecimalSeparator(table)),
    items,
    updatesQuantities,
  );
}

export function buildItemsCsv(itemCount: number) {
  const rows = Array.from(
    { length: itemCount },
    (_, index) =>
      `Product ${index + 1},${String(index + 1).padStart(5, '0')},2.50,10`,
  );
  return ['Name,SKU,Unit cost,Quantity', ...rows].join('\n');
}
