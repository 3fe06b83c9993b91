import { useStores } from '../../../storage/StoresContext';
import { callAsMember } from '../callAsMember';
import { COMMUNITY_KEY } from '../resources/queryKeys';
import { useCommunityMutation } from '../resources/useCommunityMutation';
import {
  usePagedResource,
  type PagedResource,
} from '../resources/usePagedResource';
import type { Member } from '../schemas';

export function useBlockedMembers(): PagedResource<Member> {
  const stores = useStores();
  return usePagedResource({
    queryKey: [COMMUNITY_KEY, 'blocks'],
    fetchPage: (cursor, signal) =>
      callAsMember(stores, 'listBlockedMembers', { query: { cursor }, signal }),
  });
}

/** A block changes the topics, replies, instructors and requests that the member sees. */
export function useBlockMutation(
  operationId: 'blockMember' | 'unblockMember',
): (memberId: string) => Promise<void> {
  return useCommunityMutation([COMMUNITY_KEY], (stores, memberId: string) =>
    callAsMember(stores, operationId, { pathParameters: { memberId } }),
  );
}
