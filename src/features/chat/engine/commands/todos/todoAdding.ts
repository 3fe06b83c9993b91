import { getCalendarDate } from '../../../../../utils/calendarDate';
import { createId } from '../../../../../utils/createId';
import { capitalizeText } from '../../text/templates';
import type { TodoSummary } from '../cards';
import type { Command, CommandResult, CommandTurn } from '../command';
import { getPhraseExpression, isPhrase } from '../commandContent';
import type { Slots } from '../commandState';
import { createConfirmation } from '../questions';
import { extractDate, formatDay } from '../text/dates';

const URGENCY =
  /^urgent\b\W*|[ ,.(-]+((it['’]?s |it is )?(very )?urgent(ly)?|asap|(as |with )?high priority)\)?$/i;
const HIGH_PRIORITY = 1;

/** A to-do has no time of day, so "at 5pm" stays in its title and makes it due today. */
function hasTimeOfDay(title: string): boolean {
  return getPhraseExpression(' (?=at |by |in )<time>$').test(
    title.toLowerCase(),
  );
}

async function addTodo(
  { title = '', when = '' }: Slots,
  turn: CommandTurn,
): Promise<CommandResult> {
  const { tools, now } = turn;
  const text = `${title.replace(URGENCY, '')} ${when}`.trim();
  const datedText = extractDate(text, turn);
  const task = (datedText?.remainder ?? text).replace(/^to /i, '');
  if (datedText?.date === null) {
    return {
      replyId: 'todoAdding.invalidDate',
      values: { date: datedText.phrase },
    };
  }
  if (
    !task ||
    isPhrase('time', task) ||
    isPhrase('pronoun', task) ||
    /^something$/i.test(task)
  ) {
    return {
      replyId: 'todoAdding.askTitle',
      question: { slotName: 'title', answers: 'text' },
      nextSlots: { when: when || datedText?.phrase },
    };
  }
  if (task.length > tools.todos.maxTitleLength) {
    return {
      replyId: 'todoAdding.tooLong',
      values: { limit: String(tools.todos.maxTitleLength) },
    };
  }
  const dueDate = datedText?.date ?? (hasTimeOfDay(task) ? now : null);
  const todo: TodoSummary = {
    id: createId(),
    title: capitalizeText(task),
    due: dueDate && getCalendarDate(dueDate),
    priority: URGENCY.test(title) ? HIGH_PRIORITY : undefined,
    done: false,
  };
  return (
    (await reportDuplicate(todo, turn)) ?? {
      replyId: dueDate ? 'todoAdding.addedWithDate' : 'todoAdding.added',
      values: {
        title: todo.title,
        day: dueDate ? formatDay(dueDate, now) : undefined,
      },
      cards: [
        {
          type: 'todo',
          todo,
          change: { id: createId(), type: 'addTodo', todo },
        },
      ],
    }
  );
}

async function reportDuplicate(
  { title, due }: TodoSummary,
  { tools }: CommandTurn,
): Promise<CommandResult | undefined> {
  const todos = await tools.todos.listTodos();
  const todo = todos.find(
    other =>
      !other.done &&
      other.due === due &&
      other.title.toLowerCase() === title.toLowerCase(),
  );
  return (
    todo && {
      replyId: 'todoAdding.duplicate',
      values: { title },
      cards: [{ type: 'todo', todo }],
    }
  );
}

async function addTodoIfDated(
  slots: Slots,
  turn: CommandTurn,
): Promise<CommandResult | undefined> {
  const { title = '', confirmation } = slots;
  if (confirmation || extractDate(title, turn)) {
    return addTodo(slots, turn);
  }
  return {
    replyId: 'todoAdding.confirm',
    values: { title: capitalizeText(title) },
    question: createConfirmation('confirmation'),
    isTentative: true,
  };
}

export const todoAdding: Command = {
  kind: 'command',
  handlers: { add: addTodo, addIfDated: addTodoIfDated },
};
