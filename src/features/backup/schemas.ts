import { z } from 'zod';
import { defineCollection } from '../../storage/collection';
import { storedFileNameSchema } from '../../storage/storedFiles';

export const BACKUP_FORMAT = 'mynah-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';

/** The fields that every format version keeps, so that a newer backup is recognised as one. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
  schemaVersion: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  /** The SHA-256 digest of each records/<database name>.json. */
  databaseHashes: z.record(z.string().regex(/^[A-Za-z]+$/), z.string()),
  /** The SHA-256 digest of each files/<file name>. */
  fileHashes: z.record(storedFileNameSchema, z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** The content of records/<database name>.json: records by storage key. */
export const databaseContentSchema = z.record(z.string(), z.unknown());

export function getDatabasePath(
  directory: string,
  databaseName: string,
): string {
  return `${directory}/records/${databaseName}.json`;
}

export function getFilePath(directory: string, fileName: string): string {
  return `${directory}/files/${fileName}`;
}

export const backupLogCollection = defineCollection({
  databaseName: 'backup',
  name: 'log',
  schema: z.object({ createdAt: z.iso.datetime() }),
  isDeviceOnly: true,
});
