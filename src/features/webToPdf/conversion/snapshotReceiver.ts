import { ConversionError } from './ConversionError';
import {
  snapshotMessageSchema,
  type PageSnapshot,
  type SnapshotMessage,
} from './snapshotProtocol';

export const MAX_SNAPSHOT_LENGTH = 16_000_000;

interface SnapshotListener {
  onLoad(): void;
  onSnapshot(snapshot: PageSnapshot): void;
  onError(error: unknown): void;
}

/** Returns a handler that validates a page's messages and joins their chunks into a snapshot. */
export function createSnapshotReceiver(
  token: string,
  listener: SnapshotListener,
): (data: string) => void {
  let html = '';
  let chunkCount = 0;

  function assertChunkCount(expectedCount: number): void {
    if (chunkCount !== expectedCount) {
      throw new Error(
        `Received ${chunkCount} chunks, expected ${expectedCount}`,
      );
    }
  }

  function handleMessage(message: SnapshotMessage): void {
    switch (message.type) {
      case 'loaded':
        listener.onLoad();
        break;
      case 'chunk':
        assertChunkCount(message.index);
        if (html.length + message.text.length > MAX_SNAPSHOT_LENGTH) {
          throw new ConversionError('pageTooLarge');
        }
        html += message.text;
        chunkCount += 1;
        break;
      case 'complete':
        assertChunkCount(message.chunkCount);
        listener.onSnapshot({ ...message.details, html });
        break;
      case 'failed':
        throw new ConversionError(message.reason);
    }
  }

  return data => {
    if (!data.startsWith(token)) {
      return;
    }
    try {
      handleMessage(
        snapshotMessageSchema.parse(JSON.parse(data.slice(token.length))),
      );
    } catch (error) {
      listener.onError(error);
    }
  };
}
