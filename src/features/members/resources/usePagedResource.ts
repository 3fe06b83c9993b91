import { useIsFocused } from '@react-navigation/native';
import {
  onlineManager,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { SchemaName } from '../../../api/apiTypes';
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
}

/** The paged form of `useResource`. */
export function usePagedResource<Item extends { id: string }>({
  queryKey,
  fetchPage,
  offlineSchemaName,
  offlinePageCount = DEFAULT_OFFLINE_PAGE_COUNT,
  refetchIntervalMs,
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
  });
  const resource = useQueryResource(query);
  return {
    ...resource,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    loadNextPage() {
      if (
        query.hasNextPage &&
        query.fetchStatus === 'idle' &&
        onlineManager.isOnline()
      ) {
        void query.fetchNextPage();
      }
    },
  };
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
