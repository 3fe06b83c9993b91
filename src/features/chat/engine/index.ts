export { createChatEngine } from './chatEngine';
export type { ChatEngine } from './chatEngine';
export type { ChatReply } from './pipeline';
export {
  conversationStateSchema,
  createConversationState,
  forgetLastReply,
  markChangeUndone,
} from './conversationState';
export type { ConversationState } from './conversationState';
export {
  cardSchema,
  changeSchema,
  getCardChange,
  listCardChanges,
} from './commands/cards';
export type { RecordChange, ReplyCard } from './commands/cards';
export type { ChatTools } from './commands/chatTools';
