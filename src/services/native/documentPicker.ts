import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker, FileSystem } from '../fileTypes';
import { convertUriToPath } from './fileUri';

/** Another app supplies the document's name, so it is never used in a path. */
const COPY_FILE_NAME = 'document';

async function selectDocument(): Promise<DocumentPickerResponse | null> {
  try {
    const [document] = await pick();
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export function createDocumentPicker(files: FileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const document = await selectDocument();
      if (!document) {
        return null;
      }
      // Each call copies into a new directory.
      const [copy] = await keepLocalCopy({
        files: [{ uri: document.uri, fileName: COPY_FILE_NAME }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      }
      const path = convertUriToPath(copy.localUri);
      return {
        path,
        fileName: document.name ?? COPY_FILE_NAME,
        // `document.size` is null when the provider does not report it.
        byteCount: await files.getFileSize(path),
      };
    },
  };
}
