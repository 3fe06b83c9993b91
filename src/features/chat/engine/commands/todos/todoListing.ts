import { endOfMonth } from 'date-fns/endOfMonth';
import {
  getCalendarDate,
  parseCalendarDate,
} from '../../../../../utils/calendarDate';
import { compareStrings } from '../../../../../utils/compareStrings';
import type { TemplateValues } from '../../text/templates';
import type { ReplyCard, TodoSummary } from '../cards';
import type { Command, CommandResult, CommandTurn } from '../command';
import type { ReplyId } from '../commandContent';
import type { Slots } from '../commandState';
import { getEndOfWeek } from '../text/datePhrases';
import { extractDate, formatDay } from '../text/dates';
import {
  formatCount,
  formatList,
  MAX_LISTED_COUNT,
  quoteText,
} from '../text/formatting';
import { matchNames } from '../text/nameMatching';

export const TODOS_CARD: ReplyCard = { type: 'tool', tool: 'todos' };
const LAST_CALENDAR_DATE = '9999-12-31';

interface Period {
  /** Calendar dates. An empty `firstDate` includes everything overdue. */
  firstDate: string;
  lastDate: string;
  label: string;
}

function createPeriod(phrase: string, date: Date, now: Date): Period {
  const unit = /^(?:this|next|the) (week|month)/.exec(phrase)?.[1];
  if (unit) {
    const endDate = unit === 'week' ? getEndOfWeek(date) : endOfMonth(date);
    return {
      firstDate: '',
      lastDate: getCalendarDate(endDate),
      label: `up to ${formatDay(endDate, now)}`,
    };
  }
  const day = formatDay(date, now);
  const lastDate = getCalendarDate(date);
  return {
    firstDate: day === 'today' ? '' : lastDate,
    lastDate,
    label: /\d/.test(day) ? `on ${day}` : day,
  };
}

async function listOpenTodos({ tools }: CommandTurn): Promise<TodoSummary[]> {
  return (await tools.todos.listTodos()).filter(todo => !todo.done);
}

function filterOverdue(todos: TodoSummary[], now: Date): TodoSummary[] {
  const today = getCalendarDate(now);
  return todos.filter(({ due }) => due !== null && due < today);
}

function presentTodos(
  replyId: ReplyId,
  todos: TodoSummary[],
  values?: TemplateValues,
): CommandResult {
  const sortedTodos = [...todos].sort(
    (first, second) =>
      compareStrings(
        first.due ?? LAST_CALENDAR_DATE,
        second.due ?? LAST_CALENDAR_DATE,
      ) || (first.priority ?? 0) - (second.priority ?? 0),
  );
  const cards = sortedTodos
    .slice(0, MAX_LISTED_COUNT)
    .map((todo): ReplyCard => ({ type: 'todo', todo }));
  return {
    replyId,
    values: {
      ...values,
      count: formatCount(todos.length, 'to-do'),
      titles: formatList(sortedTodos.map(({ title }) => quoteText(title))),
    },
    cards: todos.length > MAX_LISTED_COUNT ? [...cards, TODOS_CARD] : cards,
  };
}

function presentPeriod(
  openTodos: TodoSummary[],
  { firstDate, lastDate, label }: Period,
  now: Date,
): CommandResult {
  const todos = openTodos.filter(
    ({ due }) => due !== null && due >= firstDate && due <= lastDate,
  );
  if (todos.length === 0) {
    return {
      replyId: 'todoListing.noneDue',
      values: { day: label, count: formatCount(openTodos.length, 'to-do') },
      cards: [TODOS_CARD],
    };
  }
  const overdueCount = filterOverdue(todos, now).length;
  return presentTodos(
    overdueCount > 0 ? 'todoListing.dueAndOverdue' : 'todoListing.due',
    todos,
    {
      day: label,
      overdueCount: String(overdueCount),
    },
  );
}

async function listTodos(
  { when }: Slots,
  turn: CommandTurn,
): Promise<CommandResult | undefined> {
  const openTodos = await listOpenTodos(turn);
  const datedText = when
    ? extractDate(when.replace(/['’]?s$/, ''), turn)
    : undefined;
  if (when && !datedText?.date) {
    return undefined;
  }
  if (openTodos.length === 0) {
    return { replyId: 'todoListing.noneOpen', cards: [TODOS_CARD] };
  }
  const result = datedText?.date
    ? presentPeriod(
        openTodos,
        createPeriod(datedText.phrase, datedText.date, turn.now),
        turn.now,
      )
    : presentTodos('todoListing.open', openTodos);
  return { ...result, subjectSlotName: 'when' };
}

async function listOverdueTodos(
  _: Slots,
  turn: CommandTurn,
): Promise<CommandResult> {
  const todos = filterOverdue(await listOpenTodos(turn), turn.now);
  return todos.length > 0
    ? presentTodos('todoListing.overdue', todos)
    : { replyId: 'todoListing.noneOverdue', cards: [TODOS_CARD] };
}

async function findListedTodos(
  { title = '' }: Slots,
  turn: CommandTurn,
): Promise<CommandResult | undefined> {
  const { candidates, isCertain } = matchNames(
    title,
    await listOpenTodos(turn),
    todo => todo.title,
    turn.content.lexicon,
  );
  const due = candidates.length === 1 && candidates[0]?.due;
  if (!isCertain) {
    return undefined;
  }
  return due
    ? presentTodos('todoListing.foundWithDate', candidates, {
        day: formatDay(parseCalendarDate(due), turn.now),
      })
    : presentTodos('todoListing.found', candidates);
}

async function findTodos(
  slots: Slots,
  turn: CommandTurn,
): Promise<CommandResult> {
  return (
    (await findListedTodos(slots, turn)) ?? {
      replyId: 'todoListing.notListed',
      cards: [TODOS_CARD],
    }
  );
}

export const todoListing: Command = {
  kind: 'command',
  handlers: {
    list: listTodos,
    listOverdue: listOverdueTodos,
    find: findTodos,
    findIfListed: findListedTodos,
  },
};
