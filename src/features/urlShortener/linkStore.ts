import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createHistorySlice,
  type HistorySlice,
} from '../../storage/historySlice';
import type { Stores } from '../../storage/stores';
import { shortLinkCollection, type LinkUrls } from './schemas';

type LinkState = HistorySlice<LinkUrls>;

export function createLinkStore({ records }: Stores): StoreApi<LinkState> {
  return createStore<LinkState>((setState, getState) =>
    createHistorySlice<LinkUrls>(
      records,
      shortLinkCollection,
      setState,
      getState,
    ),
  );
}
