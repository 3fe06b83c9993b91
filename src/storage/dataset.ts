import { z } from 'zod';
import type { KeyValueDatabase, Services } from '../services/types';
import { createId } from '../utils/createId';
import { NewerSchemaVersionError } from './errors';
import { getSchemaVersion, MIGRATIONS, type Migration } from './migrations';

const ROOT_DATABASE_NAME = 'mynah';
const POINTER_KEY = 'activeDataset';
/** Prefixes the ID of each dataset that is to be deleted unless it is the active one. */
const DISPOSABLE_KEY_PREFIX = 'disposable:';

const pointerSchema = z.object({
  datasetId: z.uuid(),
  schemaVersion: z.int().positive(),
});
type DatasetPointer = z.infer<typeof pointerSchema>;
type DatasetServices = Pick<Services, 'storage' | 'files'>;

/** One complete set of the user's databases and files. */
export interface Dataset {
  id: string;
  filesDirectory: string;
  openDatabase(name: string): KeyValueDatabase;
}

function getDataset(services: DatasetServices, id: string): Dataset {
  return {
    id,
    filesDirectory: `${services.files.documentDirectory}/${id}`,
    openDatabase: name => services.storage.openDatabase(`${id}-${name}`),
  };
}

/** Opens the active dataset at the current schema version, creating it on first launch. */
export async function openActiveDataset(
  services: DatasetServices,
  migrations: Migration[] = MIGRATIONS,
): Promise<Dataset> {
  const currentVersion = getSchemaVersion(migrations);
  let pointer = await readPointer(services);
  if (pointer === null) {
    pointer = { datasetId: createId(), schemaVersion: currentVersion };
    await writePointer(services, pointer);
  }
  if (pointer.schemaVersion > currentVersion) {
    throw new NewerSchemaVersionError(
      `Stored schemaVersion ${pointer.schemaVersion} exceeds ${currentVersion}`,
    );
  }
  const dataset = getDataset(services, pointer.datasetId);
  for (const migrate of migrations.slice(pointer.schemaVersion - 1)) {
    await migrate(dataset);
    pointer = { ...pointer, schemaVersion: pointer.schemaVersion + 1 };
    await writePointer(services, pointer);
  }
  return dataset;
}

/** Returns a new, empty dataset. `deleteInactiveDatasets` deletes it unless it has been activated. */
export async function createInactiveDataset(
  services: DatasetServices,
): Promise<Dataset> {
  const id = createId();
  await openRootDatabase(services).setMany({
    [DISPOSABLE_KEY_PREFIX + id]: id,
  });
  return getDataset(services, id);
}

/** Replaces the active dataset in one write. `nextDataset` must be at the current schema version. */
export function switchDataset(
  services: DatasetServices,
  activeDataset: Dataset,
  nextDataset: Dataset,
): Promise<void> {
  const pointer: DatasetPointer = {
    datasetId: nextDataset.id,
    schemaVersion: getSchemaVersion(MIGRATIONS),
  };
  return openRootDatabase(services).setMany({
    [POINTER_KEY]: JSON.stringify(pointer),
    [DISPOSABLE_KEY_PREFIX + activeDataset.id]: activeDataset.id,
  });
}

export async function deleteInactiveDatasets(
  services: DatasetServices,
  databaseNames: string[],
): Promise<void> {
  const rootDatabase = openRootDatabase(services);
  const keys = await rootDatabase.getAllKeys();
  const activeId = (await readPointer(services))?.datasetId;
  for (const key of keys.filter(name =>
    name.startsWith(DISPOSABLE_KEY_PREFIX),
  )) {
    const dataset = getDataset(
      services,
      key.slice(DISPOSABLE_KEY_PREFIX.length),
    );
    if (dataset.id !== activeId) {
      for (const name of databaseNames) {
        await dataset.openDatabase(name).clear();
      }
      await services.files.deletePath(dataset.filesDirectory);
    }
    await rootDatabase.removeMany([key]);
  }
}

function openRootDatabase({ storage }: DatasetServices): KeyValueDatabase {
  return storage.openDatabase(ROOT_DATABASE_NAME);
}

async function readPointer(
  services: DatasetServices,
): Promise<DatasetPointer | null> {
  const values = await openRootDatabase(services).getMany([POINTER_KEY]);
  const json = values[POINTER_KEY];
  return json ? pointerSchema.parse(JSON.parse(json)) : null;
}

function writePointer(
  services: DatasetServices,
  pointer: DatasetPointer,
): Promise<void> {
  return openRootDatabase(services).setMany({
    [POINTER_KEY]: JSON.stringify(pointer),
  });
}
