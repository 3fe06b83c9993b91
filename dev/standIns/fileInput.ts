import { createId } from '../../src/utils/createId';
import type { VirtualFileSystem } from './virtualFileSystem';

/** Opens the browser's file chooser for the MIME types in `accept`. Returns null when the user cancels. */
export function selectFile(accept: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.hidden = true;
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);

  return new Promise(resolve => {
    function handleClose(): void {
      resolve(input.files?.[0] ?? null);
      input.remove();
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

/** Writes `blob` to a new file in the cache directory and returns its path. */
export async function writeCacheFile(
  files: VirtualFileSystem,
  blob: Blob,
): Promise<string> {
  const path = `${files.cacheDirectory}/${createId()}`;
  await files.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
  return path;
}
