import { MAX_BATCH_SIZE } from '../../storage/batches';
import { createWrite, type RecordWrite } from '../../storage/collection';
import type { RecordStorage } from '../../storage/RecordStorage';
import { itemCollection, moveCollection } from './schemas';
import type { InventoryItem, MoveReference, StockMove } from './schemas';
import type { ItemChange } from './stockRules';

const MAX_WRITES_PER_CHANGE = 3;
export const MAX_CHANGES_PER_TRANSACTION = Math.floor(
  MAX_BATCH_SIZE / MAX_WRITES_PER_CHANGE,
);
export const MOVE_PAGE_SIZE = 30;

export function getMoveKey({ itemId, sequence }: MoveReference): string {
  return `${itemId}/${sequence}`;
}

export function readMove(
  records: RecordStorage,
  reference: MoveReference,
): Promise<StockMove | null> {
  return records.getRecord(moveCollection, getMoveKey(reference));
}

/** Returns up to `maxCountPerItem` moves of each item, newest first. */
export function readLatestMoves(
  records: RecordStorage,
  items: InventoryItem[],
  maxCountPerItem: number,
): Promise<StockMove[]> {
  const keys = items.flatMap(({ id, moveCount }) =>
    Array.from({ length: Math.min(maxCountPerItem, moveCount) }, (_, offset) =>
      getMoveKey({ itemId: id, sequence: moveCount - 1 - offset }),
    ),
  );
  return records.getRecords(moveCollection, keys);
}

/** Stores all of `changes` or none. */
export function saveChanges(
  records: RecordStorage,
  changes: ItemChange[],
): Promise<void> {
  return records.saveGroup(changes.flatMap(createChangeWrites));
}

/** Compares keys, not records, so that an unreadable item keeps its moves. */
export async function deleteOrphanedMoves(
  records: RecordStorage,
): Promise<void> {
  const itemIds = new Set(await records.listKeys(itemCollection));
  const moveKeys = await records.listKeys(moveCollection);
  await records.deleteRecords(
    moveCollection,
    moveKeys.filter(key => !itemIds.has(key.slice(0, key.indexOf('/')))),
  );
}

function createChangeWrites({
  item,
  move,
  undoneMove,
}: ItemChange): RecordWrite[] {
  const moveWrites = [move, undoneMove]
    .filter(record => record !== undefined)
    .map(record => createWrite(moveCollection, getMoveKey(record), record));
  return [createWrite(itemCollection, item.id, item), ...moveWrites];
}
