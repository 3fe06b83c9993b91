import { parser as javaParser } from '@lezer/java';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { shareAndroidProject } from '../../../src/features/appBuilder/shareAndroidProject';
import { siteCollection } from '../../../src/features/siteBuilder/schemas';
import { createStores } from '../../../src/storage/stores';
import { pickImage } from '../../../src/utils/pickImage';
import { buildApp } from '../../../test/appBuilderRecords';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { seedRecords } from '../../../test/records';
import { readSharedZip } from '../../../test/siteBuilder';
import { buildSite } from '../../../test/siteBuilderRecords';

const SITE = buildSite();
const SITE_SOURCE = { sourceType: 'site', sourceRef: SITE.id };
const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';

async function generateProject({ hasIcon = false, ...overrides } = {}) {
  const services = createFakeServices();
  await seedRecords(services, siteCollection, [SITE]);
  const stores = await createStores(services);
  services.imagePicker.queueImage();
  const iconUri = hasIcon ? (await pickImage(stores)).fileName : null;
  await shareAndroidProject(stores, buildApp({ iconUri, ...overrides }));
  return readSharedZip(services);
}

function listFiles(project, pathPattern) {
  return Object.entries(project).filter(([path]) => pathPattern.test(path));
}

function parseXml(text) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
}

function getStringResource(project, name) {
  const strings = parseXml(
    project['app/src/main/res/values/strings.xml'],
  ).getElementsByTagName('string');
  return [...strings].find(element => element.getAttribute('name') === name)
    .textContent;
}

/** Returns `<type>/<name>` for each match of `pattern`, which captures both. */
function matchResources(texts, pattern) {
  return texts.flatMap(text =>
    [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`),
  );
}

describe.each([
  ['a URL and the default icon', { name: "Mum's <Shop> & Co" }],
  ['a builder site and a picked icon', { ...SITE_SOURCE, hasIcon: true }],
])('a project with %s', (_description, overrides) => {
  let project;

  beforeAll(async () => {
    project = await generateProject(overrides);
  });

  test('has well-formed XML', () => {
    expect.hasAssertions();
    for (const [, text] of listFiles(project, /\.xml$/)) {
      expect(() => parseXml(text)).not.toThrow();
    }
  });

  test.each(['MainActivity', 'SiteClient', 'BackCallback'])(
    'has a %s that parses, in its package',
    className => {
      const source =
        project[`app/src/main/java/com/example/news/${className}.java`];

      expect(source).toMatch(/^package com\.example\.news;/);
      expect(() =>
        javaParser.configure({ strict: true }).parse(source),
      ).not.toThrow();
    },
  );

  test('defines exactly the resources that it references', () => {
    const texts = listFiles(project, /\.(xml|java)$/).map(([, text]) => text);
    const definitions = [
      ...matchResources(
        Object.keys(project),
        /res\/(drawable|layout|mipmap)[^/]*\/(\w+)\./g,
      ),
      ...matchResources(texts, /<(bool|color|string|style) name="(\w+)"/g),
      ...matchResources(texts, /@\+(id)\/(\w+)/g),
    ];
    const references = [
      ...matchResources(texts, /[">]@(\w+)\/(\w+)/g),
      ...matchResources(texts, /\bR\.(\w+)\.(\w+)/g),
    ];

    expect(new Set(references)).toEqual(new Set(definitions));
  });

  test('has one launcher image', () => {
    expect(listFiles(project, /launcher_image/)).toHaveLength(1);
  });
});

test.each([
  ['build.gradle', "version '8.9.1'"],
  ['gradle/wrapper/gradle-wrapper.properties', 'gradle-8.11.1-bin.zip'],
  ['gradle/wrapper/gradle-wrapper.jar', 'GradleWrapperMain.class'],
  ['app/build.gradle', 'compileSdk = 36'],
  ['app/build.gradle', 'targetSdk = 36'],
  ['app/build.gradle', 'JavaVersion.VERSION_17'],
  ['app/build.gradle', "applicationId = 'com.example.news'"],
])('%s contains %s', async (path, expectedText) => {
  expect((await generateProject())[path]).toContain(expectedText);
});

test.each([
  ["Mum's Shop & Co", "Mum\\'s Shop & Co"],
  ['"Best" <b> C:\\', '\\"Best\\" <b> C:\\\\'],
  ['@home', '\\@home'],
  ['?why', '\\?why'],
  ['Tab\u000bShop 🍞', 'Tab Shop 🍞'],
])('escapes the name %s for Android resources', async (name, expectedText) => {
  expect(getStringResource(await generateProject({ name }), 'app_name')).toBe(
    expectedText,
  );
});

test('keeps the query of the start URL', async () => {
  const sourceRef = 'https://example.com/?a=1&b=%20#top';

  expect(
    getStringResource(await generateProject({ sourceRef }), 'start_url'),
  ).toBe(sourceRef);
});

test('starts at the home page of an embedded site', async () => {
  const project = await generateProject(SITE_SOURCE);

  const startPath = getStringResource(project, 'start_url').replace(
    'file:///android_asset',
    'app/src/main/assets',
  );

  expect(project[startPath]).toContain('<title>Corner Bakery</title>');
});

test('requests no permission for an embedded site', async () => {
  expect((await generateProject(SITE_SOURCE))[MANIFEST_PATH]).not.toContain(
    'uses-permission',
  );
});

test.each([
  ['https://example.com', 'android.permission.INTERNET'],
  ['https://example.com', 'usesCleartextTraffic="false"'],
  ['http://example.com', 'usesCleartextTraffic="true"'],
])('the manifest for %s declares %s', async (sourceRef, expectedText) => {
  expect((await generateProject({ sourceRef }))[MANIFEST_PATH]).toContain(
    expectedText,
  );
});

test('crops a wide icon instead of stretching it', async () => {
  const project = await generateProject({
    hasIcon: true,
    iconAspectRatio: 1.5,
  });

  expect(project['app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml']).toMatch(
    /insetRight="0.00%"\s+android:insetTop="16.67%"/,
  );
});
