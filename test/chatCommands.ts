import {
  conversationStateSchema,
  createChatEngine,
  createConversationState,
  listCardChanges,
} from '../src/features/chat/engine';
import { createTodo, loadTodos } from '../src/features/todos';
import { createChatTools } from '../src/screens/chat/chatTools';
import { seedInventory } from './inventory';

const TUESDAY_AFTERNOON = new Date(2027, 0, 5, 15);

export const SHOP_ITEMS = [
  {
    name: 'Rice, 50 kg',
    sku: 'RIC-50',
    unit: 'bag',
    qty: 20,
    reorderLevel: 5,
    unitCost: 78000,
  },
  { name: 'Palm oil', unit: 'keg', qty: 26, reorderLevel: 6, unitCost: 9500 },
  {
    name: 'Groundnut oil',
    unit: 'bottle',
    qty: 4,
    reorderLevel: 6,
    unitCost: 3200,
  },
  { name: 'Bar soap', unit: 'bar', qty: 70, reorderLevel: 12, unitCost: 600 },
  { name: 'Exercise book', qty: 95, reorderLevel: 20, unitCost: 350 },
  { name: 'Soup', unit: 'tin', qty: 9, reorderLevel: 2, unitCost: 900 },
  { name: 'Matches', unit: 'box', qty: 0, reorderLevel: 10, unitCost: 50 },
];
export const OPEN_TODOS = [
  { title: 'Pay rent', due: '2027-01-05' },
  { title: 'Call the supplier', due: '2027-01-04' },
  { title: 'Call mum', due: '2027-01-06' },
];

/** Starts a thread over the real features, and makes each reply's changes as the app does. */
export async function startCommandChat({
  items = SHOP_ITEMS,
  todos = OPEN_TODOS,
} = {}) {
  const { stores, listItems } = await seedInventory(items);
  await (await loadTodos(stores)).addTodos(todos.map(createTodo));
  const tools = createChatTools(stores);
  const engine = createChatEngine({
    getNow: () => TUESDAY_AFTERNOON,
    getRandom: () => 0,
    tools,
  });
  let state = createConversationState();

  async function sendMessage(text: string) {
    const result = await engine.createReply(text, state);
    state = conversationStateSchema.parse(
      JSON.parse(JSON.stringify(result.state)),
    );
    for (const change of result.reply.changesToUndo) {
      await tools.undoChange(change);
    }
    for (const change of listCardChanges(result.reply.cards)) {
      await tools.applyChange(change);
    }
    return result.reply;
  }

  return {
    tools,
    /** Sends each of `texts` and returns the last reply. */
    async sendMessages(...texts: string[]) {
      let reply;
      for (const text of texts) {
        reply = await sendMessage(text);
      }
      return reply;
    },
    getQuantity: (name: string) =>
      listItems().find(item => item.name.startsWith(name))?.qty,
    findTodo: async (title: string) =>
      (await tools.todos.listTodos()).find(todo => todo.title === title),
  };
}

export async function getCommandReply(...texts: string[]) {
  return (await startCommandChat()).sendMessages(...texts);
}
