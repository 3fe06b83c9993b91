import type { Turn } from '../turn';
import { listCardChanges, type RecordChange, type ReplyCard } from './cards';
import type { LastCommand } from './commandState';

/** Allows for thanks or a comment between a command and "another one" or "undo that". */
const MAX_AGE_IN_TURNS = 2;

export function isRecent(
  { turnIndex }: { turnIndex: number },
  { state }: Turn,
): boolean {
  return state.turnCount - turnIndex <= MAX_AGE_IN_TURNS;
}

/** Returns the last command, unless the talk has moved on to something else, such as a joke. */
export function findRecentCommand(turn: Turn): LastCommand | undefined {
  const { commands, lastRepeatable } = turn.state;
  return commands.lastCommand &&
    isRecent(commands.lastCommand, turn) &&
    !lastRepeatable
    ? commands.lastCommand
    : undefined;
}

/** Returns the cards that "it" or "the second one" can refer to. */
export function listRecentCards(turn: Turn): ReplyCard[] {
  return findRecentCommand(turn)?.cards ?? [];
}

export function followsChange({ state }: Turn): boolean {
  return state.commands.lastChange?.turnIndex === state.turnCount - 1;
}

export function listUndoableChanges({ state }: Turn): RecordChange[] {
  const { lastChange, undoneChangeIds } = state.commands;
  return listCardChanges(lastChange?.cards).filter(
    ({ id }) => !undoneChangeIds.includes(id),
  );
}
