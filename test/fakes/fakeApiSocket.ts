import type { ApiSocketListeners } from '../../src/api/apiClient';

export type FakeApiSocket = ReturnType<typeof createFakeApiSocket>;

/** An `ApiSocket` whose `emit` methods act as the server. */
export function createFakeApiSocket(
  path: string,
  listeners: ApiSocketListeners,
) {
  function assertOpen() {
    if (socket.state !== 'open') {
      throw new Error(`Socket ${path} is ${socket.state}, expected open`);
    }
  }

  const socket = {
    path,
    state: 'connecting' as 'connecting' | 'open' | 'closed',
    sentMessages: [] as string[],

    send(text: string) {
      assertOpen();
      socket.sentMessages.push(text);
    },
    close() {
      socket.emitClose();
    },

    emitOpen() {
      socket.state = 'open';
      listeners.onOpen();
    },
    /** Delivers `message` as JSON text. */
    emitMessage(message: unknown) {
      assertOpen();
      listeners.onMessage(JSON.stringify(message));
    },
    emitClose() {
      if (socket.state !== 'closed') {
        socket.state = 'closed';
        listeners.onClose();
      }
    },
  };
  return socket;
}
