import { loadChatContent } from './chatContent';
import type { ConversationState } from './conversationState';
import { parseMessage } from './message';
import { runTurn, type TurnResult } from './pipeline';

export interface ChatEngine {
  createReply(text: string, state: ConversationState): Promise<TurnResult>;
}

export interface ChatEngineOptions {
  getNow: () => Date;
  /** Returns a number from 0 up to, but not including, 1. */
  getRandom: () => number;
}

export function createChatEngine({
  getNow,
  getRandom,
}: ChatEngineOptions): ChatEngine {
  const content = loadChatContent(
    require('../../../generated/chat/content.json'),
  );
  return {
    async createReply(text, state) {
      const message = parseMessage(text, content);
      return runTurn({ message, state, content, now: getNow(), getRandom });
    },
  };
}
