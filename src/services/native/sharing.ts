import Share from 'react-native-share';
import { createId } from '../../utils/createId';
import type { FileSystem, Sharing } from '../fileTypes';
import { convertPathToUri } from './fileUri';

/** A file name holds 255 bytes, and a code point takes up to 4. */
const MAX_BASE_NAME_LENGTH = 60;
const RESERVED_CHARACTERS = /[\\/:*?"<>|\p{Cc}]/gu;

/** Makes `fileName`, which may contain a user's title, a valid path segment. */
function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(RESERVED_CHARACTERS, '_');
  const extensionIndex = safeName.search(/(\.\w{1,10})?$/);
  const baseName = [...safeName.slice(0, extensionIndex)]
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('');
  return baseName + safeName.slice(extensionIndex);
}

export function createSharing(files: FileSystem): Sharing {
  // Android's file provider exposes only the cache directory.
  const copiesDirectory = `${files.cacheDirectory}/shared`;
  let hasDeletedOldCopies = false;

  return {
    async shareFile({ path, fileName, mimeType }) {
      // The receiving app may read a copy after the sheet closes, so copies last until a later launch.
      if (!hasDeletedOldCopies) {
        hasDeletedOldCopies = true;
        await files.deletePath(copiesDirectory);
      }
      // The `filename` option does not apply to local files, so the copy carries the name.
      const copyPath = `${copiesDirectory}/${createId()}/${sanitizeFileName(fileName)}`;
      await files.copyFile(path, copyPath);
      await Share.open({
        url: convertPathToUri(copyPath),
        type: mimeType,
        failOnCancel: false,
      });
    },
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
