import { readFileSync } from 'node:fs';
import { COLLECTIONS } from '../../src/features';
import { restoreBackup } from '../../src/features/backup';
import { createStores } from '../../src/storage/stores';
import { createFakeServices } from '../../test/fakes/fakeServices';

// Each release adds its storage entries and a backup to fixtures/. They are never edited.
describe.each(['1.0.0'])('data of version %s', version => {
  test('opens with every record readable', async () => {
    const services = createFakeServices();
    const entries = require(`./fixtures/${version}.json`);
    for (const { databaseName, key, value } of entries) {
      await services.storage
        .openDatabase(databaseName)
        .setMany({ [key]: JSON.stringify(value) });
    }

    const { records } = await createStores(services);
    const lists = await Promise.all(
      COLLECTIONS.map(collection => records.listRecords(collection)),
    );

    expect(lists.flat()).toHaveLength(
      entries.filter(({ key }) => key !== 'activeDataset').length,
    );
  });

  test('restores from its backup', async () => {
    const services = createFakeServices();
    services.files.seedFile(
      '/backup.zip',
      readFileSync(`${__dirname}/fixtures/${version}.zip`),
    );

    const isRestored = await restoreBackup(
      await createStores(services),
      COLLECTIONS,
      '/backup.zip',
      async () => true,
    );

    expect(isRestored).toBe(true);
  });
});
