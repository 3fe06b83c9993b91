export type InventoryRoutes = Record<never, undefined>;
