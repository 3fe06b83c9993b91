import { strFromU8, strToU8 } from 'fflate';
import type { FileEncoding, FileSystem } from '../../src/services/fileTypes';

/** File contents by absolute path. A directory exists while a file is under it. */
export interface ByteStore {
  getBytes(path: string): Promise<Uint8Array | undefined>;
  setBytes(path: string, bytes: Uint8Array): Promise<void>;
  deleteFiles(paths: string[]): Promise<void>;
  listPaths(): Promise<string[]>;
  digestSha256(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
  getFreeByteCount(): Promise<number>;
  getFileUri(path: string): Promise<string>;
}

export interface VirtualFileSystem extends FileSystem {
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Returns the sorted paths, relative to `directory`, of the files at any depth under it. */
  listFilesRecursively(directory: string): Promise<string[]>;
}

const USE_LATIN1 = true;

export function encodeContent(
  content: string,
  encoding: FileEncoding,
): Uint8Array {
  return encoding === 'base64'
    ? strToU8(atob(content), USE_LATIN1)
    : strToU8(content);
}

export function decodeContent(
  bytes: Uint8Array,
  encoding: FileEncoding,
): string {
  // `ignoreBOM` keeps a byte order mark in the text, as Android does.
  return encoding === 'base64'
    ? btoa(strFromU8(bytes, USE_LATIN1))
    : new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
}

/** The file system of the preview (over IndexedDB) and of the tests (over a Map). */
export function createVirtualFileSystem(store: ByteStore): VirtualFileSystem {
  async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await store.getBytes(path);
    if (!bytes) {
      throw new Error(`No file at path "${path}"`);
    }
    return new Uint8Array(bytes);
  }

  async function listTreePaths(rootPath: string): Promise<string[]> {
    const paths = await store.listPaths();
    return paths.filter(
      path => path === rootPath || path.startsWith(`${rootPath}/`),
    );
  }

  async function listFilesRecursively(directory: string): Promise<string[]> {
    return (await listTreePaths(directory))
      .filter(path => path !== directory)
      .map(path => path.slice(directory.length + 1))
      .sort();
  }

  async function copyFile(
    sourcePath: string,
    targetPath: string,
  ): Promise<void> {
    await store.setBytes(targetPath, await readBytes(sourcePath));
  }

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    readBytes,
    writeBytes: store.setBytes,
    readFile: async (path, encoding) =>
      decodeContent(await readBytes(path), encoding),
    writeFile: async (path, content, encoding) =>
      store.setBytes(path, encodeContent(content, encoding)),
    copyFile,
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await store.deleteFiles([sourcePath]);
    },
    deletePath: async path => store.deleteFiles(await listTreePaths(path)),
    hasPath: async path => (await listTreePaths(path)).length > 0,
    listFilesRecursively,
    async listDirectory(directory) {
      const paths = await listFilesRecursively(directory);
      return [...new Set(paths.map(path => path.replace(/\/.*/, '')))];
    },
    getFileSize: async path => (await readBytes(path)).length,
    async getFileHash(path) {
      const digest = await store.digestSha256(await readBytes(path));
      return Array.from(digest, byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },
    getFreeByteCount: store.getFreeByteCount,
    getFileUri: store.getFileUri,
  };
}
