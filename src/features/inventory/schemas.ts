import { z } from 'zod';
import { defineCollection } from '../../storage/collection';
import { calendarDateSchema } from '../../utils/calendarDate';

const dailyMovementSchema = z.object({
  date: calendarDateSchema,
  in: z.int().nonnegative(),
  out: z.int().nonnegative(),
});
export type DailyMovement = z.infer<typeof dailyMovementSchema>;

const itemSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  sku: z.string().min(1),
  /** Empty when the item has none. */
  unit: z.string(),
  unitCost: z.number().nonnegative(),
  /** The sum of the item's moves. It is written in one transaction with each of them. */
  qty: z.int().nonnegative(),
  reorderLevel: z.int().nonnegative(),
  moveCount: z.int().nonnegative(),
  /** The item's part of the movement chart, which therefore reads no moves. */
  recentMovement: z.array(dailyMovementSchema),
});
export type InventoryItem = z.infer<typeof itemSchema>;
export type ItemDetails = Pick<
  InventoryItem,
  'name' | 'sku' | 'unit' | 'unitCost' | 'reorderLevel'
>;

const moveSchema = z.object({
  id: z.uuid(),
  itemId: z.uuid(),
  /** Zero-based position among the item's moves. */
  sequence: z.int().nonnegative(),
  kind: z.enum(['in', 'out', 'adjust']),
  /** Present when `kind` is `adjust`. */
  direction: z.enum(['increase', 'decrease']).optional(),
  qty: z.int().positive(),
  /** The item's quantity after this move. */
  balance: z.int().nonnegative(),
  note: z.string(),
  createdAt: z.iso.datetime(),
  /** The calendar date of `createdAt` in the timezone that the phone then had. */
  date: calendarDateSchema,
  /** An `undone` move is cancelled by a later `reversal`. */
  status: z.enum(['regular', 'opening', 'undone', 'reversal']),
});
export type StockMove = z.infer<typeof moveSchema>;
export type MoveReference = Pick<StockMove, 'itemId' | 'sequence'>;

export const itemCollection = defineCollection({
  databaseName: 'inventory',
  name: 'item',
  schema: itemSchema,
});

export const moveCollection = defineCollection({
  databaseName: 'inventory',
  name: 'move',
  schema: moveSchema,
});
