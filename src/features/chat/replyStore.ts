import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../storage/stores';
import { waitMilliseconds } from '../../utils/waitMilliseconds';
import { createChatEngine, type ChatEngine } from './engine';
import { createThreadStore } from './threadStore';

/** Long enough to read as typing, and short enough that a reply shows within 1 s. */
const TYPING_DURATION_MS = 400;

interface ReplyState {
  pendingReplyCount: number;
  hasReplyFailed: boolean;
  /** Resolves once the user's message is stored. The reply follows. */
  sendMessage(text: string): Promise<void>;
  /** Answers the last message when a restart or a failed write left it without a reply. */
  answerLastMessage(): void;
}

export function createReplyStore(stores: Stores): StoreApi<ReplyState> {
  const threadStore = stores.getStore(createThreadStore);
  // Each reply needs the conversation state that the previous one produced.
  const mutex = new Mutex();
  let engine: ChatEngine | undefined;

  async function appendReply(threadId: string, text: string): Promise<void> {
    const typingDelay = waitMilliseconds(TYPING_DURATION_MS);
    const { thread, appendMessage } = threadStore.getState();
    engine ??= createChatEngine({
      getNow: () => new Date(),
      getRandom: Math.random,
    });
    const { reply, state } = await engine.createReply(
      text,
      thread.conversationState,
    );
    await typingDelay;
    await appendMessage(
      {
        threadId,
        role: 'bot',
        source: 'local',
        text: reply.text,
        suggestions: reply.suggestions,
      },
      state,
    );
  }

  return createStore<ReplyState>((setState, getState) => {
    async function queueReply(threadId: string, text: string): Promise<void> {
      setState({
        pendingReplyCount: getState().pendingReplyCount + 1,
        hasReplyFailed: false,
      });
      try {
        await mutex.runExclusive(() => appendReply(threadId, text));
      } catch {
        setState({ hasReplyFailed: true });
      } finally {
        setState({ pendingReplyCount: getState().pendingReplyCount - 1 });
      }
    }

    return {
      pendingReplyCount: 0,
      hasReplyFailed: false,
      async sendMessage(text) {
        const { thread, appendMessage } = threadStore.getState();
        await appendMessage({
          threadId: thread.id,
          role: 'user',
          source: 'local',
          text,
        });
        void queueReply(thread.id, text);
      },
      answerLastMessage() {
        const [lastMessage] = threadStore.getState().messages;
        if (
          lastMessage?.role === 'user' &&
          getState().pendingReplyCount === 0
        ) {
          void queueReply(lastMessage.threadId, lastMessage.text);
        }
      },
    };
  });
}
