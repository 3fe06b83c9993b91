import { screen } from '@testing-library/react-native';
import { messageCollection } from '../../../src/features/chat/schemas';
import { CHAT_SHORTCUT, sendChatMessage } from '../../../test/chat';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { readRecords } from '../../../test/records';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
  restartApp,
} from '../../../test/renderApp';

test('replies to a greeting within one second while offline on a fresh install', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await renderTool(CHAT_SHORTCUT, services);
  await fillField('Message', 'hello');
  const sendTime = Date.now();

  await pressButton('Send');
  await advanceTime(sendTime + 1000 - Date.now());

  expect(screen.getByTestId('received-message')).toHaveTextContent(/^Mynah.+/);
});

test('sends no request while chatting online', async () => {
  const { services } = await renderTool(CHAT_SHORTCUT);

  await sendChatMessage('hello');

  expect(services.api.requests).toEqual([]);
});

test('shows the typing indicator before the reply', async () => {
  await renderTool(CHAT_SHORTCUT);

  await pressButton('Tell me a joke');

  expect(screen.getByLabelText('Mynah is typing')).toBeOnTheScreen();
});

test('keeps the thread after a restart', async () => {
  const { services } = await renderTool(CHAT_SHORTCUT);
  await sendChatMessage('hello');

  await restartApp(services);
  await pressButton(CHAT_SHORTCUT);

  expect(screen.getByTestId('sent-message')).toHaveTextContent('hello');
});

test('copies a message on a long press', async () => {
  const { services, user } = await renderTool(CHAT_SHORTCUT);
  await sendChatMessage('hello');

  await user.longPress(screen.getByText('hello'));

  expect(services.clipboard.text).toBe('hello');
});

test('deletes the stored messages on New chat', async () => {
  const { services } = await renderTool(CHAT_SHORTCUT);
  await sendChatMessage('hello');

  await pressButton('New chat');

  expect(await readRecords(services, messageCollection)).toEqual([]);
});

test('restores the thread when New chat is undone', async () => {
  await renderTool(CHAT_SHORTCUT);
  await sendChatMessage('hello');
  await pressButton('New chat');

  await pressButton('Undo');

  expect(screen.getByTestId('sent-message')).toHaveTextContent('hello');
});

test('refuses a message over 2,000 characters', async () => {
  await renderTool(CHAT_SHORTCUT);

  await fillField('Message', 'a'.repeat(2001));

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(
    screen.getByText('The limit is 2,000 characters. Remove 1.'),
  ).toBeOnTheScreen();
});

test('keeps the typed text when the message cannot be stored', async () => {
  const { services } = await renderTool(CHAT_SHORTCUT);
  services.storage.failNextWrite();

  await sendChatMessage('hello');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('hello');
});

test('answers on Retry when the reply could not be stored', async () => {
  const { services } = await renderTool(CHAT_SHORTCUT);
  services.storage.failNthWrite(2);
  await sendChatMessage('hello');

  await pressButton('Retry');
  await advanceTime(500);

  expect(screen.getAllByTestId('received-message')).toHaveLength(1);
});
