import {
  getOfflineCache,
  MAX_STORED_PAGE_COUNT,
} from '../../../src/features/members/resources/offlineCache';
import { offlinePageCollection } from '../../../src/features/members/schemas';
import { createStores } from '../../../src/storage/stores';
import { createFakeServices } from '../../../test/fakes/fakeServices';

test('evicts the least recently saved query when the page limit is exceeded', async () => {
  const { loadPages, savePages } = getOfflineCache(
    await createStores(createFakeServices()),
  );
  const pages = Array(MAX_STORED_PAGE_COUNT / 2).fill('page');

  for (const queryHash of ['first', 'second', 'first', 'third']) {
    await savePages(queryHash, pages);
  }

  expect(await loadPages('second')).toEqual([]);
  expect(await loadPages('first')).toEqual(pages);
});

test('deletes the pages that a shorter copy no longer has', async () => {
  const stores = await createStores(createFakeServices());
  await getOfflineCache(stores).savePages('query', ['one', 'two']);

  await getOfflineCache(stores).savePages('query', ['three']);

  expect(await stores.records.listRecords(offlinePageCollection)).toEqual([
    'three',
  ]);
});
