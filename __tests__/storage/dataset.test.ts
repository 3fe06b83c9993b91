import { openActiveDataset } from '../../src/storage/dataset';
import { NewerSchemaVersionError } from '../../src/storage/errors';
import { createFakeServices } from '../../test/fakes/fakeServices';

test('runs no migration on first launch', async () => {
  const migration = jest.fn();

  await openActiveDataset(createFakeServices(), [migration]);

  expect(migration).not.toHaveBeenCalled();
});

test('runs a new migration once', async () => {
  const services = createFakeServices();
  const migration = jest.fn();
  await openActiveDataset(services, []);

  await openActiveDataset(services, [migration]);
  await openActiveDataset(services, [migration]);

  expect(migration).toHaveBeenCalledTimes(1);
});

test('repeats a migration that was interrupted', async () => {
  const services = createFakeServices();
  const migration = jest.fn().mockRejectedValueOnce(new Error('Interrupted'));
  await openActiveDataset(services, []);
  await expect(openActiveDataset(services, [migration])).rejects.toThrow(
    'Interrupted',
  );

  await openActiveDataset(services, [migration]);

  expect(migration).toHaveBeenCalledTimes(2);
});

test('leaves data from a newer schema version untouched', async () => {
  const services = createFakeServices();
  await openActiveDataset(services, [jest.fn()]);
  const expectedEntries = services.storage.listEntries();

  await expect(openActiveDataset(services, [])).rejects.toThrow(
    NewerSchemaVersionError,
  );

  expect(services.storage.listEntries()).toEqual(expectedEntries);
});
