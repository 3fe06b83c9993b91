import { parseCalendarDate } from '../../../../../utils/calendarDate';
import type { TodoSummary } from '../cards';
import type { CommandResult, CommandTurn } from '../command';
import { isPhrase } from '../commandContent';
import type { Slots } from '../commandState';
import { createConfirmation } from '../questions';
import { listRecentCards } from '../recentCommand';
import { formatDay } from '../text/dates';
import { formatList, MAX_LISTED_COUNT, quoteText } from '../text/formatting';
import { matchNames, type NameMatches } from '../text/nameMatching';
import { findOrdinalIndex } from '../text/numberWords';
import { TODOS_CARD } from './todoListing';

/** Finds the to-dos that a title, "it", "the second one" or an answer to `askWhichTodo` refers to. */
export function matchTodos(
  { title = 'it', todoId }: Slots,
  todos: TodoSummary[],
  turn: CommandTurn,
): NameMatches<TodoSummary> {
  const ordinalIndex = findOrdinalIndex(title);
  if (!todoId && ordinalIndex < 0 && !isPhrase('pronoun', title)) {
    const query = title.replace(/\b(task|to-?do|reminder)\b/gi, '');
    return matchNames(query, todos, todo => todo.title, turn.content.lexicon);
  }
  const shownIds = listRecentCards(turn).flatMap(card =>
    card.type === 'todo' ? card.todo.id : [],
  );
  const ids = todoId
    ? [todoId]
    : shownIds.filter((_, index) => ordinalIndex < 0 || index === ordinalIndex);
  return ids.length > 0
    ? {
        candidates: todos.filter(({ id }) => ids.includes(id)),
        isCertain: true,
      }
    : { candidates: todos, isCertain: false };
}

export function askWhichTodo(
  candidates: TodoSummary[],
  { now }: CommandTurn,
): CommandResult {
  const [firstTodo] = candidates;
  if (!firstTodo) {
    return { replyId: 'todoChanges.notFound', cards: [TODOS_CARD] };
  }
  if (candidates.length === 1) {
    return {
      replyId: 'todoChanges.confirmMatch',
      values: { title: firstTodo.title },
      question: createConfirmation('todoId', firstTodo.id),
    };
  }
  const listedTodos = candidates.slice(0, MAX_LISTED_COUNT);
  const choices = listedTodos.map(({ id, title, due }) => {
    const isTitleShared = listedTodos.some(
      other => other.id !== id && other.title === title,
    );
    return {
      value: id,
      label:
        isTitleShared && due
          ? `${title}, ${formatDay(parseCalendarDate(due), now)}`
          : title,
    };
  });
  return {
    replyId: 'todoChanges.askWhich',
    values: {
      titles: formatList(
        choices.map(({ label }) => quoteText(label)),
        'or',
      ),
    },
    question: { slotName: 'todoId', answers: choices },
  };
}
