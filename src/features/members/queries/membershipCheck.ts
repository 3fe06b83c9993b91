import { useQuery } from '@tanstack/react-query';
import { useStores } from '../../../storage/StoresContext';
import { refreshMembership } from '../membership';
import { useQueryResource, type Resource } from '../resources/useResource';

const CHECK_STALE_TIME_MS = 5 * 60_000;

/** Refreshes the stored membership. `value` is true once that has succeeded. */
export function useMembershipCheck(): Resource<boolean> {
  const stores = useStores();
  return useQueryResource(
    useQuery({
      queryKey: ['membershipCheck'],
      queryFn: () => refreshMembership(stores).then(() => true),
      staleTime: CHECK_STALE_TIME_MS,
    }),
  );
}
