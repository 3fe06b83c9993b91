import { z } from 'zod';
import type { FileSystem } from '../services/fileTypes';
import { createId } from '../utils/createId';
import { StorageWriteError } from './errors';

/** How a record refers to a file: `<uuid>.<extension>`, which cannot leave the files directory. */
export const storedFileNameSchema = z
  .string()
  .regex(/^[0-9a-f-]{36}\.[a-z0-9]{1,5}$/);

export interface StoredFiles {
  getPath(fileName: string): string;
  /** Moves `sourcePath` into the dataset and returns its new file name. */
  importFile(sourcePath: string, extension: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
}

export function createStoredFiles(
  files: FileSystem,
  directory: string,
): StoredFiles {
  function getPath(fileName: string): string {
    return `${directory}/${storedFileNameSchema.parse(fileName)}`;
  }

  return {
    getPath,
    async importFile(sourcePath, extension) {
      const fileName = `${createId()}.${extension}`;
      try {
        await files.moveFile(sourcePath, getPath(fileName));
      } catch (error) {
        throw new StorageWriteError(`file ${fileName}`, error);
      }
      return fileName;
    },
    deleteFile: fileName => files.deletePath(getPath(fileName)),
  };
}
