import {
  useMutation,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { Stores } from '../../../storage/stores';
import { useStores } from '../../../storage/StoresContext';
import { refreshQueries } from './queryKeys';

/** Returns a function that sends a change and then refreshes the queries under `queryKey`. */
export function useCommunityMutation<Input, Result>(
  queryKey: QueryKey,
  sendChange: (stores: Stores, input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  const stores = useStores();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendChange(stores, input),
    // A request that failed may still have reached the server.
    onSettled: () => void refreshQueries(queryClient, queryKey),
  }).mutateAsync;
}
