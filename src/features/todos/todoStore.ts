import { createStore, type StoreApi } from 'zustand/vanilla';
import { splitIntoBatches } from '../../storage/batches';
import { createWrite } from '../../storage/collection';
import { getLoadedState } from '../../storage/loadingSlice';
import {
  createRecordListSlice,
  type RecordListSlice,
} from '../../storage/recordListSlice';
import type { Stores } from '../../storage/stores';
import { createId } from '../../utils/createId';
import { DEFAULT_PRIORITY, todoCollection } from './schemas';
import type { Todo, TodoDraft } from './schemas';

interface TodoState extends RecordListSlice<Todo> {
  /** Stores tasks that are not in the list: new ones, or deleted ones for Undo. */
  addTodos(todos: Todo[]): Promise<void>;
  setTodoDone(id: string, done: boolean): Promise<void>;
  deleteTodos(ids: string[]): Promise<void>;
}

export function createTodo({
  title,
  due = null,
  priority = DEFAULT_PRIORITY,
  sourceId,
}: TodoDraft): Todo {
  return {
    id: createId(),
    title: title.trim(),
    due,
    priority,
    done: false,
    createdAt: new Date().toISOString(),
    sourceId,
  };
}

export function createTodoStore({ records }: Stores): StoreApi<TodoState> {
  return createStore<TodoState>((setState, getState) => ({
    ...createRecordListSlice(records, todoCollection, setState, getState),
    async addTodos(todos) {
      for (const batch of splitIntoBatches(todos)) {
        await records.saveGroup(
          batch.map(todo => createWrite(todoCollection, todo.id, todo)),
        );
        const ids = batch.map(todo => todo.id);
        setState({
          records: [...omitTodos(getState().records, ids), ...batch],
        });
      }
    },
    setTodoDone: (id, done) =>
      getState().updateRecord(id, todo => ({
        ...todo,
        done,
        lastCompletedAt: done ? new Date().toISOString() : todo.lastCompletedAt,
      })),
    async deleteTodos(ids) {
      for (const batch of splitIntoBatches(ids)) {
        await records.deleteRecords(todoCollection, batch);
        setState({ records: omitTodos(getState().records, batch) });
      }
    },
  }));
}

/** Returns the tasks and the functions that change them, for code outside components. */
export function loadTodos(stores: Stores): Promise<TodoState> {
  return getLoadedState(stores, createTodoStore);
}

function omitTodos(todos: Todo[], ids: string[]): Todo[] {
  const omittedIds = new Set(ids);
  return todos.filter(todo => !omittedIds.has(todo.id));
}
