import { randomUUID } from 'node:crypto';
import type { ImagePickerResult } from '../../src/services/fileTypes';
import type { FakeFileSystem } from './fakeFileSystem';

const ONE_PIXEL_PNG: Uint8Array = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4vV8FAASXAd8c46DaAAAAAElFTkSuQmCC',
  'base64',
);

/** Each pick takes the next queued outcome. With an empty queue, the user cancels. */
export function createFakeImagePicker(files: FakeFileSystem) {
  const outcomes: (() => ImagePickerResult)[] = [];
  const requestedMaxWidths: number[] = [];

  return {
    requestedMaxWidths,
    async pickImage(maxWidth: number): Promise<ImagePickerResult> {
      requestedMaxWidths.push(maxWidth);
      return outcomes.shift()?.() ?? { status: 'cancelled' };
    },
    /** `width` and `height` are reported as given, whatever `maxWidth` is. */
    queueImage({ bytes = ONE_PIXEL_PNG, width = 1, height = 1 } = {}) {
      outcomes.push(() => {
        const path = `${files.cacheDirectory}/${randomUUID()}`;
        files.seedFile(path, bytes);
        return { status: 'picked', path, width, height };
      });
    },
    queueDenial() {
      outcomes.push(() => ({ status: 'denied' }));
    },
    queueFailure() {
      outcomes.push(() => {
        throw new Error('Simulated failure of pickImage');
      });
    },
  };
}
