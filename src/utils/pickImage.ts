import { i18n } from '../i18n/i18n';
import type { Stores } from '../storage/stores';
import { UserFacingError } from './UserFacingError';

export const MAX_IMAGE_WIDTH = 1600;

const IMAGE_TYPES = [
  { extension: 'jpg', mimeType: 'image/jpeg', signature: /^\xff\xd8\xff/ },
  { extension: 'png', mimeType: 'image/png', signature: /^\x89PNG/ },
  { extension: 'gif', mimeType: 'image/gif', signature: /^GIF8[79]a/ },
  { extension: 'webp', mimeType: 'image/webp', signature: /^RIFF.{4}WEBP/s },
];
/** Encodes 12 bytes, the length of the longest signature. */
const SIGNATURE_BASE64_LENGTH = 16;

export interface PickedImage {
  status: 'picked';
  fileName: string;
  width: number;
  height: number;
}

type PickImageResult =
  PickedImage | { status: 'cancelled' } | { status: 'denied' };

/**
 * Lets the user choose an image and moves it into `storedFiles`. The caller owns the stored file.
 * Rejects with a `UserFacingError` when the image is wider than `maxWidth` or of an unknown type.
 */
export async function pickImage(
  { services, storedFiles }: Pick<Stores, 'services' | 'storedFiles'>,
  maxWidth: number = MAX_IMAGE_WIDTH,
): Promise<PickImageResult> {
  const result = await services.imagePicker.pickImage(maxWidth);
  if (result.status !== 'picked') {
    return result;
  }
  const { path, width, height } = result;
  try {
    if (width > maxWidth) {
      throw new UserFacingError(i18n.t('image.tooWide', { maxWidth }));
    }
    // Android can write JPEG bytes under another extension, so `path` does not give the type.
    const base64 = await services.files.readFile(path, 'base64');
    const header = atob(base64.slice(0, SIGNATURE_BASE64_LENGTH));
    const type = IMAGE_TYPES.find(({ signature }) => signature.test(header));
    if (!type) {
      throw new UserFacingError(i18n.t('image.unsupportedType'));
    }
    const fileName = await storedFiles.importFile(path, type.extension);
    return { status: 'picked', fileName, width, height };
  } finally {
    await services.files.deletePath(path);
  }
}

/** Requires a `fileName` that `pickImage` returned. */
export function getImageMimeType(fileName: string): string {
  const type = IMAGE_TYPES.find(({ extension }) =>
    fileName.endsWith(`.${extension}`),
  );
  if (!type) {
    throw new Error(`fileName "${fileName}" has no image extension`);
  }
  return type.mimeType;
}
