import { z } from 'zod';
import {
  commandStateSchema,
  createCommandState,
} from './commands/commandState';

export const MAX_USED_REPLY_COUNT = 400;
export const MAX_FACT_COUNT = 30;

const replyKindSchema = z.enum([
  'intent',
  'crisis',
  'fallback',
  'command',
  'knowledge',
]);

const factSchema = z.object({
  type: z.string(),
  subject: z.string(),
  value: z.string(),
  /** When an event takes place, in milliseconds since the Unix epoch. */
  eventTime: z.number().nullable(),
  turnIndex: z.number(),
  usedReminderIds: z.array(z.string()),
});

/**
 * Content is referred to by ID and by the hash of a reply's text. A reference
 * that a later release no longer has is ignored.
 */
export const conversationStateSchema = z.object({
  version: z.literal(1),
  turnCount: z.number(),
  /** Oldest first. */
  usedReplyHashes: z.array(z.number()).max(MAX_USED_REPLY_COUNT),
  lastReply: z
    .object({ kind: replyKindSchema, replySetId: z.string(), hash: z.number() })
    .nullable(),
  /** The intent that "another one" refers to. */
  lastRepeatable: z
    .object({ intentId: z.string(), turnIndex: z.number() })
    .nullable(),
  lastMessageHash: z.number().nullable(),
  /** How many times in a row the last message was repeated. */
  repeatCount: z.number(),
  /** How many more turns are answered as part of a crisis. */
  aftercareTurnCount: z.number(),
  /** Oldest first. */
  facts: z.array(factSchema).max(MAX_FACT_COUNT),
  commands: commandStateSchema,
});

export type ReplyKind = z.infer<typeof replyKindSchema>;
export type Fact = z.infer<typeof factSchema>;
export type ConversationState = z.infer<typeof conversationStateSchema>;

export function createConversationState(): ConversationState {
  return {
    version: 1,
    turnCount: 0,
    usedReplyHashes: [],
    lastReply: null,
    lastRepeatable: null,
    lastMessageHash: null,
    repeatCount: 0,
    aftercareTurnCount: 0,
    facts: [],
    commands: createCommandState(),
  };
}

/** For a turn whose reply the user did not see, so that "yes" is not taken as an answer to it. */
export function forgetLastReply(state: ConversationState): ConversationState {
  return {
    ...state,
    lastReply: null,
    commands: { ...state.commands, lastCommand: null },
  };
}

export function markChangeUndone(
  state: ConversationState,
  changeId: string,
): ConversationState {
  const undoneChangeIds = [...state.commands.undoneChangeIds, changeId];
  return { ...state, commands: { ...state.commands, undoneChangeIds } };
}
