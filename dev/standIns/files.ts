import { createStore, delMany, get, keys, set } from 'idb-keyval';
import {
  createVirtualFileSystem,
  type VirtualFileSystem,
} from './virtualFileSystem';

export function createFileSystem(): VirtualFileSystem {
  const store = createStore('mynah-files', 'files');

  return createVirtualFileSystem({
    getBytes: path => get(path, store),
    setBytes: (path, bytes) => set(path, bytes, store),
    deleteFiles: paths => delMany(paths, store),
    listPaths: () => keys<string>(store),
    digestSha256: async bytes =>
      new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async getFileUri(path) {
      // As on a phone, a missing file has a URI that fails to load.
      const bytes = await get<BlobPart>(path, store);
      return URL.createObjectURL(new Blob(bytes ? [bytes] : []));
    },
  });
}
