import { strToU8, unzipSync, zipSync } from 'fflate';
import { createFakeServices } from '../../test/fakes/fakeServices';

describe('storage', () => {
  test('a failed write stores none of its entries', async () => {
    const { storage } = createFakeServices();
    const database = storage.openDatabase('todos');
    storage.failNthWrite(2);

    await Promise.allSettled([
      database.setMany({ a: '1' }),
      database.setMany({ b: '2', c: '3' }),
      database.setMany({ d: '4' }),
    ]);

    expect(storage.listEntries().map(entry => entry.key)).toEqual(['a', 'd']);
  });

  test('rejects more than 500 keys in one call', async () => {
    const database = createFakeServices().storage.openDatabase('todos');
    const keys = Array.from({ length: 501 }, (_, index) => String(index));

    await expect(database.getMany(keys)).rejects.toThrow('the limit is 500');
  });
});

describe('files', () => {
  test.each([
    ['utf8', '\uFEFFمرحبا 🐦'],
    ['base64', '/9j/4AAQ'],
  ])('reads back %s content unchanged', async (encoding, content) => {
    const { files } = createFakeServices();

    await files.writeFile('/cache/a', content, encoding);

    expect(await files.readFile('/cache/a', encoding)).toBe(content);
  });

  test('lists each direct entry once', async () => {
    const { files } = createFakeServices();
    await files.writeFile('/site/images/a', '', 'utf8');
    await files.writeFile('/site/images/b', '', 'utf8');

    expect(await files.listDirectory('/site')).toEqual(['images']);
  });

  test('deleting a directory keeps a sibling with the same prefix', async () => {
    const { files } = createFakeServices();
    await files.writeFile('/site/index.html', '', 'utf8');
    await files.writeFile('/site.zip', '', 'utf8');

    await files.deletePath('/site');

    expect(files.listPaths()).toEqual(['/site.zip']);
  });

  test('rejects a write larger than the free space', async () => {
    const { files } = createFakeServices();
    files.setFreeByteCount(2);

    await expect(files.writeFile('/a', 'abc', 'utf8')).rejects.toThrow(
      'No space for 3 bytes',
    );
  });
});

describe('archives', () => {
  test("puts a directory's contents at the root of the zip", async () => {
    const { archives, files } = createFakeServices();
    await files.writeFile('/site/css/main.css', 'p {}', 'utf8');

    await archives.createZip('/site', '/site.zip');

    const entries = unzipSync(await files.readBytes('/site.zip'));
    expect(Object.keys(entries)).toEqual(['css/main.css']);
  });

  test('refuses an entry outside the target directory', async () => {
    const { archives, files } = createFakeServices();
    files.seedFile('/a.zip', zipSync({ '../b': strToU8('b') }));

    await expect(archives.extractZip('/a.zip', '/target')).rejects.toThrow(
      'outside the target directory',
    );
  });
});

test('a shared file keeps its content after the original is deleted', async () => {
  const { files, sharing } = createFakeServices();
  await files.writeFile('/a', 'a,b', 'utf8');

  await sharing.shareFile({ path: '/a', fileName: 'a', mimeType: 'text/csv' });
  await files.deletePath('/a');

  expect(sharing.sharedFiles[0].text).toBe('a,b');
});

test('a picked document is readable from the file system', async () => {
  const { documentPicker, files } = createFakeServices();
  documentPicker.queueDocument('Stock.csv', 'a,b');

  const { path } = await documentPicker.pickDocument();

  expect(await files.readFile(path, 'utf8')).toBe('a,b');
});
