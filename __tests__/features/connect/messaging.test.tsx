import { screen, waitFor, within } from '@testing-library/react-native';
import { waitMilliseconds } from '../../../src/utils/waitMilliseconds';
import { buildMessage, buildPage } from '../../../test/communityRecords';
import { createConnectServices, emitEvent } from '../../../test/connect';
import {
  NO_CONNECTION_TEXT,
  sendText,
  setAppState,
} from '../../../test/members';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  renderTool,
} from '../../../test/renderApp';

async function openThread() {
  const connect = await createConnectServices('instructor');
  connect.addIncomingMessage('Good evening');
  await renderTool('Connect', connect.services);
  await emitEvent(connect.api, 'ready');
  await pressButton(/Grace/);
  await screen.findByText('Good evening');
  return connect;
}

test('counts a new message on the Home tile', async () => {
  const { services, api, request, addIncomingMessage } =
    await createConnectServices();
  await renderApp(services);
  await emitEvent(api, 'ready');

  addIncomingMessage('Good evening');
  await emitEvent(api, 'message_created', request.id);

  const tile = within(screen.getByRole('button', { name: /Connect/ }));
  expect(await tile.findByText('1')).toBeOnTheScreen();
});

test('shows a thread’s unread count in the inbox', async () => {
  const { services, addIncomingMessage } =
    await createConnectServices('instructor');
  addIncomingMessage('Good evening');
  addIncomingMessage('Are you there?');

  await renderTool('Connect', services);

  expect(await screen.findByLabelText('Unread messages: 2')).toBeOnTheScreen();
});

test('marks the messages of an open thread as read', async () => {
  const { request } = await openThread();

  await waitFor(() => expect(request.unreadCount).toBe(0));
});

test('shows a live message, downloading only what is new', async () => {
  const { api, request, addIncomingMessage } = await openThread();

  addIncomingMessage('Are you there?');
  await emitEvent(api, 'message_created', request.id);

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
  expect(api.getRequests('listMessages').at(-1).query.afterSequence).toBe(1);
});

test('loads older messages that were requested during a refresh', async () => {
  const { api, request } = await openThread();
  api.setSuccess('listMessages', async ({ query }) => {
    await waitMilliseconds(1000);
    return query.cursor
      ? buildPage([buildMessage({ text: 'Older' })])
      : buildPage([buildMessage({ sequence: 50 })], 'before-50');
  });
  await emitEvent(api, 'message_created', request.id);
  await advanceTime(1000);
  await emitEvent(api, 'message_created', request.id);

  await pressButton('Show more');

  expect(
    await screen.findByText('Older', {}, { timeout: 3000 }),
  ).toBeOnTheScreen();
});

test('closes the socket in the background and catches up on returning', async () => {
  const { api, addIncomingMessage } = await openThread();
  await setAppState('background');
  addIncomingMessage('Are you there?');

  await setAppState('active');

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
  expect(api.sockets.map(socket => socket.state)).toEqual([
    'closed',
    'connecting',
  ]);
});

test('receives a message within 30 s when the socket has silently died', async () => {
  const { addIncomingMessage } = await openThread();
  addIncomingMessage('Are you there?');

  await advanceTime(30_000);

  expect(await screen.findByText('Are you there?')).toBeOnTheScreen();
});

test('sends a failed message on Retry, and shows it once', async () => {
  const { api, member, addMessage } = await openThread();
  api.setUnreachable('sendMessage');
  await sendText('Message', 'Hello Grace');
  await screen.findByText('Not sent yet.');
  api.setSuccess('sendMessage', ({ body }) =>
    addMessage({ ...(body as object), senderId: member.id }),
  );

  await pressButton('Retry');
  await waitFor(() =>
    expect(screen.queryByText(/Not sent|Sending/)).toBeNull(),
  );

  expect(screen.getAllByText('Hello Grace')).toHaveLength(1);
});

test('marks a thread that holds an unsent message in the inbox', async () => {
  const { api } = await openThread();
  api.setUnreachable('sendMessage');
  await sendText('Message', 'Hello Grace');

  await pressButton('Back');

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
});

test('keeps a message whose thread no longer exists in the inbox', async () => {
  const { api, requests } = await openThread();
  requests.pop();
  api.setRefusal('sendMessage', 'not_found', { status: 404 });
  await sendText('Message', 'Hello Grace');

  await pressButton('Back');

  expect(await screen.findByText('Hello Grace')).toBeOnTheScreen();
});

describe('when the other member deletes their membership', () => {
  async function deleteOtherMember({ api, request }) {
    Object.assign(request, {
      status: 'withdrawn',
      studentId: null,
      otherMember: null,
      lastMessage: null,
    });
    api.setSuccess('listMessages', buildPage([]));
    api.setRefusal('sendMessage', 'request_not_accepted');
    await emitEvent(api, 'request_changed', request.id);
    await screen.findByText('Former member');
  }

  test('their messages leave the thread', async () => {
    await deleteOtherMember(await openThread());

    await waitFor(() => expect(screen.queryByText('Good evening')).toBeNull());
  });

  test('a queued message keeps its text', async () => {
    const connect = await openThread();
    connect.api.setUnreachable('sendMessage');
    await sendText('Message', 'Hello Grace');

    await deleteOtherMember(connect);
    await advanceTime(2000);

    expect(await screen.findByText(/^Not sent\./)).toBeOnTheScreen();
    expect(screen.getByText('Hello Grace')).toBeOnTheScreen();
  });
});

test('becomes read-only when the other side ends the thread', async () => {
  const { api, request } = await openThread();

  request.status = 'withdrawn';
  await emitEvent(api, 'request_changed', request.id);

  expect(
    await screen.findByText(/This conversation has ended/),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('keeps a half-typed message when the other side ends the thread', async () => {
  const { api, request } = await openThread();
  await fillField('Message', 'One more thing');

  request.status = 'withdrawn';
  await emitEvent(api, 'request_changed', request.id);
  await screen.findByText(/This conversation has ended/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('One more thing');
});

test('shows a ban as soon as the server announces it', async () => {
  const { api } = await openThread();

  api.setRefusal('getRequest', 'banned', { status: 403 });
  await emitEvent(api, 'membership_ended');

  expect(
    await screen.findByText('You have been banned from the community'),
  ).toBeOnTheScreen();
});

test('opens a thread offline after a restart', async () => {
  const { services } = await openThread();
  screen.unmount();
  services.connectivity.setOnline(false);

  await renderTool('Connect', services);
  await pressButton(/Grace/);

  expect(await screen.findByText('Good evening')).toBeOnTheScreen();
  expect(screen.getByText(NO_CONNECTION_TEXT)).toBeOnTheScreen();
});
