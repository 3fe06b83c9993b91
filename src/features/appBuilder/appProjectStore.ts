import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFileOwningListSlice } from '../../storage/fileOwningListSlice';
import type { RecordListSlice } from '../../storage/recordListSlice';
import type { Stores } from '../../storage/stores';
import { appCollection, type AppProject } from './schemas';

export function createAppProjectStore(
  stores: Stores,
): StoreApi<RecordListSlice<AppProject>> {
  return createStore((setState, getState) =>
    createFileOwningListSlice(stores, appCollection, setState, getState),
  );
}
