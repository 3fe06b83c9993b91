import { getUncompressedSize, unzip, zip } from 'react-native-zip-archive';
import { createArchives } from '../../../src/services/native/archives';
import { fs, mockExistingPaths } from './blobUtilMock';

jest.mock('react-native-blob-util', () => ({
  fs: require('./blobUtilMock').fs,
}));
jest.mock('react-native-zip-archive', () => ({
  getUncompressedSize: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const archives = createArchives();

afterEach(() => jest.resetAllMocks());

test('zips a directory', async () => {
  await archives.createZip('/site', '/site.zip');

  expect(zip).toHaveBeenCalledWith('/site', '/site.zip');
});

test('deletes an existing archive instead of appending to it', async () => {
  mockExistingPaths('/site.zip');

  await archives.createZip('/site', '/site.zip');

  expect(fs.unlink).toHaveBeenCalledWith('/site.zip');
});

test('extracts into the target directory', async () => {
  await archives.extractZip('/backup.zip', '/restore');

  expect(unzip).toHaveBeenCalledWith('/backup.zip', '/restore');
});

test('returns the uncompressed size', async () => {
  jest.mocked(getUncompressedSize).mockResolvedValue(4096);

  expect(await archives.getUncompressedSize('/backup.zip')).toBe(4096);
});
