import { createSettingsStore } from '../../settings/settingsStore';
import type { Stores } from '../../storage/stores';
import { forgetLastReply, type ChatEngine } from './engine';
import { fetchEnhancedReply } from './enhancedReplies';
import type { ChatMessage, ReplyDraft } from './schemas';
import { createThreadStore } from './threadStore';

function areEnhancedRepliesEnabled(stores: Stores): boolean {
  return stores.getStore(createSettingsStore).getState().settings
    .areEnhancedRepliesEnabled;
}

/** The engine always reads `message` first, so that a crisis or a command is never uploaded. */
export async function draftReply(
  stores: Stores,
  engine: ChatEngine,
  message: ChatMessage,
  isUploadAllowed: boolean,
): Promise<{ draft: ReplyDraft; wasModelAsked: boolean }> {
  const { thread, messages } = stores.getStore(createThreadStore).getState();
  const { reply, state } = await engine.createReply(
    message.text,
    thread.conversationState,
  );
  const { text, suggestions, cards, changesToUndo, isLocalOnly } = reply;
  const wasModelAsked =
    isUploadAllowed &&
    !isLocalOnly &&
    message.threadId === thread.id &&
    areEnhancedRepliesEnabled(stores);
  const enhancedText = wasModelAsked
    ? await fetchEnhancedReply(stores.services.api, message, messages)
    : undefined;
  const content = {
    threadId: message.threadId,
    role: 'bot',
    answeredMessageId: message.id,
    cards,
  } as const;
  const draft: ReplyDraft = enhancedText
    ? {
        content: { ...content, source: 'ai', text: enhancedText },
        changesToUndo,
        conversationState: forgetLastReply(state),
      }
    : {
        content: { ...content, source: 'local', text, suggestions },
        changesToUndo,
        conversationState: state,
      };
  return { draft, wasModelAsked };
}
