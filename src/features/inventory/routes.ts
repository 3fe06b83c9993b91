import type { ItemTable } from './import/itemTable';

export type InventoryRoutes = {
  Inventory: undefined;
  InventoryItem: { itemId: string };
  InventoryImport: undefined;
  InventoryImportPreview: { table: ItemTable };
};
