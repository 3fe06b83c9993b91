import type { SharedFile } from '../services/fileTypes';
import type { Services } from '../services/types';
import { runInTemporaryDirectory } from './temporaryDirectory';

interface ZipContent {
  fileName: string;
  /** Writes the files of the archive under `directory`, which becomes its root. */
  writeEntries(directory: string): Promise<void>;
}

/** Builds a zip in the cache, runs `operation` with it, and deletes it afterwards. */
export function runWithTemporaryZip<Result>(
  { files, archives }: Pick<Services, 'files' | 'archives'>,
  { fileName, writeEntries }: ZipContent,
  operation: (zip: SharedFile) => Promise<Result>,
): Promise<Result> {
  return runInTemporaryDirectory(files, async directory => {
    const entryDirectory = `${directory}/entries`;
    const path = `${directory}/archive.zip`;
    await writeEntries(entryDirectory);
    await archives.createZip(entryDirectory, path);
    return operation({ path, fileName, mimeType: 'application/zip' });
  });
}
