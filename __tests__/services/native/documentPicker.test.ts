import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { createDocumentPicker } from '../../../src/services/native/documentPicker';
import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const files = createFakeFileSystem();
const picker = createDocumentPicker(files);

beforeEach(() => {
  jest
    .mocked(pick)
    .mockResolvedValue([
      { uri: 'content://documents/7', name: 'Stock.csv', size: null },
    ]);
});

test('returns a copy in the cache directory', async () => {
  await files.writeFile('/cache/1/document', 'a,b', 'utf8');
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/1/document' },
    ]);

  const document = await picker.pickDocument();

  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: 'content://documents/7', fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  expect(document).toEqual({
    path: '/cache/1/document',
    fileName: 'Stock.csv',
    byteCount: 3,
  });
});

test('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await picker.pickDocument()).toBeNull();
});

test('rejects with any other picker error', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(picker.pickDocument()).rejects.toEqual({
    code: 'NULL_PRESENTER',
  });
});

test('rejects when the copy resolves with an error status', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(picker.pickDocument()).rejects.toThrow('No space left');
});
