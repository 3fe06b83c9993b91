import { act, screen } from '@testing-library/react-native';
import { shortLinkCollection } from '../../../src/features/urlShortener/schemas';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { readRecords, seedRecords } from '../../../test/records';
import {
  fillField,
  pressButton,
  renderTool,
  restartApp,
} from '../../../test/renderApp';
import { buildShortLink } from '../../../test/urlShortenerRecords';

const SHORT_URL = 'https://api.mynah.test/s/a1B2c3D4';
const NO_CONNECTION_MESSAGE = 'No connection — this tool needs internet';

async function renderShortener(links = []) {
  const services = createFakeServices();
  services.api.setSuccess('shortenUrl', { shortUrl: SHORT_URL });
  await seedRecords(services, shortLinkCollection, links);
  await renderTool('URL Shortener', services);
  return services;
}

async function shortenUrl(longUrl) {
  await fillField('Long URL', longUrl);
  await pressButton('Shorten');
}

test.each([
  ['https://example.com/?x#y', 'https://example.com/?x#y'],
  [' example.com/Prices ', 'https://example.com/Prices'],
])('sends %j as %j', async (text, longUrl) => {
  const { api } = await renderShortener();

  await shortenUrl(text);

  expect(api.requests).toMatchObject([{ body: { longUrl } }]);
});

test.each([
  ['another scheme', 'ftp://example.com/file', /^Enter a valid web address/],
  [
    '8,001 characters',
    'https://example.com/'.padEnd(8001, 'a'),
    'Use at most 8,000 characters',
  ],
])(
  'rejects an address with %s without a request',
  async (_name, text, message) => {
    const { api } = await renderShortener();

    await shortenUrl(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  },
);

test('copies the short link', async () => {
  const { clipboard } = await renderShortener();
  await shortenUrl('example.com');

  await pressButton('Copy');

  expect(clipboard.text).toBe(SHORT_URL);
});

test('shares the short link', async () => {
  const { sharing } = await renderShortener();
  await shortenUrl('example.com');

  await pressButton('Share');

  expect(sharing.sharedTexts).toEqual([SHORT_URL]);
});

test('shows the server’s refusal and stores nothing', async () => {
  const services = await renderShortener();
  const message = 'That is already a Mynah short link.';
  services.api.setRefusal('shortenUrl', 'already_shortened', { message });

  await shortenUrl(SHORT_URL);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await readRecords(services, shortLinkCollection)).toEqual([]);
});

test('retries with the typed address after the server was unreachable', async () => {
  const { api } = await renderShortener();
  api.setUnreachable('shortenUrl');
  await shortenUrl('example.com');
  await screen.findByText(NO_CONNECTION_MESSAGE);

  api.setSuccess('shortenUrl', { shortUrl: SHORT_URL });
  await pressButton('Retry');

  expect(screen.getByText(SHORT_URL)).toBeOnTheScreen();
});

test('shows the short link when the history cannot be written', async () => {
  const { storage } = await renderShortener();
  storage.failNextWrite();

  await shortenUrl('example.com');

  expect(screen.getByText(SHORT_URL)).toBeOnTheScreen();
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('stores an address that is shortened twice once', async () => {
  const services = await renderShortener();

  await shortenUrl('example.com');
  await shortenUrl('https://example.com');

  expect(await readRecords(services, shortLinkCollection)).toHaveLength(1);
});

test('copies a link from the history offline after a restart', async () => {
  const services = await renderShortener();
  await shortenUrl('example.com');
  act(() => services.connectivity.setOnline(false));

  await restartApp(services);
  await pressButton('URL Shortener');
  await pressButton('Copy api.mynah.test/s/a1B2c3D4');

  expect(screen.getByText(NO_CONNECTION_MESSAGE)).toBeOnTheScreen();
  expect(services.clipboard.text).toBe(SHORT_URL);
});

test('asks before Back discards a typed address', async () => {
  await renderShortener();
  await fillField('Long URL', 'example.com');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closes without asking once the address is shortened', async () => {
  await renderShortener();
  await shortenUrl('example.com');
  await screen.findByText(SHORT_URL);

  await pressButton('Back');

  expect(
    screen.queryByLabelText('Long URL', { includeHiddenElements: true }),
  ).toBeNull();
});

test('searches the history', async () => {
  await renderShortener([
    buildShortLink(),
    buildShortLink({ longUrl: 'https://shop.example/rice' }),
  ]);

  await fillField('Search links', 'RICE');

  expect(screen.getByText('shop.example')).toBeOnTheScreen();
  expect(screen.queryByText('exams.example')).toBeNull();
});

test('deletes a link, and restores it with Undo', async () => {
  const link = buildShortLink();
  const services = await renderShortener([link]);
  await pressButton(/^exams\.example/);
  await pressButton(/^Delete/);
  await screen.findByText('No short links yet');

  await pressButton('Undo');

  expect(await readRecords(services, shortLinkCollection)).toEqual([link]);
});
