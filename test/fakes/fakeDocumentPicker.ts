import { randomUUID } from 'node:crypto';
import type { PickedDocument } from '../../src/services/fileTypes';
import type { FakeFileSystem } from './fakeFileSystem';

/** Each pick takes the next queued outcome. With an empty queue, the user cancels. */
export function createFakeDocumentPicker(files: FakeFileSystem) {
  const outcomes: (() => PickedDocument)[] = [];

  return {
    pickDocument: async () => outcomes.shift()?.() ?? null,
    queueDocument(fileName: string, content: string | Uint8Array) {
      outcomes.push(() => {
        const path = `${files.cacheDirectory}/${randomUUID()}`;
        const bytes = Buffer.from(content);
        files.seedFile(path, bytes);
        return { path, fileName, byteCount: bytes.length };
      });
    },
    queueFailure() {
      outcomes.push(() => {
        throw new Error('Simulated failure of pickDocument');
      });
    },
  };
}
