export { readMove } from './inventoryRepository';
export { loadInventory } from './inventoryStore';
export { listItems } from './itemIndex';
export { openItem } from './itemSearch';
export { formatMoney, unscaleAmount } from './money';
export type { InventoryItem, MoveReference, StockMove } from './schemas';
export { isLowStock } from './stockRules';
