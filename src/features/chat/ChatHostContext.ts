import { createRequiredContext } from '../../utils/createRequiredContext';
import type { ChatTools, ReplyCard } from './engine';

/** What the chat needs from the rest of the app. */
export interface ChatHost {
  tools: ChatTools;
  openCard(card: ReplyCard): void;
}

export const [ChatHostContext, useChatHost] =
  createRequiredContext<ChatHost>('ChatHostContext');
