import type { ReplyCard } from './cards';
import type { Command, CommandResult, CommandTurn } from './command';
import type { Slots } from './commandState';
import { createConfirmation } from './questions';
import { followsChange, isRecent, listUndoableChanges } from './recentCommand';
import { formatList } from './text/formatting';

function listRecordNames(cards: ReplyCard[]): string[] {
  return cards.flatMap(card => {
    if (card.type === 'todo') {
      return card.todo.title;
    }
    return card.type === 'item' ? card.item.name : [];
  });
}

function undoLastChange(
  { confirmation }: Slots,
  turn: CommandTurn,
): CommandResult {
  const { lastChange, lastCommand } = turn.state.commands;
  const changesToUndo = listUndoableChanges(turn);
  if (!lastChange || changesToUndo.length === 0) {
    return { replyId: 'undo.nothing' };
  }
  if (
    confirmation ||
    (isRecent(lastChange, turn) &&
      lastChange.turnIndex === lastCommand?.turnIndex)
  ) {
    return { replyId: 'undo.done', changesToUndo };
  }
  return {
    replyId: 'undo.confirm',
    values: { title: formatList(listRecordNames(lastChange.cards)) },
    question: createConfirmation('confirmation'),
  };
}

/** "That was a mistake" means undo only straight after a change. */
function retractLastChange(
  slots: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  return followsChange(turn) ? undoLastChange(slots, turn) : undefined;
}

export const undo: Command = {
  kind: 'command',
  handlers: { undo: undoLastChange, retract: retractLastChange },
};
