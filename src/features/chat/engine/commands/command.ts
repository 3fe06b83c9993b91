import type { TemplateValues } from '../text/templates';
import type { Turn } from '../turn';
import type { RecordChange, ReplyCard } from './cards';
import type { ChatTools } from './chatTools';
import type { ReplyId } from './commandContent';
import type { CommandState, Question, Slots } from './commandState';

export interface CommandTurn extends Turn {
  tools: ChatTools;
  /** False around a crisis, when Mynah must not guess at a command. */
  acceptsTentative: boolean;
}

export interface CommandResult {
  replyId: ReplyId;
  values?: TemplateValues;
  cards?: ReplyCard[];
  /** Defaults to the labels of the question's choices. */
  suggestions?: string[];
  changesToUndo?: RecordChange[];
  question?: Question;
  /** Added to the request's slots for an answer or "another one". */
  nextSlots?: Slots;
  /** Whether "another one" repeats the request. */
  isRepeatable?: boolean;
  /** The slot that "what about ...?" replaces. */
  subjectSlotName?: string;
  /** Whether the message may be ordinary talk. */
  isTentative?: boolean;
  stateChanges?: Partial<CommandState>;
}

/** `slots` hold the text as typed. Returns undefined when the message is not a request after all. */
export type Handler = (
  slots: Slots,
  turn: CommandTurn,
) => CommandResult | undefined | Promise<CommandResult | undefined>;

export interface Command {
  kind: 'command' | 'knowledge';
  /** Whether an enhanced reply may take the place of this command's. */
  isReplaceable?: boolean;
  /** By the name of their patterns in the command's file in content/commands. */
  handlers: Record<string, Handler>;
}
