import { useIsFocused } from '@react-navigation/native';
import { hashKey, useQuery, type QueryKey } from '@tanstack/react-query';
import { getApiSchema } from '../../../api/apiSchemas';
import type { ApiSchema, SchemaName } from '../../../api/apiTypes';
import type { Stores } from '../../../storage/stores';
import { useStores } from '../../../storage/StoresContext';
import { getOfflineCache } from './offlineCache';

/** Returns the offline copies of every resource under `queryKey`, whether or not it is in memory. */
export function useStoredValues<Name extends SchemaName>(
  queryKey: QueryKey,
  schemaName: Name,
): ApiSchema<Name>[] | undefined {
  const { loadPages } = getOfflineCache(useStores());
  return useQuery({
    queryKey: [...queryKey, 'storedValues'],
    async queryFn() {
      // A hash is the key as a JSON array, so without its bracket it starts each longer key's hash.
      const pages = await loadPages(hashKey(queryKey).slice(0, -1));
      const results = pages.map(page =>
        getApiSchema(schemaName).safeParse(page),
      );
      return results
        .filter(result => result.success)
        .map(result => result.data);
    },
    enabled: useIsFocused(),
    networkMode: 'always',
  }).data;
}

/** Stores the offline copy of a resource that no screen has loaded. */
export function storeValue(
  stores: Stores,
  queryKey: QueryKey,
  value: unknown,
): Promise<void> {
  return getOfflineCache(stores).savePages(hashKey(queryKey), [value]);
}
