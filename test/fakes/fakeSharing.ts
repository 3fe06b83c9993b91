import { decodeContent } from '../../dev/standIns/virtualFileSystem';
import type { SharedFile } from '../../src/services/fileTypes';
import type { FakeFileSystem } from './fakeFileSystem';

/** A file with its content at the time of sharing. */
interface CapturedFile extends SharedFile {
  bytes: Uint8Array;
  /** `bytes` decoded as UTF-8. */
  text: string;
}

export function createFakeSharing(files: FakeFileSystem) {
  const sharedFiles: CapturedFile[] = [];
  const sharedTexts: string[] = [];

  return {
    sharedFiles,
    sharedTexts,
    async shareFile(file: SharedFile) {
      const bytes = await files.readBytes(file.path);
      sharedFiles.push({ ...file, bytes, text: decodeContent(bytes, 'utf8') });
    },
    async shareText(text: string) {
      sharedTexts.push(text);
    },
  };
}
