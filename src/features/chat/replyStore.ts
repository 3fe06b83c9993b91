import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Stores } from '../../storage/stores';
import { waitMilliseconds } from '../../utils/waitMilliseconds';
import {
  createChatEngine,
  createConversationState,
  markChangeUndone,
} from './engine';
import type { ChatEngine, ChatTools, RecordChange } from './engine';
import { deliverReply } from './replyDelivery';
import { draftReply } from './replyDrafting';
import type { ChatMessage } from './schemas';
import { createThreadStore } from './threadStore';

/** Long enough to read as typing, and short enough that a reply shows within 1 s. */
const TYPING_DURATION_MS = 400;
/** Reaches the fallback, so that every step compiles its regular expressions. */
const WARM_UP_MESSAGE = 'Hello, the purple ledger wobbles';

interface ReplyState {
  pendingReplyCount: number;
  hasReplyFailed: boolean;
  /** Whether the last request for an enhanced reply brought none. */
  hasEnhancedReplyFailed: boolean;
  prepareEngine(tools: ChatTools): Promise<void>;
  /** Resolves once the user's message is stored. The reply follows. */
  sendMessage(
    text: string,
    tools: ChatTools,
    isUploadAllowed: boolean,
  ): Promise<void>;
  /** Answers, on the phone, a last message that a restart or a failed write left without a reply. */
  answerLastMessage(tools: ChatTools): void;
  undoChange(change: RecordChange, tools: ChatTools): Promise<void>;
}

export function createReplyStore(stores: Stores): StoreApi<ReplyState> {
  const threadStore = stores.getStore(createThreadStore);
  // Each reply needs the conversation state that the previous one produced.
  const mutex = new Mutex();
  let engine: ChatEngine | undefined;

  function getEngine(tools: ChatTools): ChatEngine {
    engine ??= createChatEngine({
      getNow: () => new Date(),
      getRandom: Math.random,
      tools,
    });
    return engine;
  }

  return createStore<ReplyState>((setState, getState) => {
    async function answerMessage(
      message: ChatMessage,
      tools: ChatTools,
      isUploadAllowed: boolean,
    ): Promise<void> {
      const { pendingReply } = threadStore.getState().thread;
      if (pendingReply) {
        await deliverReply(stores, pendingReply, tools);
      }
      if (pendingReply?.content.answeredMessageId === message.id) {
        return;
      }
      const typingDelay = waitMilliseconds(TYPING_DURATION_MS);
      const { draft, wasModelAsked } = await draftReply(
        stores,
        getEngine(tools),
        message,
        isUploadAllowed,
      );
      await typingDelay;
      if (wasModelAsked) {
        setState({ hasEnhancedReplyFailed: draft.content.source === 'local' });
      }
      await deliverReply(stores, draft, tools);
    }

    async function queueReply(
      message: ChatMessage,
      tools: ChatTools,
      isUploadAllowed = false,
    ): Promise<void> {
      setState({ pendingReplyCount: getState().pendingReplyCount + 1 });
      try {
        await mutex.runExclusive(() =>
          answerMessage(message, tools, isUploadAllowed),
        );
        setState({ hasReplyFailed: false });
      } catch {
        setState({ hasReplyFailed: true });
      } finally {
        setState({ pendingReplyCount: getState().pendingReplyCount - 1 });
      }
    }

    return {
      pendingReplyCount: 0,
      hasReplyFailed: false,
      hasEnhancedReplyFailed: false,
      async prepareEngine(tools) {
        if (!engine) {
          await getEngine(tools).createReply(
            WARM_UP_MESSAGE,
            createConversationState(),
          );
        }
      },
      async sendMessage(text, tools, isUploadAllowed) {
        const { thread, appendMessage } = threadStore.getState();
        const message = await appendMessage({
          threadId: thread.id,
          role: 'user',
          source: 'local',
          text,
        });
        if (message) {
          void queueReply(message, tools, isUploadAllowed);
        }
      },
      answerLastMessage(tools) {
        const message = findUnansweredMessage(threadStore.getState().messages);
        if (message && getState().pendingReplyCount === 0) {
          void queueReply(message, tools);
        }
      },
      undoChange: (change, tools) =>
        mutex.runExclusive(async () => {
          const { thread, updateThread } = threadStore.getState();
          await tools.undoChange(change);
          await updateThread(thread.id, {
            conversationState: markChangeUndone(
              thread.conversationState,
              change.id,
            ),
          });
        }),
    };
  });
}

function findUnansweredMessage(
  messages: ChatMessage[],
): ChatMessage | undefined {
  const lastUserMessage = messages.find(({ role }) => role === 'user');
  return messages[0]?.answeredMessageId === lastUserMessage?.id
    ? undefined
    : lastUserMessage;
}
