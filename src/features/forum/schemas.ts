import { z } from 'zod';
import type { ApiSchema } from '../../api/apiTypes';
import { defineCollection } from '../../storage/collection';
import { storedFileNameSchema } from '../../storage/storedFiles';
import { outboxItemSchema } from '../members';

export const MAX_REPLY_LENGTH = 2000;

export const topicFormSchema = z.object({
  title: z.string().trim().min(5).max(120),
  body: z.string().trim().max(10_000),
});

const queuedPostSchema = z.discriminatedUnion('kind', [
  outboxItemSchema.extend({
    kind: z.literal('topic'),
    title: z.string(),
    body: z.string(),
  }),
  outboxItemSchema.extend({
    kind: z.literal('reply'),
    topicId: z.uuid(),
    topicTitle: z.string(),
    body: z.string(),
    imageFileName: storedFileNameSchema.nullable(),
    /** Set once the image is uploaded, so that a retry does not upload it again. */
    attachmentKey: z.uuid().nullable(),
  }),
]);
export type QueuedPost = z.infer<typeof queuedPostSchema>;
export type QueuedReply = Extract<QueuedPost, { kind: 'reply' }>;

export type ForumTopic = ApiSchema<'TopicResponse'>;
export type ForumReply = ApiSchema<'ReplyResponse'>;

export const queuedPostCollection = defineCollection({
  databaseName: 'forum',
  name: 'queuedPost',
  schema: queuedPostSchema,
  isDeviceOnly: true,
  listFileNames: post =>
    post.kind === 'reply' && post.imageFileName ? [post.imageFileName] : [],
});
