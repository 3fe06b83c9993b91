import type { Stores } from '../../storage/stores';
import { UserFacingError } from '../../utils/UserFacingError';
import { listCardChanges, type ChatTools } from './engine';
import type { ReplyDraft } from './schemas';
import { createThreadStore } from './threadStore';

/** Returns the owning feature's message if it refuses one of the changes. */
async function applyDraftChanges(
  { content, changesToUndo }: ReplyDraft,
  tools: ChatTools,
): Promise<string | undefined> {
  try {
    for (const change of changesToUndo) {
      await tools.undoChange(change);
    }
    for (const change of listCardChanges(content.cards)) {
      await tools.applyChange(change);
    }
    return undefined;
  } catch (error) {
    if (error instanceof UserFacingError) {
      return error.message;
    }
    throw error;
  }
}

/**
 * Makes the changes that a reply reports, then appends it. The two cannot share a
 * transaction, so the draft is stored first. After a failure or a restart the same
 * draft is delivered again, and its changes, being idempotent, take effect once.
 */
export async function deliverReply(
  stores: Stores,
  draft: ReplyDraft,
  tools: ChatTools,
): Promise<void> {
  const { thread, updateThread, appendMessage } = stores
    .getStore(createThreadStore)
    .getState();
  const { content, changesToUndo, conversationState } = draft;
  if (content.threadId !== thread.id) {
    return;
  }
  if (listCardChanges(content.cards).length + changesToUndo.length > 0) {
    await updateThread(thread.id, { pendingReply: draft });
  }
  const refusal = await applyDraftChanges(draft, tools);
  await (refusal
    ? appendMessage(
        { ...content, text: refusal, cards: [], suggestions: [] },
        { pendingReply: undefined },
      )
    : appendMessage(content, { conversationState, pendingReply: undefined }));
}
