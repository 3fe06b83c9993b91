import type { z } from 'zod';
import { RecordTooLargeError } from './errors';

/** A stored value is at most 1 MB, and one UTF-16 code unit takes up to 3 bytes. */
export const MAX_RECORD_LENGTH = 340_000;

/** Records of one type, each stored as JSON under its own key. */
export interface Collection<Value = unknown> {
  /** The owning feature's database. A write is atomic only within one database. */
  databaseName: string;
  name: string;
  schema: z.ZodType<Value>;
  /** Excludes the records from backups, and keeps them through a restore. */
  isDeviceOnly?: boolean;
  /** Backs the records up, and on restore adds this phone's records to the backup's. */
  isMergedOnRestore?: boolean;
  /** Returns the stored files that `record` refers to. */
  listFileNames?(record: Value): string[];
}

/** A validated, serialised record that is ready to store. */
export interface RecordWrite {
  databaseName: string;
  storageKey: string;
  json: string;
}

export function defineCollection<Value>(
  collection: Collection<Value>,
): Collection<Value> {
  return collection;
}

export function getStorageKey(collection: Collection, key: string): string {
  return `${collection.name}:${key}`;
}

/** Throws when `record` could not be read back: it fails the schema or exceeds the size limit. */
export function createWrite<Value>(
  collection: Collection<Value>,
  key: string,
  record: Value,
): RecordWrite {
  const storageKey = getStorageKey(collection, key);
  const json = JSON.stringify(collection.schema.parse(record));
  if (json.length > MAX_RECORD_LENGTH) {
    throw new RecordTooLargeError(
      `Record ${storageKey} has length ${json.length}; the limit is ${MAX_RECORD_LENGTH}`,
    );
  }
  return { databaseName: collection.databaseName, storageKey, json };
}

/** Returns undefined when `json` is malformed or fails the collection's schema. */
export function parseRecord<Value>(
  collection: Collection<Value>,
  json: string,
): Value | undefined {
  try {
    return collection.schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

export function listDatabaseNames(collections: Collection[]): string[] {
  return [...new Set(collections.map(collection => collection.databaseName))];
}
