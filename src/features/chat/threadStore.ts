import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  createLoadingSlice,
  type LoadingSlice,
} from '../../storage/loadingSlice';
import type { Stores } from '../../storage/stores';
import { createId } from '../../utils/createId';
import { createConversationState } from './engine';
import type { ChatMessage, ChatThread, MessageContent } from './schemas';
import * as repository from './threadRepository';

const PAGE_SIZE = 50;

type ThreadUpdate = Partial<
  Pick<ChatThread, 'conversationState' | 'pendingReply'>
>;

interface ThreadContent {
  thread: ChatThread;
  /** Newest first. */
  messages: ChatMessage[];
}

interface ThreadState extends LoadingSlice, ThreadContent {
  /** Does nothing when `content.threadId` is no longer the current thread. */
  appendMessage(
    content: MessageContent,
    update?: ThreadUpdate,
  ): Promise<ChatMessage | undefined>;
  /** Does nothing when `threadId` is no longer the current thread. */
  updateThread(threadId: string, update: ThreadUpdate): Promise<void>;
  loadOlderMessages(): Promise<void>;
  /** Deletes the current thread and returns all of it, for Undo. */
  startNewThread(): Promise<ThreadContent>;
  restoreThread(content: ThreadContent): Promise<void>;
}

export function createThreadStore({ records }: Stores): StoreApi<ThreadState> {
  const mutex = new Mutex();

  return createStore<ThreadState>((setState, getState) => {
    async function loadPage(): Promise<void> {
      const { thread, messages } = getState();
      const endSequence = messages.at(-1)?.sequence ?? thread.messageCount;
      const page = await repository.readMessages(
        records,
        thread.id,
        endSequence,
        PAGE_SIZE,
      );
      if (page.length > 0) {
        setState({ messages: [...messages, ...page] });
      }
    }

    async function replaceThread(content: ThreadContent): Promise<void> {
      await repository.saveThread(records, content.thread, content.messages);
      setState(content);
      await repository.deleteMessagesOutsideThread(records, content.thread.id);
    }

    return {
      ...createLoadingSlice(setState, async () => {
        const thread = await repository.readThread(records);
        if (thread?.messageCount === 0) {
          // Completes a deletion that was interrupted.
          await repository.deleteMessagesOutsideThread(records, thread.id);
        }
        if (thread) {
          setState({ thread });
          await loadPage();
        }
      }),
      thread: createThread(),
      messages: [],
      appendMessage: (content, update) =>
        mutex.runExclusive(async () => {
          const { thread, messages } = getState();
          if (content.threadId !== thread.id) {
            return undefined;
          }
          const message = createMessage(content, thread.messageCount);
          const nextThread = {
            ...thread,
            ...update,
            messageCount: thread.messageCount + 1,
          };
          await repository.saveMessage(records, nextThread, message);
          setState({ thread: nextThread, messages: [message, ...messages] });
          return message;
        }),
      updateThread: (threadId, update) =>
        mutex.runExclusive(async () => {
          const thread = { ...getState().thread, ...update };
          if (thread.id === threadId) {
            await repository.saveThread(records, thread, []);
            setState({ thread });
          }
        }),
      loadOlderMessages: () => mutex.runExclusive(loadPage),
      startNewThread: () =>
        mutex.runExclusive(async () => {
          const { thread } = getState();
          const messages = await repository.readMessages(
            records,
            thread.id,
            thread.messageCount,
            Infinity,
          );
          await replaceThread({ thread: createThread(), messages: [] });
          return { thread, messages };
        }),
      restoreThread: content =>
        mutex.runExclusive(() => replaceThread(content)),
    };
  });
}

function createThread(): ChatThread {
  return {
    id: createId(),
    messageCount: 0,
    conversationState: createConversationState(),
  };
}

function createMessage(content: MessageContent, sequence: number): ChatMessage {
  return {
    ...content,
    id: createId(),
    sequence,
    createdAt: new Date().toISOString(),
  };
}
