import type { Collection } from './collection';
import type { RecordStorage } from './RecordStorage';

/** Returns the key of a record that belongs to the record `parentId`. */
export function getChildKey(parentId: string, childId: string): string {
  // Encoding keeps a parentId that contains a slash from matching another parent's prefix.
  return `${encodeURIComponent(parentId)}/${childId}`;
}

export async function listChildRecords<Value>(
  records: RecordStorage,
  collection: Collection<Value>,
  parentId: string,
): Promise<Value[]> {
  const keys = await listChildKeys(records, collection, parentId);
  return records.getRecords(collection, keys);
}

export async function deleteChildRecords(
  records: RecordStorage,
  collection: Collection,
  parentId: string,
): Promise<void> {
  const keys = await listChildKeys(records, collection, parentId);
  await records.deleteRecords(collection, keys);
}

/** Returns the number of records by parent ID, reading only their keys. */
export async function countRecordsByParent(
  records: RecordStorage,
  collection: Collection,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const key of await records.listKeys(collection)) {
    const parentId = decodeURIComponent(key.slice(0, key.indexOf('/')));
    counts[parentId] = (counts[parentId] ?? 0) + 1;
  }
  return counts;
}

async function listChildKeys(
  records: RecordStorage,
  collection: Collection,
  parentId: string,
): Promise<string[]> {
  const prefix = getChildKey(parentId, '');
  const keys = await records.listKeys(collection);
  return keys.filter(key => key.startsWith(prefix));
}
