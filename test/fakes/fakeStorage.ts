import type { KeyValueDatabase } from '../../src/services/types';
import { createWriteFailures } from './writeFailures';

const MAX_KEY_COUNT = 500;
const MAX_VALUE_BYTE_COUNT = 1024 * 1024;

function assertKeyCount(keys: string[]) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error(
      `Received ${keys.length} keys; the limit is ${MAX_KEY_COUNT}`,
    );
  }
}

function assertValueSizes(entries: Record<string, string>) {
  for (const [key, value] of Object.entries(entries)) {
    if (Buffer.byteLength(value) > MAX_VALUE_BYTE_COUNT) {
      throw new Error(
        `The value of key "${key}" exceeds ${MAX_VALUE_BYTE_COUNT} bytes`,
      );
    }
  }
}

function createDatabase(
  values: Map<string, string>,
  countWrite: () => void,
): KeyValueDatabase {
  return {
    async getMany(keys) {
      assertKeyCount(keys);
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      assertKeyCount(Object.keys(entries));
      assertValueSizes(entries);
      countWrite();
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      countWrite();
      keys.forEach(key => values.delete(key));
    },
    // Sorted, because the real databases do not return keys in insertion order.
    getAllKeys: async () => [...values.keys()].sort(),
    async clear() {
      countWrite();
      values.clear();
    },
  };
}

/** A write is one call of `setMany`, `removeMany` or `clear` on any database. */
export function createFakeStorage() {
  const databases = new Map<string, Map<string, string>>();
  const { countWrite, ...writeControls } = createWriteFailures();

  return {
    ...writeControls,
    openDatabase(name: string) {
      const values = databases.get(name) ?? new Map<string, string>();
      databases.set(name, values);
      return createDatabase(values, countWrite);
    },
    /** Returns every stored entry of every database. */
    listEntries: () =>
      [...databases].flatMap(([databaseName, values]) =>
        [...values].map(([key, value]) => ({ databaseName, key, value })),
      ),
  };
}
