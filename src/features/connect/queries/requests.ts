import {
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { ApiSchema, OperationOptions } from '../../../api/apiTypes';
import { useStores } from '../../../storage/StoresContext';
import {
  callAsMember,
  useCommunityMutation,
  usePagedResource,
  useResource,
  type PagedResource,
  type Resource,
} from '../../members';
import type { ConnectRequest } from '../schemas';
import { REQUESTS_KEY } from './queryKeys';

type RequestFilter = Pick<
  NonNullable<OperationOptions<'listRequests'>['query']>,
  'status' | 'memberId'
>;
type StatusChange = ApiSchema<'ConnectRequestUpdate'>['status'];

function getDetailKey(requestId: string): QueryKey {
  return [...REQUESTS_KEY, 'detail', requestId];
}

/** Latest activity first. Without `filter`, the first page is kept for offline use. */
export function useRequests(
  filter?: RequestFilter,
): PagedResource<ConnectRequest> {
  const stores = useStores();
  return usePagedResource({
    queryKey: [...REQUESTS_KEY, 'list', { ...filter }],
    fetchPage: (cursor, signal) =>
      callAsMember(stores, 'listRequests', {
        query: { ...filter, cursor },
        signal,
      }),
    offlineSchemaName: filter ? undefined : 'ConnectRequestPage',
    offlinePageCount: 1,
  });
}

export function useRequest(requestId: string): Resource<ConnectRequest> {
  const stores = useStores();
  return useResource({
    queryKey: getDetailKey(requestId),
    fetchValue: signal =>
      callAsMember(stores, 'getRequest', {
        pathParameters: { requestId },
        signal,
      }),
    offlineSchemaName: 'ConnectRequestResponse',
  });
}

export function useUnreadCounts(): ApiSchema<'UnreadCountsResponse'> {
  const stores = useStores();
  const { value } = useResource({
    queryKey: [...REQUESTS_KEY, 'unreadCounts'],
    fetchValue: signal => callAsMember(stores, 'getUnreadCounts', { signal }),
    offlineSchemaName: 'UnreadCountsResponse',
  });
  return value ?? { messageCount: 0, pendingRequestCount: 0 };
}

export function useCreateRequest(
  instructorId: string,
): (message: string) => Promise<ConnectRequest> {
  return useCommunityMutation(REQUESTS_KEY, (stores, message: string) =>
    callAsMember(stores, 'createRequest', { body: { instructorId, message } }),
  );
}

export function useSetRequestStatus(
  requestId: string,
): (status: StatusChange) => Promise<ConnectRequest> {
  const queryClient = useQueryClient();
  return useCommunityMutation(
    REQUESTS_KEY,
    async (stores, status: StatusChange) => {
      const request = await callAsMember(stores, 'updateRequest', {
        pathParameters: { requestId },
        body: { status },
      });
      seedRequestDetail(queryClient, request);
      return request;
    },
  );
}

/** Lets a thread show `request` without waiting for its own fetch. */
export function seedRequestDetail(
  queryClient: QueryClient,
  request: ConnectRequest,
): void {
  queryClient.setQueryData(getDetailKey(request.id), request);
}
