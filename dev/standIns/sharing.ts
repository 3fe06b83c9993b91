import type { SharedFile, Sharing } from '../../src/services/fileTypes';
import type { VirtualFileSystem } from './virtualFileSystem';

export async function readBrowserFile(
  files: VirtualFileSystem,
  { path, fileName, mimeType }: SharedFile,
): Promise<File> {
  return new File([await files.readBytes(path)], fileName, { type: mimeType });
}

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createSharing(files: VirtualFileSystem): Sharing {
  return {
    shareFile: async file => downloadFile(await readBrowserFile(files, file)),
    shareText: async text =>
      downloadFile(new File([text], 'shared-text.txt', { type: 'text/plain' })),
  };
}
