import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { useToast } from '../../../components/ToastProvider';
import { useToday } from '../../../hooks/useToday';
import { useServices } from '../../../services/ServicesContext';
import { useAppStore } from '../../../storage/StoresContext';
import { GUTTER } from '../../../theme/layout';
import { waitMilliseconds } from '../../../utils/waitMilliseconds';
import type { Todo } from '../schemas';
import {
  groupTodos,
  sortByCompletion,
  type TodoGroupName,
} from '../todoGroups';
import { createTodoStore } from '../todoStore';
import { TodoRow } from './TodoRow';

const ROW_EXIT_DELAY_MS = 400;

interface TodoListProps {
  showsDone: boolean;
  header: ReactElement;
  emptyState: ReactElement;
  onEdit(todoId: string): void;
}

export function TodoList({
  showsDone,
  header,
  emptyState,
  onEdit,
}: TodoListProps): ReactNode {
  const { t } = useTranslation('todos');
  const { haptics } = useServices();
  const { showToast } = useToast();
  const today = useToday();
  const { records, setTodoDone } = useAppStore(createTodoStore, state => state);
  // A toggled row stays in the list briefly, so that the user sees its new state.
  const [exitingIds, setExitingIds] = useState<string[]>([]);

  const entries = useMemo<(TodoGroupName | Todo)[]>(() => {
    const todos = records.filter(
      todo => todo.done === showsDone || exitingIds.includes(todo.id),
    );
    return showsDone
      ? sortByCompletion(todos)
      : groupTodos(todos, today).flatMap(group => [group.name, ...group.todos]);
  }, [records, showsDone, exitingIds, today]);

  async function toggleTodo({ id, title, done }: Todo): Promise<void> {
    haptics.triggerLightImpact();
    setExitingIds(ids => [...ids, id]);
    try {
      await setTodoDone(id, !done);
      showToast(t(done ? 'reopened' : 'completed', { title }), {
        onUndo: () => setTodoDone(id, done),
      });
      await waitMilliseconds(ROW_EXIT_DELAY_MS);
    } finally {
      setExitingIds(ids => ids.filter(otherId => otherId !== id));
    }
  }

  return (
    <ScreenList
      data={entries}
      keyExtractor={entry => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={entry => typeof entry}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <SectionHeading
            isInList
            title={t(`groups.${entry}`)}
            color={entry === 'overdue' ? 'danger' : 'textMuted'}
          />
        ) : (
          <TodoRow
            key={entry.id}
            todo={entry}
            today={today}
            onToggle={() => toggleTodo(entry)}
            onEdit={() => onEdit(entry.id)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingBottom: 4 },
});
