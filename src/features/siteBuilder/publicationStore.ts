import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createRecordListSlice,
  type RecordListSlice,
} from '../../storage/recordListSlice';
import type { Stores } from '../../storage/stores';
import { publicationCollection, type Publication } from './schemas';

export function createPublicationStore({
  records,
}: Stores): StoreApi<RecordListSlice<Publication>> {
  return createStore((setState, getState) =>
    createRecordListSlice(records, publicationCollection, setState, getState),
  );
}
