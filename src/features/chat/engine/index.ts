export { createChatEngine } from './chatEngine';
export type { ChatEngine } from './chatEngine';
export type { ChatReply } from './pipeline';
export {
  conversationStateSchema,
  createConversationState,
} from './conversationState';
export type { ConversationState } from './conversationState';
