import type { Dataset } from './dataset';

/** Upgrades a dataset by one schema version. An interrupted migration runs again, so it is idempotent. */
export type Migration = (dataset: Dataset) => Promise<void>;

/** The migration at index `n` upgrades schema version `n + 1`. Append only. */
export const MIGRATIONS: Migration[] = [];

export function getSchemaVersion(migrations: Migration[]): number {
  return migrations.length + 1;
}
