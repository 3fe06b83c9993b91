import { i18n } from '../../i18n/i18n';
import type { Stores } from '../../storage/stores';
import { createTodo, loadTodos } from '../todos';
import { loadInventory } from './inventoryStore';
import { listLowStockItems } from './itemSearch';

interface RestockResult {
  addedCount: number;
  undo(): Promise<void>;
}

/** Adds a to-do for each low-stock item that has no open one. An item with no stock gets the highest priority. */
export async function addRestockTodos(stores: Stores): Promise<RestockResult> {
  const { records, addTodos, deleteTodos } = await loadTodos(stores);
  const listedItemIds = new Set(
    records.filter(todo => !todo.done).map(todo => todo.sourceId),
  );
  const todos = listLowStockItems(await loadInventory(stores))
    .filter(item => !listedItemIds.has(item.id))
    .map(({ id, name, qty }) =>
      createTodo({
        title: i18n.t('inventory:restock.todoTitle', { name }),
        priority: qty === 0 ? 1 : 2,
        sourceId: id,
      }),
    );
  await addTodos(todos);
  return {
    addedCount: todos.length,
    undo: () => deleteTodos(todos.map(todo => todo.id)),
  };
}
