import { Mutex } from 'async-mutex';
import type { KeyValueDatabase } from '../services/types';
import { createId } from '../utils/createId';
import { packBatches, splitIntoBatches } from './batches';
import { createWrite, getStorageKey, parseRecord } from './collection';
import type { Collection, RecordWrite } from './collection';
import type { Dataset } from './dataset';
import { StorageWriteError } from './errors';

/** Reads and writes the records of one dataset. Writes run one at a time, in call order. */
export class RecordStorage {
  private readonly writeMutex = new Mutex();
  /** The stored text of each unreadable record, by `<databaseName>/<storageKey>`. */
  private readonly unreadableValues = new Map<string, string>();

  constructor(
    private readonly dataset: Dataset,
    private readonly onUnreadableRecord?: (totalCount: number) => void,
  ) {}

  async getRecord<Value>(
    collection: Collection<Value>,
    key: string,
  ): Promise<Value | null> {
    const [record] = await this.getRecords(collection, [key]);
    return record ?? null;
  }

  /** Returns the records in the order of `keys`, without the missing and unreadable ones. */
  async getRecords<Value>(
    collection: Collection<Value>,
    keys: string[],
  ): Promise<Value[]> {
    return [...(await this.getRecordsByKey(collection, keys)).values()];
  }

  async getRecordsByKey<Value>(
    collection: Collection<Value>,
    keys: string[],
  ): Promise<Map<string, Value>> {
    const database = await this.openForReading(collection);
    const records = new Map<string, Value>();
    for (const batch of splitIntoBatches(keys)) {
      const values = await database.getMany(
        batch.map(key => getStorageKey(collection, key)),
      );
      for (const key of batch) {
        const storageKey = getStorageKey(collection, key);
        const json = values[storageKey];
        if (typeof json !== 'string') {
          continue;
        }
        const record = parseRecord(collection, json);
        if (record === undefined) {
          this.reportUnreadableRecord(collection, storageKey, json);
        } else {
          records.set(key, record);
        }
      }
    }
    return records;
  }

  /** Scans every key of the collection's database. */
  async listKeys(collection: Collection): Promise<string[]> {
    const database = await this.openForReading(collection);
    const prefix = getStorageKey(collection, '');
    return (await database.getAllKeys())
      .filter(storageKey => storageKey.startsWith(prefix))
      .map(storageKey => storageKey.slice(prefix.length));
  }

  async listRecords<Value>(collection: Collection<Value>): Promise<Value[]> {
    return this.getRecords(collection, await this.listKeys(collection));
  }

  async saveRecord<Value>(
    collection: Collection<Value>,
    key: string,
    record: Value,
  ): Promise<void> {
    await this.saveGroup([createWrite(collection, key, record)]);
  }

  /** Stores all of `writes` or none. */
  saveGroup(writes: RecordWrite[]): Promise<void> {
    return this.saveGroups([writes]);
  }

  /** Stores each group atomically, in order. After a failure, a prefix of `groups` is stored. */
  async saveGroups(groups: RecordWrite[][]): Promise<void> {
    const batches = packBatches(groups);
    const names = [...new Set(groups.flat().map(write => write.databaseName))];
    if (names.length > 1) {
      throw new Error(`groups span several databases: ${names.join(', ')}`);
    }
    const [databaseName] = names;
    if (databaseName === undefined) {
      return;
    }
    await this.runWrite(databaseName, async database => {
      for (const batch of batches) {
        await this.preserveUnreadableValues(database, batch);
        await database.setMany(
          Object.fromEntries(
            batch.map(write => [write.storageKey, write.json]),
          ),
        );
      }
    });
  }

  deleteRecords(collection: Collection, keys: string[]): Promise<void> {
    const storageKeys = keys.map(key => getStorageKey(collection, key));
    return this.runWrite(collection.databaseName, async database => {
      for (const batch of splitIntoBatches(storageKeys)) {
        await database.removeMany(batch);
      }
    });
  }

  private async openForReading(
    collection: Collection,
  ): Promise<KeyValueDatabase> {
    await this.writeMutex.waitForUnlock();
    return this.dataset.openDatabase(collection.databaseName);
  }

  private async runWrite(
    databaseName: string,
    write: (database: KeyValueDatabase) => Promise<void>,
  ): Promise<void> {
    try {
      await this.writeMutex.runExclusive(() =>
        write(this.dataset.openDatabase(databaseName)),
      );
    } catch (error) {
      throw new StorageWriteError(`database ${databaseName}`, error);
    }
  }

  private reportUnreadableRecord(
    { databaseName }: Collection,
    storageKey: string,
    json: string,
  ): void {
    this.unreadableValues.set(`${databaseName}/${storageKey}`, json);
    this.onUnreadableRecord?.(this.unreadableValues.size);
  }

  /** Copies an unreadable value to a key of its own before a write reuses its key. */
  private async preserveUnreadableValues(
    database: KeyValueDatabase,
    writes: RecordWrite[],
  ): Promise<void> {
    for (const { databaseName, storageKey } of writes) {
      const path = `${databaseName}/${storageKey}`;
      const json = this.unreadableValues.get(path);
      if (json !== undefined) {
        const copyKey = `unreadable:${storageKey}:${createId()}`;
        await database.setMany({ [copyKey]: json });
        this.unreadableValues.delete(path);
      }
    }
  }
}
