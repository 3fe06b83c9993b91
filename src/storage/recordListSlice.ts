import { Mutex } from 'async-mutex';
import type { Collection } from './collection';
import { createLoadingSlice, type LoadingSlice } from './loadingSlice';
import type { RecordStorage } from './RecordStorage';

/** A whole collection in memory, keyed by `id` and unordered. State changes only after its write succeeds. */
export interface RecordListSlice<Value> extends LoadingSlice {
  records: Value[];
  /** Adds `record`, or replaces the record with the same `id`. */
  saveRecord(record: Value): Promise<void>;
  /** Applies `update` to the latest value. Does nothing when the record has been deleted. */
  updateRecord(id: string, update: (record: Value) => Value): Promise<void>;
  deleteRecord(id: string): Promise<void>;
}

export function createRecordListSlice<Value extends { id: string }>(
  storage: RecordStorage,
  collection: Collection<Value>,
  setState: (change: Partial<RecordListSlice<Value>>) => void,
  getState: () => RecordListSlice<Value>,
): RecordListSlice<Value> {
  const mutex = new Mutex();

  function runChange(change: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      await getState().ensureLoaded();
      await change();
    });
  }

  async function writeRecord(record: Value): Promise<void> {
    await storage.saveRecord(collection, record.id, record);
    const records = [...getState().records];
    const index = records.findIndex(({ id }) => id === record.id);
    records[index === -1 ? records.length : index] = record;
    setState({ records });
  }

  return {
    ...createLoadingSlice(setState, async () =>
      setState({ records: await storage.listRecords(collection) }),
    ),
    records: [],
    saveRecord: record => runChange(() => writeRecord(record)),
    updateRecord: (id, update) =>
      runChange(async () => {
        const current = getState().records.find(record => record.id === id);
        if (current) {
          await writeRecord(update(current));
        }
      }),
    deleteRecord: id =>
      runChange(async () => {
        await storage.deleteRecords(collection, [id]);
        setState({
          records: getState().records.filter(record => record.id !== id),
        });
      }),
  };
}
