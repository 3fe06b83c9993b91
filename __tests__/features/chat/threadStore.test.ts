import { createThreadStore } from '../../../src/features/chat/threadStore';
import { createStores } from '../../../src/storage/stores';
import { createFakeServices } from '../../../test/fakes/fakeServices';

async function openThreadStore(services) {
  const store = (await createStores(services)).getStore(createThreadStore);
  await store.getState().ensureLoaded();
  return store;
}

function appendMessage(store, text, threadId = store.getState().thread.id) {
  return store
    .getState()
    .appendMessage({ threadId, role: 'user', source: 'local', text });
}

async function reopenWithMessages(messageCount) {
  const services = createFakeServices();
  const store = await openThreadStore(services);
  for (let index = 0; index < messageCount; index++) {
    await appendMessage(store, `Message ${index}`);
  }
  return openThreadStore(services);
}

test('loads only the newest page of a long thread', async () => {
  const store = await reopenWithMessages(60);

  expect(store.getState().messages.at(-1).text).toBe('Message 10');
});

test('loads the older messages on demand', async () => {
  const store = await reopenWithMessages(60);

  await store.getState().loadOlderMessages();

  expect(store.getState().messages).toHaveLength(60);
});

test('drops a message addressed to a deleted thread', async () => {
  const store = await reopenWithMessages(1);
  const { thread } = await store.getState().startNewThread();

  await appendMessage(store, 'Late reply', thread.id);

  expect(store.getState().messages).toEqual([]);
});
