import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/types';
import { openActiveDataset, type Dataset } from './dataset';
import { RecordStorage } from './RecordStorage';
import { createStoredFiles, type StoredFiles } from './storedFiles';

export type StoreFactory<State> = (stores: Stores) => StoreApi<State>;

/** The state of one run of the app. */
export interface Stores {
  services: Services;
  dataset: Dataset;
  records: RecordStorage;
  storedFiles: StoredFiles;
  /** Returns this run's one store for `factory`, creating it on first use. */
  getStore<State>(factory: StoreFactory<State>): StoreApi<State>;
}

export function createStorageHealthStore(): StoreApi<{
  unreadableRecordCount: number;
}> {
  return createStore(() => ({ unreadableRecordCount: 0 }));
}

export async function createStores(services: Services): Promise<Stores> {
  const dataset = await openActiveDataset(services);
  const instances = new Map<StoreFactory<unknown>, StoreApi<unknown>>();
  const stores: Stores = {
    services,
    dataset,
    records: new RecordStorage(dataset, unreadableRecordCount =>
      stores
        .getStore(createStorageHealthStore)
        .setState({ unreadableRecordCount }),
    ),
    storedFiles: createStoredFiles(services.files, dataset.filesDirectory),
    getStore<State>(factory: StoreFactory<State>) {
      if (!instances.has(factory)) {
        instances.set(factory, factory(stores));
      }
      return instances.get(factory) as StoreApi<State>;
    },
  };
  return stores;
}
