import { createId } from '../utils/createId';
import type { Collection } from './collection';
import { createRecordListSlice, type RecordListSlice } from './recordListSlice';
import type { RecordStorage } from './RecordStorage';

interface HistoryFields {
  id: string;
  createdAt: string;
}

/** A record list in which the same content appears once. */
export interface HistorySlice<Content> extends RecordListSlice<
  Content & HistoryFields
> {
  /** Stores `content` with the current time, replacing a record whose content is equal. */
  addEntry(content: Content): Promise<void>;
}

export function createHistorySlice<Content extends Record<string, string>>(
  storage: RecordStorage,
  collection: Collection<Content & HistoryFields>,
  setState: (change: Partial<HistorySlice<Content>>) => void,
  getState: () => HistorySlice<Content>,
): HistorySlice<Content> {
  return {
    ...createRecordListSlice(storage, collection, setState, getState),
    async addEntry(content) {
      await getState().ensureLoaded();
      const fields = Object.entries(content);
      const equalRecord = getState().records.find(record =>
        fields.every(([name, value]) => record[name] === value),
      );
      await getState().saveRecord({
        ...content,
        id: equalRecord?.id ?? createId(),
        createdAt: new Date().toISOString(),
      });
    },
  };
}
