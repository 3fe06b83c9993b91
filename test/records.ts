import { createWrite, type Collection } from '../src/storage/collection';
import { createStores } from '../src/storage/stores';

/** Stores `values` as an earlier run of the app would have. */
export async function seedRecords<Value>(
  services,
  collection: Collection<Value>,
  values: Value[],
  getKey = value => value.id,
) {
  const { records } = await createStores(services);
  await records.saveGroups(
    values.map(value => [createWrite(collection, getKey(value), value)]),
  );
}

export async function readRecords<Value>(
  services,
  collection: Collection<Value>,
) {
  const { records } = await createStores(services);
  return records.listRecords(collection);
}
