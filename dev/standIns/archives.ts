import { unzipSync, zipSync, type Zippable } from 'fflate';
import type { Archives } from '../../src/services/fileTypes';
import type { VirtualFileSystem } from './virtualFileSystem';

export function createArchives(files: VirtualFileSystem): Archives {
  return {
    async createZip(sourceDirectory, zipPath) {
      if (!(await files.hasPath(sourceDirectory))) {
        throw new Error(`No directory at path "${sourceDirectory}"`);
      }
      const entries: Zippable = {};
      for (const path of await files.listFilesRecursively(sourceDirectory)) {
        entries[path] = await files.readBytes(`${sourceDirectory}/${path}`);
      }
      await files.writeBytes(zipPath, zipSync(entries));
    },
    async extractZip(zipPath, targetDirectory) {
      const entries = unzipSync(await files.readBytes(zipPath));
      for (const [path, bytes] of Object.entries(entries)) {
        if (path.split('/').includes('..')) {
          throw new Error(
            `Zip entry "${path}" is outside the target directory`,
          );
        }
        if (!path.endsWith('/')) {
          await files.writeBytes(`${targetDirectory}/${path}`, bytes);
        }
      }
    },
    async getUncompressedSize(zipPath) {
      let byteCount = 0;
      // A filter that rejects every entry reads the headers without inflating anything.
      unzipSync(await files.readBytes(zipPath), {
        filter(entry) {
          byteCount += entry.originalSize;
          return false;
        },
      });
      return byteCount;
    },
  };
}
