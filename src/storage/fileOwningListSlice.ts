import { Mutex } from 'async-mutex';
import type { Collection } from './collection';
import { createRecordListSlice, type RecordListSlice } from './recordListSlice';
import type { Stores } from './stores';

/**
 * A record list whose records each own their files. After a change, it deletes the files that
 * the stored record does not refer to: the old ones on success, and the new ones on failure.
 */
export function createFileOwningListSlice<Value extends { id: string }>(
  { records, storedFiles }: Stores,
  collection: Collection<Value>,
  setState: (change: Partial<RecordListSlice<Value>>) => void,
  getState: () => RecordListSlice<Value>,
): RecordListSlice<Value> {
  const slice = createRecordListSlice(records, collection, setState, getState);
  const mutex = new Mutex();

  function findRecord(id: string): Value | undefined {
    return getState().records.find(record => record.id === id);
  }

  function listFileNames(record: Value | undefined): string[] {
    return (record && collection.listFileNames?.(record)) ?? [];
  }

  /** Deletes the record when `getNextRecord` returns undefined. */
  function replaceRecord(
    id: string,
    getNextRecord: (record: Value | undefined) => Value | undefined,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      await slice.ensureLoaded();
      const previousRecord = findRecord(id);
      const nextRecord = getNextRecord(previousRecord);
      try {
        await (nextRecord
          ? slice.saveRecord(nextRecord)
          : slice.deleteRecord(id));
      } finally {
        const usedFileNames = new Set(listFileNames(findRecord(id)));
        const unusedFileNames = [previousRecord, nextRecord]
          .flatMap(listFileNames)
          .filter(fileName => !usedFileNames.has(fileName));
        await Promise.all(unusedFileNames.map(storedFiles.deleteFile));
      }
    });
  }

  return {
    ...slice,
    saveRecord: record => replaceRecord(record.id, () => record),
    updateRecord: (id, update) =>
      replaceRecord(id, record => record && update(record)),
    deleteRecord: id => replaceRecord(id, () => undefined),
  };
}
