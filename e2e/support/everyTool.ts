import type { Page } from '@playwright/test';
import { createStores } from '../../src/storage/stores';
import { seedEveryTool } from '../../test/everyTool';
import { createFakeDeviceLocale } from '../../test/fakes/fakeDeviceLocale';
import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { openApp } from './fixtures';

/** Restarts the app with the records of `seedEveryTool`, without their files. Returns how many were stored. */
export async function openAppWithData(page: Page, recordCount: number) {
  const services = {
    files: createFakeFileSystem(),
    locale: createFakeDeviceLocale(),
    storage: createFakeStorage(),
  };
  await seedEveryTool(services, recordCount);
  const prefix = `${(await createStores(services)).dataset.id}-`;
  const writes = services.storage
    .listEntries()
    .filter(({ databaseName }) => databaseName.startsWith(prefix))
    .map(({ databaseName, key, value }) => ({
      databaseName: databaseName.slice(prefix.length),
      storageKey: key,
      json: value,
    }));
  await page.evaluate(
    json => window.previewControls.seedRecords(JSON.parse(json)),
    JSON.stringify(writes),
  );
  await openApp(page);
  return writes.length;
}
