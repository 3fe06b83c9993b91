import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import {
  IconButton,
  type IconButtonProps,
} from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RouteProps } from '../../../navigation/routes';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { TodoList } from '../components/TodoList';
import { TodoSheet } from '../components/TodoSheet';
import { createTodoStore } from '../todoStore';
import { useDeleteTodos } from '../useDeleteTodos';

type TodoFilter = 'open' | 'done';

export function TodosScreen({ route }: RouteProps<'Todos'>): ReactNode {
  const { t } = useTranslation('todos');
  const loadState = useLoadState(createTodoStore);
  const todos = useAppStore(createTodoStore, state => state.records);
  const deleteAction = useAsyncAction(useDeleteTodos());
  const [filter, setFilter] = useState<TodoFilter>('open');
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState(route.params?.todoId);

  const editedTodo = todos.find(todo => todo.id === editedId);
  const doneTodos = todos.filter(todo => todo.done);
  const openCount = todos.length - doneTodos.length;
  const emptyKey =
    filter === 'open' && todos.length === 0 ? 'firstUse' : filter;
  const deleteDoneButton: IconButtonProps = {
    icon: 'trash-outline',
    label: t('deleteDone'),
    isDisabled: doneTodos.length === 0,
    onPress: () => deleteAction.run(doneTodos),
  };

  function startAdding(): void {
    setFilter('open');
    setIsAdding(true);
  }

  return (
    <Screen
      title={t('title')}
      loadState={loadState}
      actions={filter === 'done' ? [deleteDoneButton] : []}
      footer={
        <IconButton
          variant="floating"
          icon="add"
          label={t('addTask')}
          onPress={startAdding}
        />
      }
    >
      <TodoList
        showsDone={filter === 'done'}
        header={
          <SegmentedControl<TodoFilter>
            label={t('filters.label')}
            segments={[
              {
                value: 'open',
                label: t('filters.open', { taskCount: openCount }),
              },
              {
                value: 'done',
                label: t('filters.done', { taskCount: doneTodos.length }),
              },
            ]}
            selectedValue={filter}
            onChange={setFilter}
          />
        }
        emptyState={
          <EmptyState
            icon={emptyKey === 'open' ? 'sunny-outline' : 'checkbox-outline'}
            title={t(`empty.${emptyKey}.title`)}
            description={t(`empty.${emptyKey}.description`)}
            action={
              filter === 'open'
                ? { label: t('newTask'), onPress: startAdding }
                : undefined
            }
          />
        }
        onEdit={setEditedId}
      />
      {isAdding && <TodoSheet onClose={() => setIsAdding(false)} />}
      {editedTodo && (
        <TodoSheet todo={editedTodo} onClose={() => setEditedId(undefined)} />
      )}
    </Screen>
  );
}
