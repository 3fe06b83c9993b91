import { createFileSystem } from '../../../src/services/native/files';
import { fs, mockExistingPaths } from './blobUtilMock';

jest.mock('react-native-blob-util', () => ({
  fs: require('./blobUtilMock').fs,
}));

const files = createFileSystem();

afterEach(() => jest.resetAllMocks());

test("uses the app's private directories", () => {
  expect(files).toMatchObject({
    documentDirectory: '/data/files',
    cacheDirectory: '/data/cache',
  });
});

test('writes with the given encoding', async () => {
  await files.writeFile('/a.png', 'AAEC', 'base64');

  expect(fs.writeFile).toHaveBeenCalledWith('/a.png', 'AAEC', 'base64');
});

test('reads with the given encoding', async () => {
  fs.readFile.mockResolvedValue('AAEC');

  expect(await files.readFile('/a.png', 'base64')).toBe('AAEC');
  expect(fs.readFile).toHaveBeenCalledWith('/a.png', 'base64');
});

test('reads invalid UTF-8 on iOS as a replacement character', async () => {
  fs.readFile.mockResolvedValue(undefined);

  expect(await files.readFile('/a.csv', 'utf8')).toBe('\uFFFD');
});

test('hashes a file with SHA-256', async () => {
  await files.getFileHash('/a.pdf');

  expect(fs.hash).toHaveBeenCalledWith('/a.pdf', 'sha256');
});

describe.each([
  ['copyFile', fs.cp],
  ['moveFile', fs.mv],
])('%s', (methodName, nativeMethod) => {
  const transferFile = () => files[methodName]('/a.pdf', '/pdfs/b.pdf');

  beforeEach(() => mockExistingPaths('/a.pdf'));

  test('creates the parent directory', async () => {
    await transferFile();

    expect(fs.mkdir).toHaveBeenCalledWith('/pdfs');
  });

  test('accepts a parent directory that exists', async () => {
    fs.mkdir.mockRejectedValue(new Error('EEXIST'));
    fs.isDir.mockResolvedValue(true);

    await transferFile();

    expect(nativeMethod).toHaveBeenCalledWith('/a.pdf', '/pdfs/b.pdf');
  });

  test('rejects when the parent directory cannot be created', async () => {
    fs.mkdir.mockRejectedValue(new Error('mkdir failed'));
    fs.isDir.mockResolvedValue(false);

    await expect(transferFile()).rejects.toThrow('mkdir failed');
  });

  test('replaces an existing target', async () => {
    mockExistingPaths('/a.pdf', '/pdfs/b.pdf');

    await transferFile();

    expect(fs.unlink).toHaveBeenCalledWith('/pdfs/b.pdf');
  });

  test('keeps the target when the source is missing', async () => {
    mockExistingPaths('/pdfs/b.pdf');

    await expect(transferFile()).rejects.toThrow('No file at path "/a.pdf"');
    expect(fs.unlink).not.toHaveBeenCalled();
  });
});

test('deleting a missing path succeeds', async () => {
  mockExistingPaths();
  fs.unlink.mockRejectedValue(new Error('Failed to delete'));

  await expect(files.deletePath('/missing')).resolves.toBeUndefined();
});

test.each([
  [true, ['a.pdf']],
  [false, []],
])('when isDir is %s, lists %j', async (isDirectory, expected) => {
  fs.isDir.mockResolvedValue(isDirectory);
  fs.ls.mockResolvedValue(['a.pdf']);

  expect(await files.listDirectory('/pdfs')).toEqual(expected);
});

test('returns the size of a file', async () => {
  fs.stat.mockResolvedValue({ size: 2048 });

  expect(await files.getFileSize('/a.pdf')).toBe(2048);
});

test.each([
  ['Android', { internal_free: '5000', external_free: '-1' }],
  ['iOS', { free: 5000, total: 9000 }],
])('returns the free space that %s reports', async (_platform, usage) => {
  fs.df.mockResolvedValue(usage);

  expect(await files.getFreeByteCount()).toBe(5000);
});

test('percent-encodes a file URI', async () => {
  expect(await files.getFileUri('/a b/#1?.png')).toBe(
    'file:///a%20b/%231%3F.png',
  );
});
