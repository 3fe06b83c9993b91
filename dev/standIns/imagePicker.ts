import type { ImagePicker } from '../../src/services/fileTypes';
import { selectFile, writeCacheFile } from './fileInput';
import type { VirtualFileSystem } from './virtualFileSystem';

async function drawResizedImage(
  file: File,
  maxWidth: number,
): Promise<OffscreenCanvas> {
  const bitmap = await createImageBitmap(file);
  const width = Math.min(bitmap.width, maxWidth);
  const height = Math.ceil((bitmap.height * width) / bitmap.width);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas;
}

export function createImagePicker(files: VirtualFileSystem): ImagePicker {
  return {
    async pickImage(maxWidth) {
      const file = await selectFile('image/*');
      if (!file) {
        return { status: 'cancelled' };
      }
      const canvas = await drawResizedImage(file, maxWidth);
      const image = await canvas.convertToBlob({
        type: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
        quality: 0.8,
      });
      const path = await writeCacheFile(files, image);
      return {
        status: 'picked',
        path,
        width: canvas.width,
        height: canvas.height,
      };
    },
  };
}
