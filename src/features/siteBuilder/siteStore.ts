import { createStore, type StoreApi } from 'zustand/vanilla';
import { createFileOwningListSlice } from '../../storage/fileOwningListSlice';
import type { RecordListSlice } from '../../storage/recordListSlice';
import type { Stores } from '../../storage/stores';
import { siteCollection, type SiteProject } from './schemas';

export function createSiteStore(
  stores: Stores,
): StoreApi<RecordListSlice<SiteProject>> {
  return createStore((setState, getState) =>
    createFileOwningListSlice(stores, siteCollection, setState, getState),
  );
}

/** Returns `sites` with the most recently changed first. */
export function sortSites(sites: SiteProject[]): SiteProject[] {
  return [...sites].sort(
    (first, second) =>
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}
