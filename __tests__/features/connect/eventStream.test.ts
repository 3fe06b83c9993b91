import { openEventStream } from '../../../src/features/connect/eventStream';
import { createFakeApiClient } from '../../../test/fakes/fakeApiClient';

const READY_EVENT = { type: 'ready', requestId: null };

async function openStream(fetchToken = jest.fn(async () => 'signed-token')) {
  jest.useFakeTimers();
  const api = createFakeApiClient();
  const onEvent = jest.fn();
  const closeStream = openEventStream({
    api,
    fetchToken,
    onEvent,
    onInterruption: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { sockets: api.sockets, fetchToken, onEvent, closeStream };
}

test('sends the token as the first frame, not in the path', async () => {
  const { sockets } = await openStream();

  sockets[0].emitOpen();

  expect(sockets[0]).toMatchObject({
    path: '/events',
    sentMessages: ['signed-token'],
  });
});

test('reconnects with a new token 2 s after a drop', async () => {
  const { sockets, fetchToken } = await openStream();

  sockets[0].emitClose();
  await jest.advanceTimersByTimeAsync(2000);

  expect(sockets).toHaveLength(2);
  expect(fetchToken).toHaveBeenCalledTimes(2);
});

test('doubles the delay while the server is unreachable', async () => {
  const { fetchToken } = await openStream(
    jest.fn().mockRejectedValue(new Error('Simulated failure')),
  );

  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);

  expect(fetchToken).toHaveBeenCalledTimes(4);
});

test('replaces a socket that sends nothing within 20 s', async () => {
  const { sockets } = await openStream();

  await jest.advanceTimersByTimeAsync(22_000);

  expect(sockets.map(socket => socket.state)).toEqual(['closed', 'connecting']);
});

test('closes a socket that opens after the stream was closed', async () => {
  const { sockets, closeStream } = await openStream();

  closeStream();
  sockets[0].emitOpen();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets).toMatchObject([{ state: 'closed', sentMessages: [] }]);
});

test('ignores an unknown event type', async () => {
  const { sockets, onEvent } = await openStream();
  sockets[0].emitOpen();

  sockets[0].emitMessage({ type: 'typing', requestId: null });
  sockets[0].emitMessage(READY_EVENT);

  expect(onEvent.mock.calls).toEqual([[READY_EVENT]]);
});
