import type { RecordChange } from '../../features/chat';
import {
  loadInventory,
  readMove,
  type StockMove,
} from '../../features/inventory';
import { createTodo, loadTodos } from '../../features/todos';
import type { Stores } from '../../storage/stores';

type StockChange = Extract<RecordChange, { type: 'moveStock' }>;
type TodoChange = Exclude<RecordChange, StockChange>;

/** Returns the first equal move since `change` was planned, which is the one that applied it. */
async function findAppliedMove(
  stores: Stores,
  { itemId, kind, qty, minSequence }: StockChange,
): Promise<StockMove | undefined> {
  const { itemsById } = await loadInventory(stores);
  const moveCount = itemsById.get(itemId)?.moveCount ?? 0;
  for (let sequence = minSequence; sequence < moveCount; sequence++) {
    const move = await readMove(stores.records, { itemId, sequence });
    if (move?.kind === kind && move.qty === qty && move.status !== 'reversal') {
      return move;
    }
  }
  return undefined;
}

async function applyTodoChange(
  stores: Stores,
  change: TodoChange,
): Promise<void> {
  const { records, saveRecord, updateRecord, deleteRecord, setTodoDone } =
    await loadTodos(stores);
  if (change.type === 'updateTodo') {
    const { todoId, after } = change;
    await (after.done === undefined
      ? updateRecord(todoId, todo => ({ ...todo, ...after }))
      : setTodoDone(todoId, after.done));
  } else if (change.type === 'deleteTodo') {
    await deleteRecord(change.todo.id);
  } else if (!records.some(({ id }) => id === change.todo.id)) {
    const todo = createTodo(change.todo);
    await saveRecord({ ...todo, ...change.todo, priority: todo.priority });
  }
}

function invertTodoChange(change: TodoChange): TodoChange {
  return change.type === 'updateTodo'
    ? { ...change, before: change.after, after: change.before }
    : { ...change, type: change.type === 'addTodo' ? 'deleteTodo' : 'addTodo' };
}

export async function applyChange(
  stores: Stores,
  change: RecordChange,
): Promise<void> {
  if (change.type !== 'moveStock') {
    await applyTodoChange(stores, change);
  } else if (!(await findAppliedMove(stores, change))) {
    const { recordMove } = await loadInventory(stores);
    await recordMove(change.itemId, change.kind, change.qty);
  }
}

export async function undoChange(
  stores: Stores,
  change: RecordChange,
): Promise<void> {
  if (change.type !== 'moveStock') {
    return applyTodoChange(stores, invertTodoChange(change));
  }
  const move = await findAppliedMove(stores, change);
  if (move?.status === 'regular') {
    const { undoMove } = await loadInventory(stores);
    await undoMove(move);
  }
}
