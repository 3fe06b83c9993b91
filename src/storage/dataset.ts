import { z } from 'zod';
import type { KeyValueDatabase, Services } from '../services/types';
import { createId } from '../utils/createId';
import { NewerSchemaVersionError } from './errors';
import { getSchemaVersion, MIGRATIONS, type Migration } from './migrations';

const ROOT_DATABASE_NAME = 'mynah';
const POINTER_KEY = 'activeDataset';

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

export function getDataset(services: DatasetServices, id: string): Dataset {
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

async function readPointer({
  storage,
}: DatasetServices): Promise<DatasetPointer | null> {
  const database = storage.openDatabase(ROOT_DATABASE_NAME);
  const json = (await database.getMany([POINTER_KEY]))[POINTER_KEY];
  return json ? pointerSchema.parse(JSON.parse(json)) : null;
}

function writePointer(
  { storage }: DatasetServices,
  pointer: DatasetPointer,
): Promise<void> {
  return storage
    .openDatabase(ROOT_DATABASE_NAME)
    .setMany({ [POINTER_KEY]: JSON.stringify(pointer) });
}
