import { act, screen } from '@testing-library/react-native';
import { publicationCollection } from '../../../src/features/siteBuilder/schemas';
import { listServerResources } from '../../../src/features/siteBuilder/serverResources';
import { createStores } from '../../../src/storage/stores';
import { readRecords } from '../../../test/records';
import { pressButton, restartApp } from '../../../test/renderApp';
import { chooseMenuOption, renderSiteEditor } from '../../../test/siteBuilder';
import { buildPublication, buildSite } from '../../../test/siteBuilderRecords';

const SITE = buildSite();
const PUBLICATION = buildPublication(SITE);
const RESPONSE = {
  url: 'https://sites.mynah.test/sites/p4w8zt2/',
  managementToken: 'new-token',
};

async function renderPublishScreen(publications = []) {
  const services = await renderSiteEditor(SITE, publications);
  services.api.setSuccess('publishSite', RESPONSE);
  await pressButton('Publish or export');
  return services;
}

async function deleteSite() {
  await chooseMenuOption('Delete site');
  await pressButton('Delete site');
}

async function unpublishSite() {
  await pressButton('Unpublish');
  await pressButton('Unpublish site');
}

test('stores the address and token of a published site', async () => {
  const services = await renderPublishScreen();

  await pressButton('Publish');

  expect(await readRecords(services, publicationCollection)).toMatchObject([
    RESPONSE,
  ]);
});

test('disables publishing while offline', async () => {
  const services = await renderPublishScreen();

  act(() => services.connectivity.setOnline(false));

  expect(
    screen.getByText('No connection — this tool needs internet'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('repeats the idempotency key when retrying a lost upload', async () => {
  const { api } = await renderPublishScreen();
  api.setUnreachable('publishSite');
  await pressButton('Publish');

  await pressButton('Retry');

  const keys = api
    .getRequests('publishSite')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([SITE.id, SITE.id]);
});

describe('a first upload whose response is lost', () => {
  async function loseFirstUpload() {
    const services = await renderPublishScreen();
    services.api.setUnreachable('publishSite');
    await pressButton('Publish');
    services.api.setSuccess('publishSite', RESPONSE);
    services.api.setSuccess('unpublishSite');
    return services;
  }

  test('is listed as not confirmed after a restart', async () => {
    await restartApp(await loseFirstUpload());

    await pressButton('Site Builder');

    expect(await screen.findByText('Not confirmed')).toBeOnTheScreen();
  });

  test('cannot be retried once it is unpublished', async () => {
    await loseFirstUpload();

    await unpublishSite();

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('is unpublished when its project is deleted', async () => {
    const { api } = await loseFirstUpload();
    await pressButton('Back');

    await deleteSite();

    expect(api.requests.slice(1)).toMatchObject([
      { operationId: 'publishSite', headers: { 'Idempotency-Key': SITE.id } },
      {
        operationId: 'unpublishSite',
        headers: { 'X-Management-Token': 'new-token' },
      },
    ]);
  });
});

test('stores nothing when a first upload is refused', async () => {
  const services = await renderPublishScreen();
  services.api.setRefusal('publishSite', 'site_archive_too_large');

  await pressButton('Publish');

  expect(await readRecords(services, publicationCollection)).toEqual([]);
});

test('refuses an oversized zip without uploading it', async () => {
  const { api, files } = await renderPublishScreen();
  jest.spyOn(files, 'getFileSize').mockResolvedValue(21 * 1024 ** 2);

  await pressButton('Publish');

  expect(screen.getByText(/20 MB/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('republishes with the stored token', async () => {
  const { api } = await renderPublishScreen([PUBLICATION]);
  api.setSuccess('republishSite', RESPONSE);

  await pressButton('Publish changes');

  expect(api.requests).toMatchObject([
    {
      operationId: 'republishSite',
      headers: { 'X-Management-Token': 'stored-token' },
    },
  ]);
});

test('obtains a new token when the server rejects the stored one', async () => {
  const services = await renderPublishScreen([PUBLICATION]);
  services.api.setRefusal('republishSite', 'invalid_token');

  await pressButton('Publish changes');

  expect(await readRecords(services, publicationCollection)).toMatchObject([
    RESPONSE,
  ]);
});

test('shows a refusal and leaves the publication unchanged', async () => {
  const services = await renderPublishScreen([PUBLICATION]);
  services.api.setRefusal('republishSite', 'site_taken_down', {
    message: 'This site was taken down.',
  });

  await pressButton('Publish changes');

  expect(screen.getByText('This site was taken down.')).toBeOnTheScreen();
  expect(await readRecords(services, publicationCollection)).toEqual([
    PUBLICATION,
  ]);
});

test('keeps the token when unpublishing fails', async () => {
  const services = await renderPublishScreen([PUBLICATION]);

  await unpublishSite();

  expect(await readRecords(services, publicationCollection)).toEqual([
    PUBLICATION,
  ]);
});

test('treats a site that the server no longer has as unpublished', async () => {
  const { api } = await renderPublishScreen([PUBLICATION]);
  api.setRefusal('unpublishSite', 'not_found');

  await unpublishSite();

  expect(screen.getByText('Only on this phone')).toBeOnTheScreen();
});

test('unpublishes a site when its project is deleted', async () => {
  const services = await renderSiteEditor(SITE, [PUBLICATION]);
  services.api.setSuccess('unpublishSite');

  await deleteSite();

  expect(services.api.getRequests('unpublishSite')).toHaveLength(1);
  expect(await readRecords(services, publicationCollection)).toEqual([]);
});

test('can unpublish a site later when its project was deleted offline', async () => {
  const services = await renderSiteEditor(SITE, [PUBLICATION]);
  await deleteSite();
  await restartApp(services);
  await pressButton('Site Builder');
  services.api.setSuccess('unpublishSite');

  await unpublishSite();

  expect(await readRecords(services, publicationCollection)).toEqual([]);
});

test('lets Clear local data unpublish each site', async () => {
  const services = await renderSiteEditor(SITE, [PUBLICATION]);
  services.api.setSuccess('unpublishSite');
  const [resource] = await listServerResources(await createStores(services));

  await resource.deleteResource();

  expect(await readRecords(services, publicationCollection)).toEqual([]);
});
