export { createChatEngine } from './chatEngine';
export type { ChatEngine, ChatReply } from './chatEngine';
export {
  conversationStateSchema,
  createConversationState,
} from './conversationState';
export type { ConversationState } from './conversationState';
