import { i18n } from '../../i18n/i18n';
import type { ForumTopic } from './schemas';

export function getTopicTitle({ isDeleted, title }: ForumTopic): string {
  return isDeleted ? i18n.t('forum:topic.deletedTitle') : title;
}

/** Returns all that the author wrote, for the clipboard. */
export function getPostText({
  title,
  body,
}: {
  title?: string;
  body: string;
}): string {
  return [title, body].filter(Boolean).join('\n\n');
}
