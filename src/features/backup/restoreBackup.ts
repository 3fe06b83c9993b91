import type { FileSystem } from '../../services/fileTypes';
import {
  createWrite,
  listDatabaseNames,
  type Collection,
} from '../../storage/collection';
import {
  createInactiveDataset,
  deleteInactiveDatasets,
  switchDataset,
  type Dataset,
} from '../../storage/dataset';
import { MIGRATIONS } from '../../storage/migrations';
import { RecordStorage } from '../../storage/RecordStorage';
import type { Stores } from '../../storage/stores';
import { runInTemporaryDirectory } from '../../utils/temporaryDirectory';
import { extractBackup, refuseBackup } from './extractBackup';
import {
  databaseContentSchema,
  getDatabasePath,
  getFilePath,
  type Manifest,
} from './schemas';

export interface BackupSummary {
  createdAt: string;
  recordCounts: Map<Collection, number>;
}

/**
 * Loads the backup at `zipPath` into a new dataset and, if `confirmReplace`
 * agrees, activates it. Returns whether it did. The active dataset is only read.
 */
export async function restoreBackup(
  stores: Stores,
  collections: Collection[],
  zipPath: string,
  confirmReplace: (summary: BackupSummary) => Promise<boolean>,
): Promise<boolean> {
  const { services } = stores;
  const databaseNames = listDatabaseNames(collections);
  const dataset = await createInactiveDataset(services);
  let isActivated = false;
  try {
    const createdAt = await runInTemporaryDirectory(
      services.files,
      async directory => {
        const manifest = await extractBackup(services, zipPath, directory);
        if (
          Object.keys(manifest.databaseHashes).some(
            name => !databaseNames.includes(name),
          )
        ) {
          refuseBackup('newer');
        }
        await importContent(services.files, directory, manifest, dataset);
        return manifest.createdAt;
      },
    );
    const recordCounts = await countValidRecords(dataset, collections);
    if (await confirmReplace({ createdAt, recordCounts })) {
      await copyKeptRecords(stores, collections, dataset);
      await switchDataset(services, stores.dataset, dataset);
      isActivated = true;
    }
    return isActivated;
  } finally {
    if (!isActivated) {
      await deleteInactiveDatasets(services, databaseNames);
    }
  }
}

async function importContent(
  files: FileSystem,
  directory: string,
  manifest: Manifest,
  dataset: Dataset,
): Promise<void> {
  const records = new RecordStorage(dataset);
  for (const databaseName of Object.keys(manifest.databaseHashes)) {
    const text = await files.readFile(
      getDatabasePath(directory, databaseName),
      'utf8',
    );
    const entries = Object.entries(
      databaseContentSchema.parse(JSON.parse(text)),
    );
    await records.saveGroups(
      entries.map(([storageKey, record]) => [
        { databaseName, storageKey, json: JSON.stringify(record) },
      ]),
    );
  }
  for (const fileName of Object.keys(manifest.fileHashes)) {
    await files.moveFile(
      getFilePath(directory, fileName),
      `${dataset.filesDirectory}/${fileName}`,
    );
  }
  for (const migrate of MIGRATIONS.slice(manifest.schemaVersion - 1)) {
    await migrate(dataset);
  }
}

async function countValidRecords(
  dataset: Dataset,
  collections: Collection[],
): Promise<Map<Collection, number>> {
  const records = new RecordStorage(dataset, () => refuseBackup('damaged'));
  const recordCounts = new Map<Collection, number>();
  for (const collection of collections) {
    const recordCount = (await records.listRecords(collection)).length;
    // An edited backup could otherwise queue posts or turn uploads on.
    if (collection.isDeviceOnly && recordCount > 0) {
      refuseBackup('damaged');
    }
    recordCounts.set(collection, recordCount);
  }
  return recordCounts;
}

async function copyKeptRecords(
  { records, services, storedFiles }: Stores,
  collections: Collection[],
  dataset: Dataset,
): Promise<void> {
  const keptCollections = collections.filter(
    collection => collection.isDeviceOnly || collection.isMergedOnRestore,
  );
  for (const collection of keptCollections) {
    const keys = await records.listKeys(collection);
    const entries = [...(await records.getRecordsByKey(collection, keys))];
    await new RecordStorage(dataset).saveGroups(
      entries.map(([key, record]) => [createWrite(collection, key, record)]),
    );
    for (const fileName of entries.flatMap(
      ([, record]) => collection.listFileNames?.(record) ?? [],
    )) {
      const sourcePath = storedFiles.getPath(fileName);
      if (await services.files.hasPath(sourcePath)) {
        await services.files.copyFile(
          sourcePath,
          `${dataset.filesDirectory}/${fileName}`,
        );
      }
    }
  }
}
