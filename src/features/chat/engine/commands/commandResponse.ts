import { prependPart, selectReply } from '../replySelection';
import type { Turn, TurnResponse } from '../turn';
import { listCardChanges } from './cards';
import type { CommandResult } from './command';
import { getCommandContent } from './commandContent';
import { COMMANDS } from './commandList';
import type { CommandRequest, CommandState } from './commandState';
import { listSuggestedAnswers } from './questions';

function recordCommand(
  result: CommandResult,
  request: CommandRequest,
  { state }: Turn,
): CommandState {
  const {
    cards = [],
    changesToUndo = [],
    question,
    suggestions,
    isRepeatable,
    subjectSlotName,
  } = result;
  const { commands, turnCount: turnIndex } = state;
  return {
    ...commands,
    lastCommand: {
      turnIndex,
      request: { ...request, slots: { ...request.slots, ...result.nextSlots } },
      question,
      wasQuestionRepeated:
        question && question === commands.lastCommand?.question,
      suggestions,
      isRepeatable,
      subjectSlotName,
      cards,
    },
    lastChange:
      listCardChanges(cards).length > 0
        ? { turnIndex, cards }
        : commands.lastChange,
    undoneChangeIds: [
      ...commands.undoneChangeIds,
      ...changesToUndo.map(({ id }) => id),
    ],
    ...result.stateChanges,
  };
}

export function createCommandResponse(
  result: CommandResult,
  request: CommandRequest,
  turn: Turn,
): TurnResponse | undefined {
  const { replyId, values, question, cards, changesToUndo } = result;
  const suggestions =
    result.suggestions ?? (question && listSuggestedAnswers(question));
  const replies = getCommandContent().replies[replyId].map(text => ({
    text,
    suggestions,
  }));
  const part = selectReply(turn, replyId, { replies, values });
  const command = COMMANDS[request.commandName];
  if (!part || !command) {
    return undefined;
  }
  const greeting = turn.message.asideIds.includes('asides.greeting')
    ? selectReply(turn, 'asides.greeting')
    : undefined;
  return prependPart(greeting, {
    kind: command.kind,
    replySetId: replyId,
    parts: [part],
    cards,
    changesToUndo,
    isLocalOnly: !command.isReplaceable,
    stateChanges: {
      commands: recordCommand(result, request, turn),
      lastRepeatable: null,
    },
  });
}
