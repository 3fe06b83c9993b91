import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { z } from 'zod';
import { restoreBackup, shareBackup } from '../../../src/features/backup';
import { defineCollection } from '../../../src/storage/collection';
import { deleteInactiveDatasets } from '../../../src/storage/dataset';
import { createStores } from '../../../src/storage/stores';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { readRecords, seedRecords } from '../../../test/records';

const schema = z.object({ id: z.string(), fileName: z.string().optional() });
const noteCollection = defineCollection({
  databaseName: 'notes',
  name: 'note',
  schema,
  listFileNames: note => (note.fileName ? [note.fileName] : []),
});
const draftCollection = {
  ...noteCollection,
  name: 'draft',
  isDeviceOnly: true,
};
const tokenCollection = {
  ...noteCollection,
  name: 'token',
  isMergedOnRestore: true,
};
const COLLECTIONS = [noteCollection, draftCollection, tokenCollection];
const FILE_NAME = '11111111-1111-4111-8111-111111111111.pdf';

/** Returns a device with one record named `id` in each collection. */
async function createDevice(id) {
  const services = createFakeServices();
  const { storedFiles } = await createStores(services);
  services.files.seedFile(storedFiles.getPath(FILE_NAME), strToU8(id));
  await seedRecords(services, noteCollection, [{ id, fileName: FILE_NAME }]);
  await seedRecords(services, draftCollection, [{ id }]);
  await seedRecords(services, tokenCollection, [{ id }]);
  return services;
}

async function createBackup(collections = COLLECTIONS) {
  const services = await createDevice('source');
  await shareBackup(await createStores(services), collections);
  return services.sharing.sharedFiles[0].bytes;
}

async function createEditedBackup(path, editText) {
  const entries = unzipSync(await createBackup());
  return zipSync({
    ...entries,
    [path]: strToU8(editText(strFromU8(entries[path]))),
  });
}

async function restoreBytes(
  services,
  bytes,
  confirmReplace = async () => true,
) {
  services.files.seedFile('/cache/picked.zip', bytes);
  return restoreBackup(
    await createStores(services),
    COLLECTIONS,
    '/cache/picked.zip',
    confirmReplace,
  );
}

async function readIds(services, collection) {
  return (await readRecords(services, collection)).map(record => record.id);
}

async function readStoredFile(services) {
  const { storedFiles } = await createStores(services);
  return services.files.readFile(storedFiles.getPath(FILE_NAME), 'utf8');
}

test.each([
  ['replaces ordinary records', noteCollection, ['source']],
  ['keeps device-only records', draftCollection, ['target']],
  [
    'merges records that both sides keep',
    tokenCollection,
    ['source', 'target'],
  ],
])('a restore %s', async (_name, collection, expectedIds) => {
  const services = await createDevice('target');

  await restoreBytes(services, await createBackup());

  expect(await readIds(services, collection)).toEqual(expectedIds);
});

test('a restore brings back the files', async () => {
  const services = await createDevice('target');

  await restoreBytes(services, await createBackup());

  expect(await readStoredFile(services)).toBe('source');
});

test('a backup leaves out device-only records', async () => {
  const entries = unzipSync(await createBackup());

  expect(strFromU8(entries['records/notes.json'])).not.toContain('draft');
});

test.each([
  ['a text file', async () => strToU8('Rice,3'), 'not a Mynah backup'],
  [
    'another zip',
    async () => zipSync({ 'index.html': strToU8('Hi') }),
    'not a Mynah backup',
  ],
  [
    'a truncated zip',
    async () => (await createBackup()).slice(0, 200),
    'part of it is missing',
  ],
  [
    'a changed record',
    () =>
      createEditedBackup('records/notes.json', text =>
        text.replace('source', 'sauce'),
      ),
    'damaged',
  ],
  [
    'a changed file',
    () => createEditedBackup(`files/${FILE_NAME}`, () => 'changed'),
    'damaged',
  ],
  [
    'a path outside the backup',
    () =>
      createEditedBackup('manifest.json', text =>
        text.replace(FILE_NAME, '../a.pdf'),
      ),
    'damaged',
  ],
  [
    'device-only records',
    () => createBackup([{ ...draftCollection, isDeviceOnly: false }]),
    'damaged',
  ],
  [
    'a newer format',
    () =>
      createEditedBackup('manifest.json', text =>
        text.replace('"formatVersion":1', '"formatVersion":99'),
      ),
    'newer Mynah',
  ],
  [
    'a newer schema',
    () =>
      createEditedBackup('manifest.json', text =>
        text.replace('"schemaVersion":', '"schemaVersion":99'),
      ),
    'newer Mynah',
  ],
])('refuses %s with the reason', async (_name, createBytes, expectedReason) => {
  const services = await createDevice('target');

  await expect(restoreBytes(services, await createBytes())).rejects.toThrow(
    expectedReason,
  );
});

test('refuses a backup that does not fit on the phone', async () => {
  const services = await createDevice('target');
  services.files.setFreeByteCount(10);

  await expect(restoreBytes(services, await createBackup())).rejects.toThrow(
    'This needs 1 KB of free space.',
  );
});

test('a declined restore leaves storage as it was', async () => {
  const services = await createDevice('target');
  const expectedEntries = services.storage.listEntries();

  await restoreBytes(services, await createBackup(), async () => false);

  expect(services.storage.listEntries()).toEqual(expectedEntries);
});

test('the next launch deletes a restore that was never confirmed', async () => {
  const services = await createDevice('target');
  const expectedEntries = services.storage.listEntries();
  const bytes = await createBackup();
  await new Promise(onAsked =>
    restoreBytes(services, bytes, () => new Promise(onAsked)),
  );

  await deleteInactiveDatasets(services, ['notes']);

  expect(services.storage.listEntries()).toEqual(expectedEntries);
});

test.each(['storage', 'files'])(
  'the old data stays whole whichever %s write of a restore fails',
  async serviceName => {
    const bytes = await createBackup();
    const referenceDevice = await createDevice('target');
    const initialWriteCount = referenceDevice[serviceName].getWriteCount();
    await restoreBytes(referenceDevice, bytes);
    const writeCount =
      referenceDevice[serviceName].getWriteCount() - initialWriteCount;
    expect(writeCount).toBeGreaterThan(2);

    for (let ordinal = 1; ordinal <= writeCount; ordinal++) {
      const services = await createDevice('target');
      services[serviceName].failNthWrite(ordinal);

      await expect(restoreBytes(services, bytes)).rejects.toThrow();

      expect(await readIds(services, noteCollection)).toEqual(['target']);
      expect(await readStoredFile(services)).toBe('target');
    }
  },
);
