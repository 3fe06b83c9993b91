export { ChatHostContext, type ChatHost } from './ChatHostContext';
export { EnhancedRepliesRow } from './components/EnhancedRepliesRow';
export type { ChatTools, RecordChange, ReplyCard } from './engine';
export { ChatScreen } from './screens/ChatScreen';
