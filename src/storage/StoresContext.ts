import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../utils/createRequiredContext';
import type { LoadingSlice, LoadStatus } from './loadingSlice';
import type { StoreFactory, Stores } from './stores';

export const [StoresContext, useStores] =
  createRequiredContext<Stores>('StoresContext');

/** Provides a function that reopens the active dataset and restarts the app over it. */
export const [ReloadStoresContext, useReloadStores] = createRequiredContext<
  () => Promise<void>
>('ReloadStoresContext');

/** `selector` must return a stable reference: derive arrays and objects with `useMemo`. */
export function useAppStore<State, Selection>(
  factory: StoreFactory<State>,
  selector: (state: State) => Selection,
): Selection {
  return useStore(useStores().getStore(factory), selector);
}

export interface LoadState {
  status: LoadStatus;
  retry(): void;
}

/** Loads a store's records when the calling component mounts. */
export function useLoadState<State extends LoadingSlice>(
  factory: StoreFactory<State>,
): LoadState {
  const status = useAppStore(factory, state => state.loadStatus);
  const ensureLoaded = useAppStore(factory, state => state.ensureLoaded);
  const startLoad = useCallback(() => {
    // The failure reaches the screen through `status`.
    ensureLoaded().catch(() => undefined);
  }, [ensureLoaded]);
  useEffect(startLoad, [startLoad]);
  return { status, retry: startLoad };
}
