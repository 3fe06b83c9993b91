import { createInactiveDataset, switchDataset } from '../../storage/dataset';
import type { Stores } from '../../storage/stores';

/** Deletes the secrets and cached files, and activates an empty dataset. Reloading the stores then deletes the old one. */
export async function clearLocalData(
  { dataset, services }: Stores,
  secretKeys: string[],
): Promise<void> {
  const { files, secrets } = services;
  const emptyDataset = await createInactiveDataset(services);
  for (const key of secretKeys) {
    await secrets.deleteSecret(key);
  }
  const cachedNames = await files.listDirectory(files.cacheDirectory);
  // The system keeps entries of its own here, which the app may not delete.
  await Promise.allSettled(
    cachedNames.map(name =>
      files.deletePath(`${files.cacheDirectory}/${name}`),
    ),
  );
  await switchDataset(services, dataset, emptyDataset);
}
