import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { SchemaName } from '../../../api/apiTypes';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { useOfflineCopy } from './useOfflineCopy';
import { useQueryResource, type Resource } from './useResource';

const DEFAULT_OFFLINE_PAGE_COUNT = 100;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedData<Item> = InfiniteData<Page<Item>, string | null>;

export interface PagedResource<Item> extends Resource<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  loadNextPage(): void;
}

interface PagedResourceOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | null, signal: AbortSignal): Promise<Page<Item>>;
  /** The API schema of a page. Keeps the first `offlinePageCount` pages on the phone for offline use. */
  offlineSchemaName?: SchemaName;
  offlinePageCount?: number;
  refetchIntervalMs?: number;
  /** How long a list of several pages is reused when the user returns to it, since a refresh downloads every page. */
  multiPageStaleTimeMs?: number;
}

/** The paged form of `useResource`. */
export function usePagedResource<Item extends { id: string }>({
  queryKey,
  fetchPage,
  offlineSchemaName,
  offlinePageCount = DEFAULT_OFFLINE_PAGE_COUNT,
  refetchIntervalMs,
  multiPageStaleTimeMs = 0,
}: PagedResourceOptions<Item>): PagedResource<Item> {
  const isRestored = useOfflineCopy<PagedData<Item>>(
    queryKey,
    offlineSchemaName && {
      schemaName: offlineSchemaName,
      splitIntoPages: ({ pages }) => pages.slice(0, offlinePageCount),
      joinPages: pages => createPagedData(pages as Page<Item>[]),
    },
  );
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: listItems<Item>,
    enabled: useIsFocused() && isRestored,
    refetchInterval: refetchIntervalMs,
    staleTime: ({ state }) =>
      (state.data?.pages.length ?? 0) > 1 ? multiPageStaleTimeMs : 0,
  });
  return {
    ...useQueryResource(query),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    loadNextPage: useNextPageLoader(query),
  };
}

/** A list reports its end only once, so a call made during a refresh waits for that refresh. */
function useNextPageLoader({
  fetchNextPage,
  fetchStatus,
  hasNextPage,
  isFetchingNextPage,
}: UseInfiniteQueryResult): () => void {
  const [isRequested, setIsRequested] = useState(false);
  const canFetch = useIsOnline() && fetchStatus === 'idle';
  useEffect(() => {
    if (isRequested && canFetch) {
      setIsRequested(false);
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [isRequested, canFetch, fetchNextPage]);
  return () => setIsRequested(hasNextPage && !isFetchingNextPage);
}

/** Applies `update` to the items of each cached page of the lists under `queryKey`. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (items: Item[], pageIndex: number, pageCount: number) => Item[],
): void {
  queryClient.setQueriesData<PagedData<Item>>(
    { queryKey },
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({
          ...page,
          items: update(page.items, pageIndex, data.pages.length),
        })),
      },
  );
}

function createPagedData<Item>(pages: Page<Item>[]): PagedData<Item> {
  const cursors = pages.slice(0, -1).map(page => page.nextCursor);
  return { pages, pageParams: [null, ...cursors] };
}

/** An item that the phone added to a page can recur in the server's pages. */
function listItems<Item extends { id: string }>({
  pages,
}: PagedData<Item>): Item[] {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}
