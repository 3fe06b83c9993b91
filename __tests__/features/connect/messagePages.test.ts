import { loadMessagePage } from '../../../src/features/connect/queries/messages';
import { buildMessage, buildPage } from '../../../test/communityRecords';

function buildMessagePage(sequences: number[], nextCursor?: string) {
  return buildPage(
    sequences.map(sequence => buildMessage({ sequence })),
    nextCursor,
  );
}

const cachedData = {
  pages: [buildMessagePage([4, 3], 'before-3'), buildMessagePage([2, 1])],
  pageParams: [null, 'before-3'],
};

test('prepends new messages to the cached newest page', async () => {
  const page = await loadMessagePage(cachedData, null, async () =>
    buildMessagePage([5]),
  );

  expect(page).toMatchObject({
    items: [{ sequence: 5 }, { sequence: 4 }, { sequence: 3 }],
    nextCursor: 'before-3',
  });
});

test('replaces the newest page when more than one page of messages was missed', async () => {
  const newPage = buildMessagePage([9, 8], 'before-8');

  expect(await loadMessagePage(cachedData, null, async () => newPage)).toEqual(
    newPage,
  );
});

test('returns a cached older page without downloading it', async () => {
  expect(await loadMessagePage(cachedData, 'before-3', jest.fn())).toBe(
    cachedData.pages[1],
  );
});
