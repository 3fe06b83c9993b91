import { i18n } from '../../i18n/i18n';
import type { FileSystem } from '../../services/fileTypes';
import type { Services } from '../../services/types';
import { getSchemaVersion, MIGRATIONS } from '../../storage/migrations';
import { UserFacingError } from '../../utils/UserFacingError';
import { assertBackupFits } from './limits';
import {
  BACKUP_FORMAT_VERSION,
  getDatabasePath,
  getFilePath,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from './schemas';

export function refuseBackup(
  reason: 'unreadable' | 'foreign' | 'newer' | 'damaged',
): never {
  throw new UserFacingError(i18n.t(`backup:errors.${reason}`));
}

/** Unzips a backup into `directory`, verifies every entry's digest, and returns its manifest. */
export async function extractBackup(
  { archives, files }: Services,
  zipPath: string,
  directory: string,
): Promise<Manifest> {
  const byteCount = await archives
    .getUncompressedSize(zipPath)
    .catch(() => refuseBackup('unreadable'));
  await assertBackupFits(files, byteCount);
  await archives
    .extractZip(zipPath, directory)
    .catch(() => refuseBackup('unreadable'));

  const manifest = await readManifest(files, `${directory}/${MANIFEST_PATH}`);
  for (const [name, hash] of Object.entries(manifest.databaseHashes)) {
    await verifyHash(files, getDatabasePath(directory, name), hash);
  }
  for (const [name, hash] of Object.entries(manifest.fileHashes)) {
    await verifyHash(files, getFilePath(directory, name), hash);
  }
  return manifest;
}

async function readManifest(
  files: FileSystem,
  path: string,
): Promise<Manifest> {
  if (!(await files.hasPath(path))) {
    refuseBackup('foreign');
  }
  const content: unknown = await files
    .readFile(path, 'utf8')
    .then(JSON.parse)
    .catch(() => refuseBackup('damaged'));
  const header =
    manifestHeaderSchema.safeParse(content).data ?? refuseBackup('foreign');
  if (
    header.formatVersion > BACKUP_FORMAT_VERSION ||
    header.schemaVersion > getSchemaVersion(MIGRATIONS)
  ) {
    refuseBackup('newer');
  }
  return manifestSchema.safeParse(content).data ?? refuseBackup('damaged');
}

async function verifyHash(
  files: FileSystem,
  path: string,
  expectedHash: string,
): Promise<void> {
  if (
    !(await files.hasPath(path)) ||
    (await files.getFileHash(path)) !== expectedHash
  ) {
    refuseBackup('damaged');
  }
}
