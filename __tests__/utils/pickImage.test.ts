import { createStores } from '../../src/storage/stores';
import { pickImage } from '../../src/utils/pickImage';
import { createFakeServices } from '../../test/fakes/fakeServices';

let services;
let stores;

beforeEach(async () => {
  services = createFakeServices();
  stores = await createStores(services);
});

test('requests an image at most 1600 pixels wide', async () => {
  await pickImage(stores);

  expect(services.imagePicker.requestedMaxWidths).toEqual([1600]);
});

test.each([
  ['jpg', '\xff\xd8\xff\xe0'],
  ['png', '\x89PNG\r\n'],
  ['gif', 'GIF89a'],
  ['webp', 'RIFF\n\0\0\0WEBPVP8 '],
])(
  'stores a %s image under the extension that its bytes indicate',
  async (extension, header) => {
    services.imagePicker.queueImage({ bytes: Buffer.from(header, 'latin1') });

    await pickImage(stores);

    expect(services.files.listPaths()).toEqual([
      expect.stringMatching(`^/documents/.*\\.${extension}$`),
    ]);
  },
);

test.each([
  [{ width: 1601 }, 'up to 1,600 pixels wide'],
  [{ bytes: Buffer.from('<svg/>') }, 'Choose a JPEG, PNG, GIF or WebP'],
])(
  'rejects an unusable image and leaves no file (%#)',
  async (image, expectedMessage) => {
    services.imagePicker.queueImage(image);

    await expect(pickImage(stores)).rejects.toThrow(expectedMessage);
    expect(services.files.listPaths()).toEqual([]);
  },
);
