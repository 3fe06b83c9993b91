import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { isRefusal } from '../../../api/apiErrors';
import { getApiSchema } from '../../../api/apiSchemas';
import type { SchemaName } from '../../../api/apiTypes';
import { useStores } from '../../../storage/StoresContext';
import { getOfflineCache } from './offlineCache';

interface OfflineCopyFormat<Data> {
  /** The API schema of each stored page. */
  schemaName: SchemaName;
  splitIntoPages(data: Data): unknown[];
  joinPages(pages: unknown[]): Data;
}

/**
 * Restores a query's data from storage, and stores each later change. Does nothing without `format`.
 * Returns whether restoring has finished, which the query must await to refresh the restored pages.
 */
export function useOfflineCopy<Data>(
  queryKey: QueryKey,
  format: OfflineCopyFormat<Data> | undefined,
): boolean {
  const queryClient = useQueryClient();
  const { loadPages, savePages } = getOfflineCache(useStores());
  const [restoredHash, setRestoredHash] = useState<string>();
  const queryHash = hashKey(queryKey);

  const restoreCopy = useEffectEvent(async () => {
    if (format && queryClient.getQueryData(queryKey) === undefined) {
      const pages = getApiSchema(format.schemaName)
        .array()
        .parse(await loadPages(queryHash));
      if (pages.length > 0) {
        queryClient.setQueryData<Data>(
          queryKey,
          data => data ?? format.joinPages(pages),
          { updatedAt: 0 },
        );
      }
    }
  });

  const saveCopy = useEffectEvent(async () => {
    const state = queryClient.getQueryState<Data>(queryKey);
    if (!format || state?.data === undefined) {
      return;
    }
    if (isRefusal(state.error, 'not_found')) {
      await savePages(queryHash, []);
    } else if (state.status === 'success' && state.dataUpdatedAt > 0) {
      await savePages(queryHash, format.splitIntoPages(state.data));
    }
  });

  // The server holds the original, so a copy that cannot be read or written is only a cache miss.
  useEffect(() => {
    let isCurrent = true;
    void restoreCopy()
      .catch(() => undefined)
      .then(() => isCurrent && setRestoredHash(queryHash));
    const unsubscribe = queryClient.getQueryCache().subscribe(event => {
      const isSettled =
        event.type === 'updated' &&
        ['success', 'error'].includes(event.action.type);
      if (isSettled && event.query.queryHash === queryHash) {
        saveCopy().catch(() => undefined);
      }
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [queryClient, queryHash]);

  return format === undefined || restoredHash === queryHash;
}
