import type { QueryClient } from '@tanstack/react-query';
import { isRefusal } from '../../api/apiErrors';
import type { Stores } from '../../storage/stores';
import { getImageMimeType } from '../../utils/pickImage';
import { callAsMember, createRefusal, refreshQueries } from '../members';
import { createPostOutbox } from './postOutbox';
import { TOPICS_KEY } from './queries/queryKeys';
import { addCachedReply } from './queries/replies';
import { addCachedTopic, storeTopic } from './queries/topics';
import type { ForumReply, QueuedPost, QueuedReply } from './schemas';

const UPLOAD_TIMEOUT_MS = 180_000;

/** Sends a queued post and adds the server's copy to the cached lists. */
export async function sendPost(
  stores: Stores,
  queryClient: QueryClient,
  post: QueuedPost,
): Promise<void> {
  if (post.kind === 'topic') {
    const { id, title, body } = post;
    const topic = await callAsMember(stores, 'createTopic', {
      body: { id, title, body },
    });
    addCachedTopic(queryClient, topic);
    await storeTopic(stores, topic);
  } else {
    addCachedReply(queryClient, await sendReply(stores, post));
  }
  void refreshQueries(queryClient, TOPICS_KEY);
}

async function sendReply(
  stores: Stores,
  reply: QueuedReply,
): Promise<ForumReply> {
  const { id, topicId, body } = reply;
  const attachmentKey =
    reply.attachmentKey ?? (await uploadImage(stores, reply));
  try {
    return await callAsMember(stores, 'createReply', {
      pathParameters: { topicId },
      body: { id, body, attachmentKey },
    });
  } catch (error) {
    // The server deletes an upload that no reply has used for a week.
    if (reply.attachmentKey && isRefusal(error, 'attachment_unavailable')) {
      return sendReply(stores, { ...reply, attachmentKey: null });
    }
    throw error;
  }
}

/** Returns the attachment key, or null for a reply without an image. */
async function uploadImage(
  stores: Stores,
  reply: QueuedReply,
): Promise<string | null> {
  const fileName = reply.imageFileName;
  if (fileName === null) {
    return null;
  }
  const path = stores.storedFiles.getPath(fileName);
  // Uploading a missing file fails like a network error, which would block the queue.
  if (!(await stores.services.files.hasPath(path))) {
    throw createRefusal(422, 'attachment_unavailable');
  }
  const { attachmentKey } = await callAsMember(stores, 'uploadAttachment', {
    file: { path, fileName, mimeType: getImageMimeType(fileName) },
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  const { updateRecord } = stores.getStore(createPostOutbox).getState();
  await updateRecord(reply.id, () => ({ ...reply, attachmentKey }));
  return attachmentKey;
}
