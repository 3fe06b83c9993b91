import { screen } from '@testing-library/react-native';
import { COLLECTIONS } from '../../../src/features';
import { createStores } from '../../../src/storage/stores';
import { seedEveryTool } from '../../../test/everyTool';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createMemberServices } from '../../../test/members';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
} from '../../../test/renderApp';

async function renderSettingsWithData(services = createFakeServices()) {
  await seedEveryTool(services);
  await renderTool('Settings', services);
  return services;
}

async function readBackedUpData(services) {
  const { records, storedFiles, dataset } = await createStores(services);
  const data = [];
  for (const collection of COLLECTIONS.filter(
    ({ isDeviceOnly }) => !isDeviceOnly,
  )) {
    data.push(
      await records.getRecordsByKey(
        collection,
        await records.listKeys(collection),
      ),
    );
  }
  for (const fileName of await services.files.listDirectory(
    dataset.filesDirectory,
  )) {
    data.push([
      fileName,
      await services.files.readFile(storedFiles.getPath(fileName), 'base64'),
    ]);
  }
  return data;
}

async function confirmClearing() {
  await fillField('Type DELETE to confirm', 'delete');
  await pressButton('Clear everything');
  await advanceTime(0);
}

async function pickLastBackup(services) {
  services.documentPicker.queueDocument(
    'backup.zip',
    services.sharing.sharedFiles.at(-1).bytes,
  );
  await pressButton('Restore');
}

test('restores every record and file after backing up and clearing', async () => {
  const services = await renderSettingsWithData();
  const expectedData = await readBackedUpData(services);
  await pressButton('Clear local data');
  await pressButton(/^Back up first/);
  await confirmClearing();
  await pressButton('Settings');
  await pressButton(/^Backup/);

  await pickLastBackup(services);
  await pressButton('Replace');

  expect(await readBackedUpData(services)).toEqual(expectedData);
});

test('shows what a backup holds before replacing the data', async () => {
  const services = await renderSettingsWithData();
  await pressButton(/^Backup/);
  await pressButton('Back up');

  await pickLastBackup(services);

  expect(screen.getByText(/• Tasks: 1 • Stock items: 1/)).toBeOnTheScreen();
});

test('shows the date of the last backup', async () => {
  await renderTool('Settings');
  await pressButton(/^Backup/);

  await pressButton('Back up');

  expect(screen.getByText(/^Last backup: Today/)).toBeOnTheScreen();
});

test('clears only after the word is typed', async () => {
  await renderTool('Settings');
  await pressButton('Clear local data');

  await fillField('Type DELETE to confirm', 'yes');

  expect(
    screen.getByRole('button', { name: 'Clear everything' }),
  ).toBeDisabled();
});

test('clearing leaves no record, file or secret', async () => {
  const { services } = await createMemberServices();
  await renderSettingsWithData(services);
  await pressButton('Clear local data');

  await confirmClearing();

  expect(services.storage.listEntries().map(({ key }) => key)).toEqual([
    'activeDataset',
  ]);
  expect(services.files.listPaths()).toEqual([]);
  expect(services.secrets.listEntries()).toEqual([]);
});

test('deletes a published site from the server before clearing', async () => {
  const services = await renderSettingsWithData();
  services.api.setSuccess('unpublishSite');
  await pressButton('Clear local data');

  await pressButton(/^Rice and Beans Shop/);
  await pressButton('Delete');

  expect(services.api.getRequests('unpublishSite')).toHaveLength(1);
});
