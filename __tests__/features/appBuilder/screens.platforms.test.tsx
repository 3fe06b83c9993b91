import { screen } from '@testing-library/react-native';
import { appCollection } from '../../../src/features/appBuilder/schemas';
import { siteCollection } from '../../../src/features/siteBuilder/schemas';
import { buildApp } from '../../../test/appBuilderRecords';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { readRecords, seedRecords } from '../../../test/records';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
  restartApp,
  selectRadio,
} from '../../../test/renderApp';
import { readSharedZip } from '../../../test/siteBuilder';
import { buildPage, buildSite } from '../../../test/siteBuilderRecords';

async function renderAppList(apps = [], sites = []) {
  const services = createFakeServices();
  await seedRecords(services, appCollection, apps);
  await seedRecords(services, siteCollection, sites);
  await renderTool('App Builder', services);
  return services;
}

async function renderAppEditor(overrides = {}, sites = []) {
  const services = await renderAppList([buildApp(overrides)], sites);
  await pressButton(/^Market News/);
  return services;
}

async function readApp(services) {
  await advanceTime(300);
  const [app] = await readRecords(services, appCollection);
  return app;
}

async function createUrlApp(url) {
  await pressButton('New app');
  await fillField('App name', 'Market News');
  await fillField('Web address', url);
  await pressButton('Continue');
}

test('generates a project from a web address', async () => {
  const services = await renderAppList();
  await createUrlApp('new.example.com');

  await pressButton('Generate');

  expect(readSharedZip(services)['app/build.gradle']).toContain(
    "applicationId = 'com.example.appnew'",
  );
});

test('rejects an address that is not http or https', async () => {
  const services = await renderAppList();

  await createUrlApp('ftp://example.com');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(await readApp(services)).toBeUndefined();
});

test('keeps the input when a new project cannot be saved', async () => {
  const services = await renderAppList();
  services.storage.failNextWrite();

  await createUrlApp('example.com');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('example.com')).toBeOnTheScreen();
});

test('embeds the builder site that replaces a web address', async () => {
  const services = await renderAppEditor({}, [buildSite()]);
  await selectRadio('My site');
  await pressButton('Site, Choose');
  await selectRadio('Corner Bakery');

  await pressButton('Generate');

  expect(
    readSharedZip(services)['app/src/main/assets/site/index.html'],
  ).toContain('Corner Bakery');
});

test('keeps the package ID through a rename and a restart', async () => {
  const services = await renderAppEditor();
  await fillField('App name', '9ja Foods');
  await advanceTime(300);

  await restartApp(services);
  await pressButton('App Builder');
  await pressButton(/^9ja Foods/);

  expect(screen.getByDisplayValue('com.example.news')).toBeOnTheScreen();
});

test('neither stores nor generates an invalid package ID', async () => {
  const services = await renderAppEditor();

  await fillField('Package ID', 'com.example.new');
  await pressButton('Generate');

  expect(screen.getByText(/doesn’t allow “new”/)).toBeOnTheScreen();
  expect((await readApp(services)).packageId).toBe('com.example.news');
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('shows a hint when photo access is denied', async () => {
  const services = await renderAppEditor();
  services.imagePicker.queueDenial();

  await pressButton('Choose icon');

  expect(screen.getByText(/Allow photo access/)).toBeOnTheScreen();
});

test('asks for another site when the embedded one was deleted', async () => {
  await renderAppEditor({ sourceType: 'site', sourceRef: buildSite().id }, [
    buildSite(),
  ]);

  await pressButton('Generate');

  expect(screen.getByText('Choose one of your sites')).toBeOnTheScreen();
});

test('names the empty page of the embedded site', async () => {
  const site = buildSite({ pages: [buildPage('Menu', [])] });
  await renderAppEditor({ sourceType: 'site', sourceRef: site.id }, [site]);

  await pressButton('Generate');

  expect(screen.getByText(/“Menu” has no blocks/)).toBeOnTheScreen();
});

test('deletes the icon file with its project', async () => {
  const services = await renderAppEditor();
  services.imagePicker.queueImage();
  await pressButton('Choose icon');
  expect(services.files.listPaths()).toHaveLength(1);

  await pressButton('Delete');
  await pressButton('Delete app');

  expect(services.files.listPaths()).toEqual([]);
});
