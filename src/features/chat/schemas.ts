import { z } from 'zod';
import { defineCollection } from '../../storage/collection';
import { cardSchema, changeSchema, conversationStateSchema } from './engine';

export const MAX_MESSAGE_LENGTH = 2000;

const chatMessageSchema = z.object({
  id: z.uuid(),
  threadId: z.uuid(),
  /** Zero-based position in the thread. */
  sequence: z.int().nonnegative(),
  role: z.enum(['user', 'bot']),
  text: z.string().min(1),
  createdAt: z.iso.datetime(),
  source: z.enum(['local', 'ai']),
  suggestions: z.array(z.string()).optional(),
  cards: z.array(cardSchema).optional(),
  /** Present when `role` is `bot`. */
  answeredMessageId: z.uuid().optional(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const messageContentSchema = chatMessageSchema.omit({
  id: true,
  sequence: true,
  createdAt: true,
});
export type MessageContent = z.infer<typeof messageContentSchema>;

const replyDraftSchema = z.object({
  content: messageContentSchema,
  changesToUndo: z.array(changeSchema),
  conversationState: conversationStateSchema,
});
export type ReplyDraft = z.infer<typeof replyDraftSchema>;

const chatThreadSchema = z.object({
  id: z.uuid(),
  messageCount: z.int().nonnegative(),
  conversationState: conversationStateSchema,
  /** A reply that is not yet appended, whose changes may already be applied. */
  pendingReply: replyDraftSchema.optional(),
});
export type ChatThread = z.infer<typeof chatThreadSchema>;

export const threadCollection = defineCollection({
  databaseName: 'chat',
  name: 'thread',
  schema: chatThreadSchema,
  isDeviceOnly: true,
});

export const messageCollection = defineCollection({
  databaseName: 'chat',
  name: 'message',
  schema: chatMessageSchema,
  isDeviceOnly: true,
});
