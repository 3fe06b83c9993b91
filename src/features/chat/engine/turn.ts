import type { ChatContent } from './chatContent';
import type { RecordChange, ReplyCard } from './commands/cards';
import type { ChatTools } from './commands/chatTools';
import type { Reply } from './contentTypes';
import type { ConversationState, ReplyKind } from './conversationState';
import type { Message } from './message';

/** Everything that a step needs to answer one message. */
export interface Turn {
  message: Message;
  state: ConversationState;
  content: ChatContent;
  tools?: ChatTools;
  now: Date;
  getRandom: () => number;
}

export interface ResponsePart {
  replySetId: string;
  reply: Reply;
  /** The reply's text with its placeholders filled. */
  text: string;
}

export interface TurnResponse {
  kind: ReplyKind;
  /** The reply set that answers the point of the message. */
  replySetId: string;
  /** Joined into one reply. Only the last part keeps its question. */
  parts: ResponsePart[];
  cards?: ReplyCard[];
  changesToUndo?: RecordChange[];
  isLocalOnly?: boolean;
  stateChanges?: Partial<ConversationState>;
}

/** Returns undefined to pass the message to the next step. */
export type Step = (
  turn: Turn,
) => TurnResponse | undefined | Promise<TurnResponse | undefined>;
