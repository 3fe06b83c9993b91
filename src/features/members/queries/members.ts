import type { ApiSchema } from '../../../api/apiTypes';
import { useStores } from '../../../storage/StoresContext';
import { callAsMember } from '../callAsMember';
import { updateProfile } from '../membership';
import { COMMUNITY_KEY } from '../resources/queryKeys';
import { useCommunityMutation } from '../resources/useCommunityMutation';
import { useResource, type Resource } from '../resources/useResource';

const MEMBERS_KEY = [COMMUNITY_KEY, 'members'];

export function useMemberDetail(
  memberId: string,
): Resource<ApiSchema<'MemberDetailResponse'>> {
  const stores = useStores();
  return useResource({
    queryKey: [...MEMBERS_KEY, memberId],
    fetchValue: signal =>
      callAsMember(stores, 'getMember', {
        pathParameters: { memberId },
        signal,
      }),
  });
}

export function useUpdateProfile(): (
  profile: ApiSchema<'MemberUpdate'>,
) => Promise<void> {
  return useCommunityMutation([COMMUNITY_KEY], updateProfile);
}

interface MemberReport {
  memberId: string;
  reason: string;
}

export function useReportMember(): (report: MemberReport) => Promise<void> {
  return useCommunityMutation(
    MEMBERS_KEY,
    (stores, { memberId, reason }: MemberReport) =>
      callAsMember(stores, 'reportMember', {
        pathParameters: { memberId },
        body: { reason },
      }),
  );
}
