import type { FileSystem } from '../services/fileTypes';
import { createId } from './createId';

/** Runs `operation` with the path of a new cache directory, and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  files: FileSystem,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${files.cacheDirectory}/${createId()}`;
  try {
    return await operation(directory);
  } finally {
    await files.deletePath(directory);
  }
}
