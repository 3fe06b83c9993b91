import type { ApiClient } from '../../api/apiClient';
import { callApi } from '../../api/callApi';
import type { ChatMessage } from './schemas';

/** Leaves time to store and draw the local reply within 8 s of sending. */
const TIMEOUT_MS = 7600;
const MAX_HISTORY_LENGTH = 10;

/**
 * Returns, oldest first, the recent exchanges that the model itself answered.
 * A local reply could quote a remembered fact or a record, so none is included.
 */
function selectHistory(
  message: ChatMessage,
  threadMessages: ChatMessage[],
): ChatMessage[] {
  const recentMessages = threadMessages
    .filter(({ id }) => id !== message.id)
    .slice(0, MAX_HISTORY_LENGTH);
  return recentMessages
    .filter(({ source }) => source === 'ai')
    .reverse()
    .flatMap(reply => {
      const answeredMessage = recentMessages.find(
        ({ id }) => id === reply.answeredMessageId,
      );
      return answeredMessage ? [answeredMessage, reply] : [];
    });
}

/** Returns undefined on any failure, or when `TIMEOUT_MS` has passed since `message` was sent. `threadMessages` is newest first. */
export async function fetchEnhancedReply(
  api: ApiClient,
  message: ChatMessage,
  threadMessages: ChatMessage[],
): Promise<string | undefined> {
  const elapsedMs = Math.max(0, Date.now() - Date.parse(message.createdAt));
  if (elapsedMs >= TIMEOUT_MS) {
    return undefined;
  }
  const history = selectHistory(message, threadMessages).map(
    ({ role, text }) => ({ role, text }),
  );
  try {
    const { reply } = await callApi(api, 'createChatReply', {
      body: { message: message.text, history },
      timeoutMs: TIMEOUT_MS - elapsedMs,
    });
    return reply.trim() || undefined;
  } catch {
    return undefined;
  }
}
