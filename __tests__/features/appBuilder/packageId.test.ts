import fc from 'fast-check';
import {
  packageIdSchema,
  suggestPackageId,
} from '../../../src/features/appBuilder/packageId';

const PROJECT_ID = '0b9a3c1e-5d1f-4b7a-9c55-2f6f0c1d7e42';

test.each([
  ["Mum's Shop & Co", null, 'com.mumsshopco.app'],
  ['9ja Foods', null, 'com.app9jafoods.app'],
  ['Class', null, 'com.appclass.app'],
  ['Café Olé', null, 'com.cafeole.app'],
  ['متجري', null, 'com.app0b9a3c1e.app'],
  ['News', 'https://new.example.com', 'com.example.appnew'],
  ['Shop', 'https://www.my-shop.example', 'example.myshop'],
  ['Shop', 'https://example.com/sites/k7m2/', 'com.example.shop'],
  ['Shop', 'http://intranet', 'com.shop.app'],
])('derives the package ID of "%s" at %s', (name, url, expectedId) => {
  expect(suggestPackageId({ id: PROJECT_ID, name, url }, [])).toBe(expectedId);
});

test('avoids the package IDs of other projects', () => {
  const source = { id: PROJECT_ID, name: 'Shop', url: null };

  expect(suggestPackageId(source, ['com.shop.app', 'com.shop.app2'])).toBe(
    'com.shop.app3',
  );
});

test('derives a valid package ID from any name and URL', () => {
  const sources = fc.record({
    id: fc.uuid(),
    name: fc.string({ unit: 'grapheme' }),
    url: fc.option(fc.webUrl()),
  });

  fc.assert(
    fc.property(sources, source => {
      expect(
        packageIdSchema.safeParse(suggestPackageId(source, [])).success,
      ).toBe(true);
    }),
  );
});

test.each([
  '',
  'shop',
  'com..shop',
  'com.9ja',
  'com.my-shop',
  'com.example.new',
  'java.shop',
  "com.a'b",
])('rejects the package ID "%s"', packageId => {
  expect(packageIdSchema.safeParse(packageId).success).toBe(false);
});
