import { z } from 'zod';
import { packBatches } from '../../src/storage/batches';
import {
  createWrite,
  defineCollection,
  MAX_RECORD_LENGTH,
} from '../../src/storage/collection';
import {
  RecordTooLargeError,
  StorageWriteError,
} from '../../src/storage/errors';
import {
  createStorageHealthStore,
  createStores,
} from '../../src/storage/stores';
import { createFakeServices } from '../../test/fakes/fakeServices';

const noteCollection = defineCollection({
  databaseName: 'notes',
  name: 'note',
  schema: z.object({ text: z.string() }),
});

async function createStoresWithUnreadableNote() {
  const stores = await createStores(createFakeServices());
  await stores.dataset
    .openDatabase('notes')
    .setMany({ 'note:a': '{"text":"Readable"}', 'note:b': '{"text":' });
  return stores;
}

test('skips an unreadable record', async () => {
  const { records } = await createStoresWithUnreadableNote();

  expect(await records.listRecords(noteCollection)).toEqual([
    { text: 'Readable' },
  ]);
});

test('reports an unreadable record once', async () => {
  const stores = await createStoresWithUnreadableNote();

  await stores.records.listRecords(noteCollection);
  await stores.records.listRecords(noteCollection);

  expect(stores.getStore(createStorageHealthStore).getState()).toEqual({
    unreadableRecordCount: 1,
  });
});

test('keeps an unreadable value when a write reuses its key', async () => {
  const { records, services } = await createStoresWithUnreadableNote();
  await records.getRecord(noteCollection, 'b');

  await records.saveRecord(noteCollection, 'b', { text: 'New' });

  expect(services.storage.listEntries().map(entry => entry.value)).toContain(
    '{"text":',
  );
});

test('stores more records than one call accepts', async () => {
  const { records } = await createStores(createFakeServices());
  const groups = Array.from({ length: 1200 }, (_, index) => [
    createWrite(noteCollection, String(index), { text: 'Note' }),
  ]);

  await records.saveGroups(groups);

  expect(await records.listRecords(noteCollection)).toHaveLength(1200);
});

test('never splits a group across batches', () => {
  const groups = [Array(499).fill('a'), ['b', 'b']];

  expect(packBatches(groups).map(batch => batch.length)).toEqual([499, 2]);
});

test('rejects a failed write with StorageWriteError', async () => {
  const { records, services } = await createStores(createFakeServices());
  services.storage.failNextWrite();

  await expect(
    records.saveRecord(noteCollection, 'a', { text: 'Note' }),
  ).rejects.toThrow(StorageWriteError);
});

test('refuses a record that is too large to read back', () => {
  const text = 'a'.repeat(MAX_RECORD_LENGTH);

  expect(() => createWrite(noteCollection, 'a', { text })).toThrow(
    RecordTooLargeError,
  );
});

test('reads the result of a write that is still pending', async () => {
  const { records } = await createStores(createFakeServices());

  void records.saveRecord(noteCollection, 'a', { text: 'Pending' });

  expect(await records.getRecord(noteCollection, 'a')).toEqual({
    text: 'Pending',
  });
});
