import type { RecordChange, ReplyCard } from './commands/cards';
import { respondToCrisisOrCommand } from './commands/crisisScreening';
import {
  MAX_USED_REPLY_COUNT,
  type ConversationState,
  type ReplyKind,
} from './conversationState';
import { updateFacts } from './memory/facts';
import { addRemarks } from './remarks';
import { respondToMistimedGreeting } from './steps/clock';
import { respondWithAftercare } from './steps/crisis';
import { createFallback } from './steps/fallback';
import { respondToFollowUp, respondToRequestForMore } from './steps/followUp';
import { respondToIntent } from './steps/intent';
import { respondToMemory } from './steps/memory';
import { respondToSymbols } from './steps/symbols';
import { hashText } from './text/hashText';
import { removeQuestion } from './text/templates';
import type { Step, Turn, TurnResponse } from './turn';

/** The first step that responds wins. If none does, a fallback is given. */
const STEPS: Step[] = [
  respondToCrisisOrCommand,
  respondWithAftercare,
  respondToSymbols,
  respondToMemory,
  respondToMistimedGreeting,
  respondToRequestForMore,
  respondToFollowUp,
  respondToIntent,
];

export interface ChatReply {
  text: string;
  kind: ReplyKind;
  /** Null unless `kind` is `intent`. */
  intentId: string | null;
  suggestions: string[];
  /** The caller applies each card's change, and undoes `changesToUndo`, before it shows the reply. */
  cards: ReplyCard[];
  changesToUndo: RecordChange[];
  /** Whether the message must stay on the phone even when enhanced replies are on. */
  isLocalOnly: boolean;
}

export interface TurnResult {
  reply: ChatReply;
  state: ConversationState;
}

function recordMessage(turn: Turn): ConversationState {
  const { message, state } = turn;
  const messageHash = hashText(message.words.join(' ') || message.typedText);
  return {
    ...state,
    facts: updateFacts(turn),
    lastMessageHash: messageHash,
    repeatCount:
      messageHash === state.lastMessageHash ? state.repeatCount + 1 : 0,
  };
}

async function findResponse(turn: Turn): Promise<TurnResponse> {
  for (const step of STEPS) {
    const response = await step(turn);
    if (response) {
      return response;
    }
  }
  return createFallback(turn);
}

function recordResponse(
  { kind, replySetId, parts, stateChanges }: TurnResponse,
  { state, content }: Turn,
): ConversationState {
  const replies = parts.map(part => ({
    kind,
    replySetId: part.replySetId,
    hash: hashText(part.reply.text),
  }));
  const hashes = replies.map(({ hash }) => hash);
  const olderHashes = state.usedReplyHashes.filter(
    hash => !hashes.includes(hash),
  );
  return {
    ...state,
    turnCount: state.turnCount + 1,
    usedReplyHashes: [...olderHashes, ...hashes].slice(-MAX_USED_REPLY_COUNT),
    lastReply: replies.pop() ?? null,
    lastRepeatable: content.replySets.get(replySetId)?.repeatable
      ? { intentId: replySetId, turnIndex: state.turnCount }
      : state.lastRepeatable,
    aftercareTurnCount: Math.max(0, state.aftercareTurnCount - 1),
    ...stateChanges,
  };
}

function formatReply(response: TurnResponse, { state }: Turn): ChatReply {
  const { kind, replySetId, parts, cards = [], changesToUndo = [] } = response;
  const lastPart = parts[parts.length - 1];
  return {
    text: parts
      .map(part => (part === lastPart ? part.text : removeQuestion(part.text)))
      .filter(Boolean)
      .join(' '),
    kind,
    intentId: kind === 'intent' ? replySetId : null,
    suggestions: lastPart?.reply.suggestions ?? [],
    cards,
    changesToUndo,
    isLocalOnly:
      response.isLocalOnly || kind === 'crisis' || state.aftercareTurnCount > 0,
  };
}

export async function runTurn(incomingTurn: Turn): Promise<TurnResult> {
  const turn = { ...incomingTurn, state: recordMessage(incomingTurn) };
  const mainResponse = await findResponse(turn);
  // A remark on repetition would replace the reply to a second, equal sale.
  const isCommand = ['command', 'knowledge'].includes(mainResponse.kind);
  const response = isCommand ? mainResponse : addRemarks(mainResponse, turn);
  return {
    reply: formatReply(response, turn),
    state: recordResponse(response, turn),
  };
}
