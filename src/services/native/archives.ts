import { getUncompressedSize, unzip, zip } from 'react-native-zip-archive';
import type { Archives } from '../fileTypes';
import { prepareTargetPath } from './files';

export function createArchives(): Archives {
  return {
    async createZip(sourceDirectory, zipPath) {
      await prepareTargetPath(zipPath);
      await zip(sourceDirectory, zipPath);
    },
    async extractZip(zipPath, targetDirectory) {
      await unzip(zipPath, targetDirectory);
    },
    getUncompressedSize: zipPath => getUncompressedSize(zipPath),
  };
}
