import type { StoreApi } from 'zustand/vanilla';
import type { StoreFactory, Stores } from './stores';

/** Returns a function that gives each `parentId` one store factory, so that a parent's records load only when it opens. */
export function createStoreFamily<State>(
  createStore: (stores: Stores, parentId: string) => StoreApi<State>,
): (parentId: string) => StoreFactory<State> {
  const factories = new Map<string, StoreFactory<State>>();
  return parentId => {
    const factory =
      factories.get(parentId) ??
      ((stores: Stores) => createStore(stores, parentId));
    factories.set(parentId, factory);
    return factory;
  };
}
