import { screen, userEvent } from '@testing-library/react-native';
import { todoCollection } from '../../../src/features/todos/schemas';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { readRecords, seedRecords } from '../../../test/records';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
  restartApp,
  runAccessibilityAction,
  selectRadio,
} from '../../../test/renderApp';
import { buildTodo } from '../../../test/todos';

async function renderTodos(todos = []) {
  const services = createFakeServices();
  await seedRecords(services, todoCollection, todos);
  return renderTool('To-Do', services);
}

async function toggleTodo(title) {
  await userEvent.press(screen.getByRole('checkbox', { name: title }));
  await advanceTime(400);
}

function swipeToDelete(title) {
  return runAccessibilityAction(
    screen.getByRole('button', { name: title }),
    'Delete',
  );
}

test('keeps a completed task under Done after a restart', async () => {
  const { services } = await renderTodos();
  await pressButton('Add task');
  await fillField('Title', 'Pay rent');
  await selectRadio('Medium');
  await pressButton('Save');
  await toggleTodo('Pay rent');

  await restartApp(services);
  await pressButton('To-Do');
  await selectRadio('Done · 1');

  expect(screen.getByRole('checkbox', { name: 'Pay rent' })).toBeChecked();
  expect(await readRecords(services, todoCollection)).toMatchObject([
    { priority: 2, done: true },
  ]);
});

test('ticks a completed task before it leaves the list', async () => {
  await renderTodos([buildTodo()]);

  await userEvent.press(screen.getByRole('checkbox'));
  await advanceTime(0);

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('removes a completed task from Open and names it', async () => {
  await renderTodos([buildTodo()]);

  await toggleTodo('Pay rent');

  expect(screen.getByText('All done')).toBeOnTheScreen();
  expect(screen.getByText('Completed “Pay rent”')).toBeOnTheScreen();
});

test('reopens a completed task on Undo', async () => {
  await renderTodos([buildTodo()]);
  await toggleTodo('Pay rent');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Pay rent' })).not.toBeChecked();
});

test('deletes a swiped task and names it', async () => {
  const { services } = await renderTodos([buildTodo()]);

  await swipeToDelete('Pay rent');

  expect(screen.getByText('Deleted “Pay rent”')).toBeOnTheScreen();
  expect(await readRecords(services, todoCollection)).toEqual([]);
});

test('restores a deleted task on Undo', async () => {
  const todo = buildTodo();
  const { services } = await renderTodos([todo]);
  await swipeToDelete('Pay rent');

  await pressButton('Undo');

  expect(await readRecords(services, todoCollection)).toEqual([todo]);
});

test('deletes every done task and keeps the open ones', async () => {
  const openTodo = buildTodo();
  const { services } = await renderTodos([
    openTodo,
    buildTodo({ done: true }),
    buildTodo({ done: true }),
  ]);
  await selectRadio('Done · 2');

  await pressButton('Delete done tasks');

  expect(await readRecords(services, todoCollection)).toEqual([openTodo]);
});

test('stores an edited due date as a calendar date', async () => {
  const { services, user } = await renderTodos([buildTodo()]);
  await pressButton('Pay rent');
  await pressButton(/^Due date/);
  await user.paste(screen.getByTestId('date-picker-input'), '2027-07-10');
  await pressButton('Done');

  await pressButton('Save');

  expect(await readRecords(services, todoCollection)).toMatchObject([
    { title: 'Pay rent', due: '2027-07-10' },
  ]);
});

test('moves a task from Today to Overdue at local midnight', async () => {
  jest.useFakeTimers({ now: new Date(2027, 6, 10, 23, 59, 50) });
  await renderTodos([buildTodo({ due: '2027-07-10' })]);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
});

test.each([
  ['a blank title', '  ', 'This can’t be empty'],
  ['a title of 201 characters', 'a'.repeat(201), 'Use at most 200 characters'],
])('refuses %s', async (_description, title, expectedMessage) => {
  await renderTodos();
  await pressButton('Add task');
  await fillField('Title', title);

  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps the typed title when the write fails', async () => {
  const { services } = await renderTodos();
  await pressButton('Add task');
  await fillField('Title', 'Pay rent');
  services.storage.failNextWrite();

  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay rent');
});

test('leaves a task open when its completion cannot be stored', async () => {
  const { services } = await renderTodos([buildTodo()]);
  services.storage.failNextWrite();

  await toggleTodo('Pay rent');

  expect(screen.getByRole('checkbox', { name: 'Pay rent' })).not.toBeChecked();
});

test('opens the sheet of a task chosen in search', async () => {
  await renderTodos([buildTodo()]);
  await pressButton('Back');
  await pressButton('Search');
  await fillField('Search Mynah', 'pay rent');

  await pressButton(/^Pay rent/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pay rent');
});
