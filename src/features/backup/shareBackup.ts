import {
  getStorageKey,
  listDatabaseNames,
  type Collection,
} from '../../storage/collection';
import { StorageWriteError } from '../../storage/errors';
import { getSchemaVersion, MIGRATIONS } from '../../storage/migrations';
import type { Stores } from '../../storage/stores';
import { getCalendarDate } from '../../utils/calendarDate';
import { runInTemporaryDirectory } from '../../utils/temporaryDirectory';
import { createBackupLogStore } from './backupLogStore';
import { assertBackupFits } from './limits';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  getDatabasePath,
  getFilePath,
  MANIFEST_PATH,
  type Manifest,
} from './schemas';

/** Shares the records of `collections` that are not device-only, and their files, as one zip. */
export async function shareBackup(
  stores: Stores,
  collections: Collection[],
): Promise<void> {
  const { archives, files, sharing } = stores.services;
  const now = new Date();
  await runInTemporaryDirectory(files, async directory => {
    const contentDirectory = `${directory}/content`;
    const zipPath = `${directory}/backup.zip`;
    const includedCollections = collections.filter(
      collection => !collection.isDeviceOnly,
    );
    const byteCount = await writeContent(
      stores,
      includedCollections,
      contentDirectory,
      now,
    ).catch(error => {
      throw new StorageWriteError('the backup directory', error);
    });
    await assertBackupFits(files, byteCount);
    await archives.createZip(contentDirectory, zipPath);
    await files.deletePath(contentDirectory);
    await sharing.shareFile({
      path: zipPath,
      fileName: `mynah-backup-${getCalendarDate(now)}.zip`,
      mimeType: 'application/zip',
    });
  });
  await stores
    .getStore(createBackupLogStore)
    .getState()
    .recordBackup(now.toISOString());
}

/** Returns the number of bytes written, without the manifest. */
async function writeContent(
  stores: Stores,
  collections: Collection[],
  directory: string,
  now: Date,
): Promise<number> {
  const { files } = stores.services;
  const manifest = createEmptyManifest(now);
  let byteCount = 0;
  for (const databaseName of listDatabaseNames(collections)) {
    const { content, fileNames } = await readDatabase(
      stores,
      collections.filter(
        collection => collection.databaseName === databaseName,
      ),
    );
    const databasePath = getDatabasePath(directory, databaseName);
    await files.writeFile(databasePath, JSON.stringify(content), 'utf8');
    manifest.databaseHashes[databaseName] =
      await files.getFileHash(databasePath);
    byteCount += await files.getFileSize(databasePath);
    for (const fileName of fileNames) {
      const sourcePath = stores.storedFiles.getPath(fileName);
      // One lost file must not prevent a backup of everything else.
      if (await files.hasPath(sourcePath)) {
        await files.copyFile(sourcePath, getFilePath(directory, fileName));
        manifest.fileHashes[fileName] = await files.getFileHash(sourcePath);
        byteCount += await files.getFileSize(sourcePath);
      }
    }
  }
  await files.writeFile(
    `${directory}/${MANIFEST_PATH}`,
    JSON.stringify(manifest),
    'utf8',
  );
  return byteCount;
}

async function readDatabase(
  { records }: Stores,
  collections: Collection[],
): Promise<{ content: Record<string, unknown>; fileNames: Set<string> }> {
  const content: Record<string, unknown> = {};
  const fileNames = new Set<string>();
  for (const collection of collections) {
    const keys = await records.listKeys(collection);
    for (const [key, record] of await records.getRecordsByKey(
      collection,
      keys,
    )) {
      content[getStorageKey(collection, key)] = record;
      collection.listFileNames?.(record).forEach(name => fileNames.add(name));
    }
  }
  return { content, fileNames };
}

function createEmptyManifest(now: Date): Manifest {
  return {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: getSchemaVersion(MIGRATIONS),
    createdAt: now.toISOString(),
    databaseHashes: {},
    fileHashes: {},
  };
}
