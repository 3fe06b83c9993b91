import { formatByteCount } from '../i18n/formatters';
import { i18n } from '../i18n/i18n';
import type { Services } from '../services/types';
import { runInTemporaryDirectory } from './temporaryDirectory';
import { UserFacingError } from './UserFacingError';

export const MAX_TEXT_FILE_BYTE_COUNT = 10_000_000;

interface TextFile {
  fileName: string;
  text: string;
}

/** Lets the user choose a UTF-8 text file. Returns null when they cancel. */
export async function pickTextFile({
  documentPicker,
  files,
}: Pick<Services, 'documentPicker' | 'files'>): Promise<TextFile | null> {
  const document = await documentPicker.pickDocument();
  if (document === null) {
    return null;
  }
  try {
    if (document.byteCount > MAX_TEXT_FILE_BYTE_COUNT) {
      const maxSize = formatByteCount(MAX_TEXT_FILE_BYTE_COUNT);
      throw new UserFacingError(i18n.t('errors.fileTooLarge', { maxSize }));
    }
    const text = await files.readFile(document.path, 'utf8');
    // Invalid UTF-8 decodes to U+FFFD, and UTF-16 decodes to text with NUL characters.
    if (text.includes('\uFFFD') || text.includes('\0')) {
      throw new UserFacingError(i18n.t('errors.fileNotUtf8'));
    }
    return { fileName: document.fileName, text: text.replace(/^\uFEFF/, '') };
  } finally {
    await files.deletePath(document.path);
  }
}

export function shareTextFile(
  { files, sharing }: Pick<Services, 'files' | 'sharing'>,
  { fileName, text, mimeType }: TextFile & { mimeType: string },
): Promise<void> {
  return runInTemporaryDirectory(files, async directory => {
    const path = `${directory}/export`;
    await files.writeFile(path, text, 'utf8');
    await sharing.shareFile({ path, fileName, mimeType });
  });
}
