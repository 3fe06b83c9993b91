import type { DocumentPicker } from '../../src/services/fileTypes';
import { selectFile, writeCacheFile } from './fileInput';
import type { VirtualFileSystem } from './virtualFileSystem';

export function createDocumentPicker(files: VirtualFileSystem): DocumentPicker {
  return {
    async pickDocument() {
      const file = await selectFile('*/*');
      if (!file) {
        return null;
      }
      const path = await writeCacheFile(files, file);
      return { path, fileName: file.name, byteCount: file.size };
    },
  };
}
