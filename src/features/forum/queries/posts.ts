import { callAsMember, useCommunityMutation } from '../../members';
import { FORUM_KEY } from './queryKeys';

export function useDeletePost(): (postId: string) => Promise<void> {
  return useCommunityMutation(FORUM_KEY, (stores, postId: string) =>
    callAsMember(stores, 'deletePost', { pathParameters: { postId } }),
  );
}

export function useReportPost(
  postId: string,
): (reason: string) => Promise<void> {
  return useCommunityMutation(FORUM_KEY, (stores, reason: string) =>
    callAsMember(stores, 'reportPost', {
      pathParameters: { postId },
      body: { reason },
    }),
  );
}
