import { z } from 'zod';

export const MAX_USED_REPLY_COUNT = 400;

export const conversationStateSchema = z.object({
  version: z.literal(1),
  /** Hashes of the texts of the replies given, oldest first. */
  usedReplyHashes: z.array(z.number()).max(MAX_USED_REPLY_COUNT),
});

export type ConversationState = z.infer<typeof conversationStateSchema>;

export function createConversationState(): ConversationState {
  return { version: 1, usedReplyHashes: [] };
}
