import { createFileName } from '../../src/utils/fileName';
import {
  MAX_TEXT_FILE_BYTE_COUNT,
  pickTextFile,
} from '../../src/utils/textFiles';
import { createFakeServices } from '../../test/fakes/fakeServices';

function pickFileWithContent(content) {
  const services = createFakeServices();
  services.documentPicker.queueDocument('items.csv', content);
  return pickTextFile(services);
}

test('removes the byte-order mark', async () => {
  expect((await pickFileWithContent('\uFEFFcafé')).text).toBe('café');
});

test.each(['latin1', 'utf16le'])(
  'says how to save a %s file',
  async encoding => {
    await expect(
      pickFileWithContent(Buffer.from('café au lait', encoding)),
    ).rejects.toThrow('CSV UTF-8');
  },
);

test('refuses a file over the size limit', async () => {
  await expect(
    pickFileWithContent(Buffer.alloc(MAX_TEXT_FILE_BYTE_COUNT + 1)),
  ).rejects.toThrow('The limit is 10 MB.');
});

test.each([
  ['../Term 1: Maths?', 'Term 1 Maths.csv'],
  ['الحضور', 'الحضور.csv'],
  ['???', 'Mynah.csv'],
])('names the file for the title %s', (title, expectedName) => {
  expect(createFileName(title, 'csv')).toBe(expectedName);
});
