import { createHash } from 'node:crypto';
import { createVirtualFileSystem } from '../../dev/standIns/virtualFileSystem';
import { convertPathToUri } from '../../src/services/native/fileUri';
import { createWriteFailures } from './writeFailures';

const DEFAULT_CAPACITY = 8 * 1024 ** 3;

/** A write is the creation of one file: by writing, copying, moving, zipping or extracting. */
export function createFakeFileSystem() {
  const contents = new Map<string, Uint8Array>();
  const { countWrite, ...writeControls } = createWriteFailures();
  let freeByteCount = DEFAULT_CAPACITY;

  function deleteFile(path: string) {
    freeByteCount += contents.get(path)?.length ?? 0;
    contents.delete(path);
  }

  const files = createVirtualFileSystem({
    getBytes: async path => contents.get(path),
    async setBytes(path, bytes) {
      countWrite();
      if (bytes.length > freeByteCount) {
        throw new Error(`No space for ${bytes.length} bytes at path "${path}"`);
      }
      deleteFile(path);
      contents.set(path, bytes);
      freeByteCount -= bytes.length;
    },
    deleteFiles: async paths => paths.forEach(deleteFile),
    listPaths: async () => [...contents.keys()],
    digestSha256: async bytes => createHash('sha256').update(bytes).digest(),
    getFreeByteCount: async () => freeByteCount,
    getFileUri: async path => convertPathToUri(path),
  });

  return {
    ...files,
    ...writeControls,
    /** Creates a file as the system would: it does not count as a write and cannot fail. */
    seedFile(path: string, bytes: Uint8Array) {
      contents.set(path, bytes);
    },
    setFreeByteCount(byteCount: number) {
      freeByteCount = byteCount;
    },
    /** Returns the sorted absolute paths of all files. */
    listPaths: () => [...contents.keys()].sort(),
  };
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;
