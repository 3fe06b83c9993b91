import { act, screen } from '@testing-library/react-native';
import {
  consentsCollection,
  SETTINGS_KEY,
} from '../../../src/settings/schemas';
import { CHAT_SHORTCUT, sendChatMessage } from '../../../test/chat';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { seedRecords } from '../../../test/records';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
} from '../../../test/renderApp';

const MODEL_REPLY = 'A reply from the model.';

async function openEnhancedChat(services = createFakeServices()) {
  await seedRecords(
    services,
    consentsCollection,
    [{ areEnhancedRepliesEnabled: true }],
    () => SETTINGS_KEY,
  );
  services.api.setSuccess('createChatReply', { reply: MODEL_REPLY });
  await renderTool(CHAT_SHORTCUT, services);
  return services;
}

function getLastRequest({ api }) {
  return api.getRequests('createChatReply').at(-1);
}

test('shows a local reply within 8 seconds and no error when the model times out', async () => {
  const { api } = await openEnhancedChat();
  api.setTimeout('createChatReply');
  await fillField('Message', 'hello');
  await pressButton('Send');
  await advanceTime(7500);
  expect(screen.queryByTestId('received-message')).toBeNull();

  await advanceTime(200);

  expect(screen.getByTestId('received-message')).toHaveTextContent(/^Mynah\w/);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test("shows the model's reply and says where it came from", async () => {
  await openEnhancedChat();

  await sendChatMessage('hello');

  expect(screen.getByText(MODEL_REPLY)).toBeOnTheScreen();
  expect(screen.getByText('Replying from the server')).toBeOnTheScreen();
});

test.each([
  ['is unreachable', api => api.setUnreachable('createChatReply')],
  ['refuses', api => api.setRefusal('createChatReply', 'rate_limited')],
  [
    'sends an empty reply',
    api => api.setSuccess('createChatReply', { reply: ' ' }),
  ],
])('replies from the phone when the server %s', async (_, configureApi) => {
  configureApi((await openEnhancedChat()).api);

  await sendChatMessage('hello');

  expect(screen.getByTestId('received-message')).toHaveTextContent(/^Mynah\w/);
  expect(screen.getByText('Replying from this phone')).toBeOnTheScreen();
});

test('sends no request while offline', async () => {
  const { api, connectivity } = await openEnhancedChat();
  act(() => connectivity.setOnline(false));

  await sendChatMessage('hello');

  expect(api.requests).toEqual([]);
});

test('sends the message and the 10 before it, with no identity', async () => {
  const services = await openEnhancedChat();
  const texts = ['hello', 'good', 'nice', 'fine', 'cool', 'great'];

  for (const text of [...texts, 'bye']) {
    await sendChatMessage(text);
  }

  const { body, headers } = getLastRequest(services);
  expect(headers).toBeUndefined();
  expect(body).toEqual({
    message: 'bye',
    history: texts.slice(1).flatMap(text => [
      { role: 'user', text },
      { role: 'bot', text: MODEL_REPLY },
    ]),
  });
});

test('never uploads a message that was written while the setting was off', async () => {
  const { services } = await renderTool(CHAT_SHORTCUT);
  await sendChatMessage('my name is Amina');
  screen.unmount();
  await openEnhancedChat(services);

  await sendChatMessage('hello');

  expect(getLastRequest(services).body).toEqual({
    message: 'hello',
    history: [],
  });
});

test('answers a command on the phone and leaves it out of the history', async () => {
  const { api } = await openEnhancedChat();
  await sendChatMessage('remind me to pay rent');

  await sendChatMessage('hello');

  expect(api.requests.map(({ body }) => body)).toEqual([
    { message: 'hello', history: [] },
  ]);
});

test('uploads neither a crisis message nor the turn after it', async () => {
  const { api } = await openEnhancedChat();

  await sendChatMessage('i want to kill myself');
  await sendChatMessage('tell me a joke');

  expect(api.requests).toEqual([]);
});

describe('the setting', () => {
  function getSwitch() {
    return screen.getByRole('switch', { name: 'Enhanced replies' });
  }

  async function enableWithoutModel() {
    const { services, user } = await renderTool('Settings');
    services.api.setSuccess('getChatStatus', { isAvailable: false });
    await user.press(getSwitch());
    await advanceTime(0);
    return services;
  }

  test('is off by default and sends no request', async () => {
    const { services } = await renderTool('Settings');

    expect(getSwitch()).not.toBeChecked();
    expect(services.api.requests).toEqual([]);
  });

  test('says when the server has no enhanced replies', async () => {
    await enableWithoutModel();

    expect(
      await screen.findByText('This server has no enhanced replies'),
    ).toBeOnTheScreen();
  });

  test('uploads no message after saying that the server has no model', async () => {
    const { api } = await enableWithoutModel();
    await screen.findByText('This server has no enhanced replies');
    await pressButton('Back');
    await pressButton(CHAT_SHORTCUT);

    await sendChatMessage('hello');

    expect(api.getRequests('createChatReply')).toEqual([]);
    expect(screen.getByText('Replying from this phone')).toBeOnTheScreen();
  });
});
