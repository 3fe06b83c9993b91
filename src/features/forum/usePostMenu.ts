import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/OptionRow';
import { useConfirm } from '../../components/useConfirm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useMember, useMenu, type MenuControls } from '../members';
import { getPostText } from './postText';
import { useDeletePost, useReportPost } from './queries/posts';
import { useSetTopicStatus } from './queries/topics';
import type { ForumReply, ForumTopic } from './schemas';

/** Returns a post's menu: its author can lock and delete it, and others can report it. */
export function usePostMenu(post: ForumTopic | ForumReply): MenuControls {
  const { t } = useTranslation(['forum', 'common']);
  const isOwn = useMember().id === post.authorId;
  const copyText = useCopyText();
  const reportPost = useReportPost(post.id);
  const authorOptions = [...useLockOptions(post), useDeleteOption(post)];
  const kind = isTopic(post) ? 'topic' : 'reply';
  const copyOption: Option = {
    icon: 'copy-outline',
    label: t('common:copy'),
    onPress: () => copyText(getPostText(post)),
  };
  return useMenu({
    title: t(`${kind}.name`),
    options: isOwn ? [copyOption, ...authorOptions] : [copyOption],
    report: isOwn
      ? undefined
      : { label: t(`${kind}.report`), onReport: reportPost },
  });
}

/** Returns no option for a reply, or for a topic that only a moderator can reopen. */
function useLockOptions(post: ForumTopic | ForumReply): Option[] {
  const { t } = useTranslation('forum');
  const statusAction = useAsyncAction(useSetTopicStatus(post.id));
  if (!isTopic(post) || post.lockedBy === 'operator') {
    return [];
  }
  return post.status === 'locked'
    ? [
        {
          icon: 'lock-open-outline',
          label: t('topic.reopen'),
          onPress: () => statusAction.run('open'),
        },
      ]
    : [
        {
          icon: 'lock-closed-outline',
          label: t('topic.lock'),
          onPress: () => statusAction.run('locked'),
        },
      ];
}

function useDeleteOption(post: ForumTopic | ForumReply): Option {
  const { t } = useTranslation(['forum', 'common']);
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const deletePost = useDeletePost();
  const kind = isTopic(post) ? 'topic' : 'reply';
  const deleteAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`${kind}.deleteTitle`),
      message: t(`${kind}.deleteWarning`),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await deletePost(post.id);
    if (isTopic(post) && navigation.isFocused()) {
      navigation.goBack();
    }
  });
  return {
    icon: 'trash-outline',
    label: t(`${kind}.delete`),
    isDestructive: true,
    onPress: deleteAction.run,
  };
}

function isTopic(post: ForumTopic | ForumReply): post is ForumTopic {
  return 'title' in post;
}
