import { calculateStockValue, type ScaledAmount } from './money';
import { createEmptyDay } from './movement';
import type { DailyMovement, InventoryItem } from './schemas';
import { isLowStock } from './stockRules';

export interface InventorySummary {
  totalValue: ScaledAmount;
  lowStockCount: number;
  movementByDate: Map<string, DailyMovement>;
}

export function createEmptySummary(): InventorySummary {
  return { totalValue: 0n, lowStockCount: 0, movementByDate: new Map() };
}

/** Returns the next summary, at a cost that depends only on the items that changed. */
export function updateSummary(
  summary: InventorySummary,
  removedItems: InventoryItem[],
  addedItems: InventoryItem[],
): InventorySummary {
  const nextSummary = {
    ...summary,
    movementByDate: new Map(summary.movementByDate),
  };
  removedItems.forEach(item => accumulateItem(nextSummary, item, -1));
  addedItems.forEach(item => accumulateItem(nextSummary, item, 1));
  return nextSummary;
}

function accumulateItem(
  summary: InventorySummary,
  item: InventoryItem,
  sign: 1 | -1,
): void {
  summary.totalValue += BigInt(sign) * calculateStockValue(item);
  summary.lowStockCount += isLowStock(item) ? sign : 0;
  for (const day of item.recentMovement) {
    const total =
      summary.movementByDate.get(day.date) ?? createEmptyDay(day.date);
    summary.movementByDate.set(day.date, {
      date: day.date,
      in: total.in + sign * day.in,
      out: total.out + sign * day.out,
    });
  }
}
