import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useAppStore } from '../../storage/StoresContext';
import type { Todo } from './schemas';
import { createTodoStore } from './todoStore';

/** Returns a function that deletes tasks and offers Undo. */
export function useDeleteTodos(): (todos: Todo[]) => Promise<void> {
  const { t } = useTranslation(['todos', 'common']);
  const { showToast } = useToast();
  const addTodos = useAppStore(createTodoStore, state => state.addTodos);
  const deleteTodos = useAppStore(createTodoStore, state => state.deleteTodos);
  return async todos => {
    await deleteTodos(todos.map(todo => todo.id));
    const message =
      todos.length === 1
        ? t('common:deleted', { name: todos[0]?.title })
        : t('deletedCount', { taskCount: todos.length });
    showToast(message, { onUndo: () => addTodos(todos) });
  };
}
