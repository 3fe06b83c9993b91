import type { StoreFactory, Stores } from './stores';

export type LoadStatus = 'loading' | 'ready' | 'failed';

export interface LoadingSlice {
  loadStatus: LoadStatus;
  /** Reads the store's records once. After a failure, the next call reads again. */
  ensureLoaded(): Promise<void>;
}

export function createLoadingSlice(
  setState: (change: { loadStatus: LoadStatus }) => void,
  loadRecords: () => Promise<void>,
): LoadingSlice {
  let loadPromise: Promise<void> | null = null;

  async function runLoad(): Promise<void> {
    setState({ loadStatus: 'loading' });
    try {
      await loadRecords();
      setState({ loadStatus: 'ready' });
    } catch (error) {
      loadPromise = null;
      setState({ loadStatus: 'failed' });
      throw error;
    }
  }

  return {
    loadStatus: 'loading',
    ensureLoaded: () => (loadPromise ??= runLoad()),
  };
}

/** Returns a store's state once its records are loaded, for code outside components. */
export async function getLoadedState<State extends LoadingSlice>(
  stores: Stores,
  factory: StoreFactory<State>,
): Promise<State> {
  const store = stores.getStore(factory);
  await store.getState().ensureLoaded();
  return store.getState();
}
