import { createTodo, loadTodos } from '../../../src/features/todos';
import { todosFeature } from '../../../src/features/todos/feature';
import { todoCollection } from '../../../src/features/todos/schemas';
import { createStores } from '../../../src/storage/stores';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { readRecords } from '../../../test/records';
import { buildTodo } from '../../../test/todos';

async function createStoresWithTodos(todos) {
  const stores = await createStores(createFakeServices());
  await (await loadTodos(stores)).addTodos(todos);
  return stores;
}

test('stores more tasks than fit in one transaction', async () => {
  const todos = Array.from({ length: 501 }, () =>
    createTodo({ title: 'Restock' }),
  );

  const { services } = await createStoresWithTodos(todos);

  expect(await readRecords(services, todoCollection)).toHaveLength(501);
});

test('lists matching open tasks before done ones in search', async () => {
  const stores = await createStoresWithTodos([
    buildTodo({ title: 'Pay fees', done: true }),
    buildTodo({ title: 'Pay rent' }),
    buildTodo({ title: 'Buy chalk' }),
  ]);

  const [group] = await todosFeature.findSearchResults('PAY', stores);

  expect(group.results.map(result => result.title)).toEqual([
    'Pay rent',
    'Pay fees',
  ]);
});
