import { z } from 'zod';
import { defineCollection } from '../../storage/collection';
import { conversationStateSchema } from './engine';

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
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const chatThreadSchema = z.object({
  id: z.uuid(),
  messageCount: z.int().nonnegative(),
  conversationState: conversationStateSchema,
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
