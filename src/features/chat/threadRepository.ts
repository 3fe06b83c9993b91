import { createWrite, type RecordWrite } from '../../storage/collection';
import type { RecordStorage } from '../../storage/RecordStorage';
import { messageCollection, threadCollection } from './schemas';
import type { ChatMessage, ChatThread } from './schemas';

const THREAD_KEY = 'current';

export function readThread(records: RecordStorage): Promise<ChatThread | null> {
  return records.getRecord(threadCollection, THREAD_KEY);
}

/** Returns up to `count` messages whose sequence is below `endSequence`, newest first. */
export function readMessages(
  records: RecordStorage,
  threadId: string,
  endSequence: number,
  count: number,
): Promise<ChatMessage[]> {
  const keys = Array.from(
    { length: Math.min(count, endSequence) },
    (_, offset) => getMessageKey(threadId, endSequence - 1 - offset),
  );
  return records.getRecords(messageCollection, keys);
}

/** Stores `thread` and its new `message` atomically. */
export function saveMessage(
  records: RecordStorage,
  thread: ChatThread,
  message: ChatMessage,
): Promise<void> {
  return records.saveGroup([
    createMessageWrite(message),
    createWrite(threadCollection, THREAD_KEY, thread),
  ]);
}

/** Makes `thread` the current one. It is written last, so an interruption keeps the previous thread. */
export function saveThread(
  records: RecordStorage,
  thread: ChatThread,
  messages: ChatMessage[],
): Promise<void> {
  return records.saveGroups([
    ...messages.map(message => [createMessageWrite(message)]),
    [createWrite(threadCollection, THREAD_KEY, thread)],
  ]);
}

export async function deleteMessagesOutsideThread(
  records: RecordStorage,
  threadId: string,
): Promise<void> {
  const keys = await records.listKeys(messageCollection);
  await records.deleteRecords(
    messageCollection,
    keys.filter(key => !key.startsWith(threadId)),
  );
}

function getMessageKey(threadId: string, sequence: number): string {
  return `${threadId}/${sequence}`;
}

function createMessageWrite(message: ChatMessage): RecordWrite {
  const key = getMessageKey(message.threadId, message.sequence);
  return createWrite(messageCollection, key, message);
}
