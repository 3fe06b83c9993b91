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

async function listChildKeys(
  records: RecordStorage,
  collection: Collection,
  parentId: string,
): Promise<string[]> {
  const prefix = getChildKey(parentId, '');
  const keys = await records.listKeys(collection);
  return keys.filter(key => key.startsWith(prefix));
}
