import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import Share from 'react-native-share';
import { createSharing } from '../../../src/services/native/sharing';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

let files;

beforeEach(async () => {
  files = createFakeFileSystem();
  await files.writeFile('/documents/1.csv', 'a,b', 'utf8');
});

/** Returns the path of the file that the share sheet received. */
async function shareCsv(sharing, fileName = 'Stock.csv') {
  await sharing.shareFile({
    path: '/documents/1.csv',
    fileName,
    mimeType: 'text/csv',
  });
  const [options] = jest.mocked(Share.open).mock.lastCall;
  return fileURLToPath(options.url);
}

test('shares a file from the cache directory and allows dismissal', async () => {
  await shareCsv(createSharing(files));

  expect(Share.open).toHaveBeenLastCalledWith({
    url: expect.stringMatching(/^file:\/\/\/cache\/.+\/Stock\.csv$/),
    type: 'text/csv',
    failOnCancel: false,
  });
});

test.each([
  ['50% off #1.csv', '50% off #1.csv'],
  ['../Sales 1/2?.csv', '.._Sales 1_2_.csv'],
  [`${'م'.repeat(200)}.csv`, `${'م'.repeat(60)}.csv`],
])('gives the copy a valid name (case %#)', async (fileName, expected) => {
  const copyPath = await shareCsv(createSharing(files), fileName);

  expect(basename(copyPath)).toBe(expected);
});

test('keeps a copy readable after a later share', async () => {
  const sharing = createSharing(files);
  const firstCopyPath = await shareCsv(sharing);

  await shareCsv(sharing);

  expect(await files.readFile(firstCopyPath, 'utf8')).toBe('a,b');
});

test('deletes the copies of an earlier launch', async () => {
  const oldCopyPath = await shareCsv(createSharing(files), 'Old.csv');

  await shareCsv(createSharing(files));

  expect(await files.hasPath(oldCopyPath)).toBe(false);
});

test('shares text and allows dismissal', async () => {
  await createSharing(files).shareText('hello');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'hello',
    failOnCancel: false,
  });
});
