import { compareStrings } from '../../utils/compareStrings';
import type { Todo } from './schemas';

const GROUP_NAMES = ['overdue', 'today', 'upcoming', 'noDate'] as const;
export type TodoGroupName = (typeof GROUP_NAMES)[number];

interface TodoGroup {
  name: TodoGroupName;
  todos: Todo[];
}

/** `due` and `today` are calendar dates. */
export function getGroupName(due: string | null, today: string): TodoGroupName {
  if (due === null) {
    return 'noDate';
  }
  if (due === today) {
    return 'today';
  }
  return due < today ? 'overdue' : 'upcoming';
}

/** Returns the non-empty groups, each sorted by priority, then due date, then age. */
export function groupTodos(todos: Todo[], today: string): TodoGroup[] {
  return GROUP_NAMES.map(name => ({
    name,
    todos: todos
      .filter(todo => getGroupName(todo.due, today) === name)
      .sort(compareByPriority),
  })).filter(group => group.todos.length > 0);
}

/** Returns `todos` with the most recently completed first. */
export function sortByCompletion(todos: Todo[]): Todo[] {
  return [...todos].sort((first, second) =>
    compareStrings(second.lastCompletedAt ?? '', first.lastCompletedAt ?? ''),
  );
}

function compareByPriority(first: Todo, second: Todo): number {
  return (
    first.priority - second.priority ||
    compareStrings(first.due ?? '', second.due ?? '') ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.title, second.title)
  );
}
