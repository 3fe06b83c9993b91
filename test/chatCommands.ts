import {
  conversationStateSchema,
  createChatEngine,
  createConversationState,
  listCardChanges,
} from '../src/features/chat/engine';
import { createTodo, loadTodos } from '../src/features/todos';
import { createChatTools } from '../src/screens/chat/chatTools';
import { OPEN_TODOS, SHOP_ITEMS } from './chatRecords';
import { seedInventory } from './inventory';

const TUESDAY_AFTERNOON = new Date(2027, 0, 5, 15);

/** Starts a thread over the real features, and makes each reply's changes as the app does. */
export async function startCommandChat({
  items = SHOP_ITEMS,
  todos = OPEN_TODOS,
  now = TUESDAY_AFTERNOON,
} = {}) {
  const { stores, listItems } = await seedInventory(items);
  await (await loadTodos(stores)).addTodos(todos.map(createTodo));
  const tools = createChatTools(stores);
  const engine = createChatEngine({
    getNow: () => now,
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
