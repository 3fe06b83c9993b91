import { screen, userEvent } from '@testing-library/react-native';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import { buildIpResult } from '../../../test/ipLookupRecords';
import {
  advanceTime,
  fillField,
  pressButton,
  renderTool,
} from '../../../test/renderApp';

const PRIVATE_MESSAGE = 'Private address, no public data';
const NO_CONNECTION_MESSAGE = 'No connection — this tool needs internet';

async function renderIpLookup(result = buildIpResult()) {
  const { services } = await renderTool('IP Lookup');
  services.api.setSuccess('lookUpAddress', result);
  services.api.setSuccess('lookUpOwnAddress', result);
  return services;
}

async function lookUpAddress(address) {
  await fillField('IP address', address);
  await pressButton('Look up');
}

test('shows the private address message for 192.168.1.1 and sends no request', async () => {
  const { api } = await renderIpLookup();

  await lookUpAddress('192.168.1.1');

  expect(screen.getByText(PRIVATE_MESSAGE)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test('recognises a private address offline', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  await renderTool('IP Lookup', services);

  await lookUpAddress('10.0.0.1');

  expect(screen.getByText(NO_CONNECTION_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText(PRIVATE_MESSAGE)).toBeOnTheScreen();
});

test('sends no request for an invalid address', async () => {
  const { api } = await renderIpLookup();

  await lookUpAddress('127.1');

  expect(
    screen.getByText('Enter an IPv4 or IPv6 address, like 8.8.8.8'),
  ).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test.each([
  ['192.168.1.1', PRIVATE_MESSAGE],
  ['010.0.0.1', /^Remove the zeros/],
])(
  'removes the message about %s when it is edited',
  async (address, message) => {
    await renderIpLookup();
    await lookUpAddress(address);
    await screen.findByText(message);

    await fillField('IP address', '8.8');

    expect(screen.queryByText(message)).toBeNull();
  },
);

test('shows every field of a public address', async () => {
  const { api } = await renderIpLookup();

  await lookUpAddress('8.8.8.8');

  expect(api.requests).toMatchObject([{ path: '/ip/8.8.8.8' }]);
  for (const value of [
    'United States',
    'California',
    'Mountain View',
    'Google LLC',
    'America/Los_Angeles',
    '37.422, -122.085',
  ]) {
    expect(screen.getByText(value)).toBeOnTheScreen();
  }
});

test('shows a field that the server does not know as Unknown', async () => {
  await renderIpLookup(buildIpResult({ city: null, lat: null, lon: null }));

  await lookUpAddress('8.8.8.8');

  expect(screen.getAllByText('Unknown')).toHaveLength(2);
});

test('looks up the user’s own address when the field is blank', async () => {
  const { api } = await renderIpLookup();

  await pressButton('Look up');

  expect(api.requests).toMatchObject([{ path: '/ip' }]);
  expect(screen.getByText('Your address')).toBeOnTheScreen();
});

test('explains an own address that the server sees as private', async () => {
  const { api } = await renderIpLookup();
  api.setRefusal('lookUpOwnAddress', 'private_address');

  await pressButton('Look up');

  expect(screen.getByText(/can’t see your public address/)).toBeOnTheScreen();
});

test('copies one field', async () => {
  const { clipboard } = await renderIpLookup();
  await lookUpAddress('8.8.8.8');

  await pressButton('Copy City: Mountain View');

  expect(clipboard.text).toBe('Mountain View');
});

test('shares the whole result with the data credit', async () => {
  const { sharing } = await renderIpLookup(buildIpResult({ isp: null }));
  await lookUpAddress('8.8.8.8');

  await pressButton('Share');

  expect(sharing.sharedTexts[0].split('\n')).toEqual([
    '8.8.8.8',
    'Country: United States',
    'Region: California',
    'City: Mountain View',
    'ISP: Unknown',
    'Timezone: America/Los_Angeles',
    'Approximate coordinates: 37.422, -122.085',
    'IP Geolocation by DB-IP',
  ]);
});

test('links the data credit to its provider', async () => {
  const { links } = await renderIpLookup();
  await lookUpAddress('8.8.8.8');

  await userEvent.press(
    screen.getByRole('link', { name: 'IP Geolocation by DB-IP' }),
  );

  expect(links.openedUrls).toEqual(['https://db-ip.com']);
});

test('repeats a lookup that timed out', async () => {
  const { api } = await renderIpLookup();
  api.setTimeout('lookUpAddress');
  await lookUpAddress('8.8.8.8');
  await advanceTime(20_000);
  await screen.findByText(NO_CONNECTION_MESSAGE);

  api.setSuccess('lookUpAddress', buildIpResult());
  await pressButton('Retry');

  expect(screen.getByText('Mountain View')).toBeOnTheScreen();
});
