import BlobUtil from 'react-native-blob-util';
import type { FileSystem } from '../fileTypes';
import { convertPathToUri } from './fileUri';

const { fs } = BlobUtil;

async function createDirectory(directory: string): Promise<void> {
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir rejects an existing directory. Checking first would race with a concurrent write.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

async function deletePath(path: string): Promise<void> {
  // Android's unlink rejects a missing path.
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/**
 * Creates the parent directory of `path` and deletes any file at `path`:
 * iOS refuses to copy or move onto a file, and Android appends to an archive.
 */
export async function prepareTargetPath(path: string): Promise<void> {
  await createDirectory(path.slice(0, path.lastIndexOf('/')));
  await deletePath(path);
}

async function assertFileExists(path: string): Promise<void> {
  if (!(await fs.exists(path))) {
    throw new Error(`No file at path "${path}"`);
  }
}

export function createFileSystem(): FileSystem {
  return {
    documentDirectory: fs.dirs.DocumentDir,
    cacheDirectory: fs.dirs.CacheDir,
    // For invalid UTF-8, Android substitutes U+FFFD and iOS resolves with no value.
    readFile: async (path, encoding) =>
      (await fs.readFile(path, encoding)) ?? '\uFFFD',
    async writeFile(path, content, encoding) {
      await fs.writeFile(path, content, encoding);
    },
    async copyFile(sourcePath, targetPath) {
      await assertFileExists(sourcePath);
      await prepareTargetPath(targetPath);
      await fs.cp(sourcePath, targetPath);
    },
    async moveFile(sourcePath, targetPath) {
      await assertFileExists(sourcePath);
      await prepareTargetPath(targetPath);
      await fs.mv(sourcePath, targetPath);
    },
    deletePath,
    hasPath: path => fs.exists(path),
    async listDirectory(directory) {
      return (await fs.isDir(directory)) ? fs.ls(directory) : [];
    },
    async getFileSize(path) {
      return (await fs.stat(path)).size;
    },
    getFileHash: path => fs.hash(path, 'sha256'),
    async getFreeByteCount() {
      // iOS reports the number `free`, and Android the string `internal_free`.
      const usage = await fs.df();
      return Number(usage.free ?? usage.internal_free);
    },
    getFileUri: async path => convertPathToUri(path),
  };
}
