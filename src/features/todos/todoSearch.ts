import { formatRelativeDay } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { AppNavigation } from '../../navigation/routes';
import type { Stores } from '../../storage/stores';
import { parseCalendarDate } from '../../utils/calendarDate';
import { createQueryMatcher } from '../../utils/textSearch';
import type { SearchGroup } from '../featureDefinition';
import type { Todo } from './schemas';
import { loadTodos } from './todoStore';

/** Returns the tasks whose title contains every word of `query`, open ones first. */
export async function findTodos(
  stores: Stores,
  query: string,
): Promise<Todo[]> {
  const { records } = await loadTodos(stores);
  const matchesQuery = createQueryMatcher(query);
  return records
    .filter(todo => matchesQuery(todo.title))
    .sort((first, second) => Number(first.done) - Number(second.done));
}

export function openTodo(navigation: AppNavigation, todoId: string): void {
  navigation.navigate('Todos', { todoId });
}

export async function findSearchResults(
  query: string,
  stores: Stores,
): Promise<SearchGroup[]> {
  const todos = await findTodos(stores, query);
  return [
    {
      title: i18n.t('todos:title'),
      results: todos.map(todo => ({
        id: todo.id,
        title: todo.title,
        subtitle: describeStatus(todo),
        openResult: navigation => openTodo(navigation, todo.id),
      })),
    },
  ];
}

function describeStatus({ done, due }: Todo): string {
  if (done) {
    return i18n.t('todos:doneStatus');
  }
  return due === null
    ? i18n.t('todos:groups.noDate')
    : formatRelativeDay(parseCalendarDate(due));
}
