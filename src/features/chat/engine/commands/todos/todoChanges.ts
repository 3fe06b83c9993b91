import { getCalendarDate } from '../../../../../utils/calendarDate';
import { createId } from '../../../../../utils/createId';
import type { ReplyCard, TodoSummary, TodoUpdate } from '../cards';
import type { Command, CommandResult, CommandTurn, Handler } from '../command';
import type { Slots } from '../commandState';
import { createConfirmation, isQuestion } from '../questions';
import { extractDate, formatDay } from '../text/dates';
import type { NameMatches } from '../text/nameMatching';
import { TODOS_CARD } from './todoListing';
import { askWhichTodo, matchTodos } from './todoSelection';

type TodoAction = (
  todo: TodoSummary,
  slots: Slots,
  turn: CommandTurn,
) => CommandResult | undefined;

function createUpdateCard(
  todo: TodoSummary,
  before: TodoUpdate,
  after: TodoUpdate,
): ReplyCard {
  return {
    type: 'todo',
    todo: { ...todo, ...after },
    change: {
      id: createId(),
      type: 'updateTodo',
      todoId: todo.id,
      before,
      after,
    },
  };
}

function completeTodo(todo: TodoSummary): CommandResult {
  return {
    replyId: todo.done ? 'todoChanges.alreadyDone' : 'todoChanges.completed',
    values: { title: todo.title },
    cards: [
      todo.done
        ? { type: 'todo', todo }
        : createUpdateCard(todo, { done: false }, { done: true }),
    ],
  };
}

function offerCompletion(todo: TodoSummary, { todoId }: Slots): CommandResult {
  return todoId
    ? completeTodo(todo)
    : {
        replyId: 'todoChanges.confirmCompletion',
        values: { title: todo.title },
        question: createConfirmation('todoId', todo.id),
        isTentative: true,
      };
}

function reopenTodo(todo: TodoSummary): CommandResult {
  return {
    replyId: 'todoChanges.reopened',
    values: { title: todo.title },
    cards: [createUpdateCard(todo, { done: todo.done }, { done: false })],
  };
}

function deleteTodo(todo: TodoSummary): CommandResult {
  return {
    replyId: 'todoChanges.deleted',
    values: { title: todo.title },
    cards: [
      {
        type: 'todo',
        todo,
        change: { id: createId(), type: 'deleteTodo', todo },
      },
    ],
  };
}

function rescheduleTodo(
  todo: TodoSummary,
  { when = '' }: Slots,
  turn: CommandTurn,
): CommandResult | undefined {
  const date = extractDate(when, turn)?.date;
  return date
    ? {
        replyId: 'todoChanges.rescheduled',
        values: { title: todo.title, day: formatDay(date, turn.now) },
        cards: [
          createUpdateCard(
            todo,
            { due: todo.due },
            { due: getCalendarDate(date) },
          ),
        ],
      }
    : undefined;
}

async function matchByStatus(
  isDone: boolean,
  slots: Slots,
  turn: CommandTurn,
): Promise<NameMatches<TodoSummary>> {
  const todos = await turn.tools.todos.listTodos();
  return matchTodos(
    slots,
    todos.filter(todo => todo.done === isDone),
    turn,
  );
}

/** For a clear request. Looks first among the to-dos whose status is `isDone`, and asks when unsure. */
function createRequestHandler(action: TodoAction, isDone = false): Handler {
  return async (slots, turn) => {
    const likelyMatches = await matchByStatus(isDone, slots, turn);
    const otherMatches =
      likelyMatches.isCertain && likelyMatches.candidates[0]
        ? undefined
        : await matchByStatus(!isDone, slots, turn);
    const { candidates, isCertain } = otherMatches?.isCertain
      ? otherMatches
      : likelyMatches;
    const [todo] = candidates;
    return todo && isCertain && candidates.length === 1
      ? action(todo, slots, turn)
      : askWhichTodo(candidates, turn);
  };
}

/** For wording that is ordinary talk unless it is a statement that names an open to-do. */
function createMentionHandler(action: TodoAction): Handler {
  return async (slots, turn) => {
    const { candidates, isCertain } = await matchByStatus(false, slots, turn);
    const [todo] = candidates;
    if (
      !todo ||
      !isCertain ||
      (!slots.todoId && isQuestion(turn.message.typedText))
    ) {
      return undefined;
    }
    return candidates.length === 1
      ? action(todo, slots, turn)
      : askWhichTodo(candidates, turn);
  };
}

export const todoChanges: Command = {
  kind: 'command',
  handlers: {
    changeAll: () => ({
      replyId: 'todoChanges.oneAtATime',
      cards: [TODOS_CARD],
    }),
    complete: createRequestHandler(completeTodo),
    reopen: createRequestHandler(reopenTodo, true),
    delete: createRequestHandler(deleteTodo),
    completeIfListed: createMentionHandler(completeTodo),
    mentionCompletion: createMentionHandler(offerCompletion),
    deleteIfListed: createMentionHandler(deleteTodo),
    reschedule: createMentionHandler(rescheduleTodo),
  },
};
