import { formatByteCount } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { FileSystem } from '../../services/fileTypes';
import { UserFacingError } from '../../utils/UserFacingError';

const MAX_BACKUP_BYTE_COUNT = 2_000_000_000;

/** Throws unless a backup of `byteCount` unzipped bytes is within the limit and fits on the phone. */
export async function assertBackupFits(
  files: FileSystem,
  byteCount: number,
): Promise<void> {
  if (byteCount > MAX_BACKUP_BYTE_COUNT) {
    const maxSize = formatByteCount(MAX_BACKUP_BYTE_COUNT);
    throw new UserFacingError(i18n.t('backup:errors.tooLarge', { maxSize }));
  }
  if (byteCount > (await files.getFreeByteCount())) {
    throw new UserFacingError(
      i18n.t('backup:errors.noSpace', { size: formatByteCount(byteCount) }),
    );
  }
}
