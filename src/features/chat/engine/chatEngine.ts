import { loadChatContent } from './chatContent';
import type { ChatTools } from './commands/chatTools';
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
  /** Without tools, the engine converses but runs no command. */
  tools?: ChatTools;
}

export function createChatEngine({
  getNow,
  getRandom,
  tools,
}: ChatEngineOptions): ChatEngine {
  const content = loadChatContent(
    require('../../../generated/chat/content.json'),
  );
  return {
    async createReply(text, state) {
      const message = parseMessage(text, content);
      return runTurn({
        message,
        state,
        content,
        tools,
        now: getNow(),
        getRandom,
      });
    },
  };
}
