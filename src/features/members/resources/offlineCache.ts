import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createWrite } from '../../../storage/collection';
import type { Stores } from '../../../storage/stores';
import { offlineIndexCollection, offlinePageCollection } from '../schemas';

export const MAX_STORED_PAGE_COUNT = 600;
const INDEX_KEY = 'current';

interface IndexEntry {
  queryHash: string;
  pageCount: number;
}

/** Stored response bodies by query hash. The least recently saved queries are evicted. */
interface OfflineCache {
  /** Returns the pages of each query whose hash starts with `hashPrefix`. */
  loadPages(hashPrefix: string): Promise<unknown[]>;
  /** An empty `pages` deletes the query's entry. */
  savePages(queryHash: string, pages: unknown[]): Promise<void>;
  clearPages(): Promise<void>;
}

function createOfflineCacheStore({ records }: Stores): StoreApi<OfflineCache> {
  const mutex = new Mutex();

  async function loadIndex(): Promise<IndexEntry[]> {
    return (await records.getRecord(offlineIndexCollection, INDEX_KEY)) ?? [];
  }

  async function writePages(
    queryHash: string,
    pages: unknown[],
  ): Promise<void> {
    const oldIndex = await loadIndex();
    const index = truncateIndex([
      { queryHash, pageCount: pages.length },
      ...oldIndex.filter(entry => entry.queryHash !== queryHash),
    ]);
    const keptKeys = new Set(index.flatMap(listPageKeys));
    // Deleting first means that an interruption leaves no page that the index omits.
    await records.deleteRecords(
      offlinePageCollection,
      oldIndex.flatMap(listPageKeys).filter(key => !keptKeys.has(key)),
    );
    await records.saveGroup([
      createWrite(offlineIndexCollection, INDEX_KEY, index),
      ...pages.map((page, pageIndex) =>
        createWrite(
          offlinePageCollection,
          getPageKey(queryHash, pageIndex),
          page,
        ),
      ),
    ]);
  }

  return createStore<OfflineCache>(() => ({
    loadPages: hashPrefix =>
      mutex.runExclusive(async () => {
        const entries = (await loadIndex()).filter(entry =>
          entry.queryHash.startsWith(hashPrefix),
        );
        return records.getRecords(
          offlinePageCollection,
          entries.flatMap(listPageKeys),
        );
      }),
    savePages: (queryHash, pages) =>
      mutex.runExclusive(() => writePages(queryHash, pages)),
    clearPages: () =>
      mutex.runExclusive(async () => {
        for (const collection of [
          offlinePageCollection,
          offlineIndexCollection,
        ]) {
          await records.deleteRecords(
            collection,
            await records.listKeys(collection),
          );
        }
      }),
  }));
}

export function getOfflineCache(stores: Stores): OfflineCache {
  return stores.getStore(createOfflineCacheStore).getState();
}

function truncateIndex(index: IndexEntry[]): IndexEntry[] {
  let totalPageCount = 0;
  return index.filter(({ pageCount }) => {
    totalPageCount += pageCount;
    return pageCount > 0 && totalPageCount <= MAX_STORED_PAGE_COUNT;
  });
}

function listPageKeys({ queryHash, pageCount }: IndexEntry): string[] {
  return Array.from({ length: pageCount }, (_, pageIndex) =>
    getPageKey(queryHash, pageIndex),
  );
}

function getPageKey(queryHash: string, pageIndex: number): string {
  return `${queryHash}:${pageIndex}`;
}
