import type { ApiClient, ApiSocket } from '../../api/apiClient';
import { getApiSchema } from '../../api/apiSchemas';
import type { ApiSchema } from '../../api/apiTypes';
import { getRetryDelayMs } from '../members';

const READY_TIMEOUT_MS = 20_000;

export type ConnectEvent = ApiSchema<'ConnectEvent'>;

interface ConnectionOptions {
  api: ApiClient;
  onEvent(event: ConnectEvent): void;
  /** Called when a socket drops or fails to open, so events may have been missed. */
  onInterruption(): void;
}

interface EventStreamOptions extends ConnectionOptions {
  fetchToken(signal: AbortSignal): Promise<string>;
}

/** Keeps a socket open, reconnecting with backoff. Returns the function that closes it. */
export function openEventStream({
  fetchToken,
  ...options
}: EventStreamOptions): () => void {
  const controller = new AbortController();
  let closeConnection: (() => void) | undefined;
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  async function connectSocket(): Promise<void> {
    const token = await fetchToken(controller.signal).catch(() => null);
    if (controller.signal.aborted) {
      return;
    }
    if (token === null) {
      scheduleReconnection();
      return;
    }
    closeConnection = openConnection(token, {
      api: options.api,
      onEvent(event) {
        failureCount = 0;
        options.onEvent(event);
      },
      onInterruption() {
        scheduleReconnection();
        options.onInterruption();
      },
    });
  }

  function scheduleReconnection(): void {
    failureCount += 1;
    reconnectionTimer = setTimeout(
      connectSocket,
      getRetryDelayMs(failureCount),
    );
  }

  void connectSocket();
  return () => {
    controller.abort();
    clearTimeout(reconnectionTimer);
    closeConnection?.();
  };
}

/** Opens one socket and authenticates it with `token`. Returns the function that closes it. */
function openConnection(
  token: string,
  { api, onEvent, onInterruption }: ConnectionOptions,
): () => void {
  let isClosed = false;
  const readyTimer = setTimeout(interruptConnection, READY_TIMEOUT_MS);
  const socket: ApiSocket = api.openSocket('/events', {
    // Android ignores `close` while connecting, and opens the socket afterwards.
    onOpen: () => (isClosed ? socket.close() : socket.send(token)),
    onMessage(text) {
      const event = parseEvent(text);
      if (event && !isClosed) {
        clearTimeout(readyTimer);
        onEvent(event);
      }
    },
    onClose: interruptConnection,
  });

  function closeConnection(): void {
    isClosed = true;
    clearTimeout(readyTimer);
    socket.close();
  }

  function interruptConnection(): void {
    if (!isClosed) {
      closeConnection();
      onInterruption();
    }
  }

  return closeConnection;
}

/** Returns null for a frame that this version does not know. */
function parseEvent(text: string): ConnectEvent | null {
  try {
    return getApiSchema('ConnectEvent').parse(JSON.parse(text));
  } catch {
    return null;
  }
}
