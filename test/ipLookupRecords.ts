import type { ApiSchema } from '../src/api/apiTypes';

export const PRIVATE_ADDRESSES = [
  '192.168.1.1',
  '10.0.0.1',
  '172.31.255.255',
  '127.0.0.1',
  '0.0.0.0',
  '100.64.0.1',
  '169.254.10.20',
  '224.0.0.1',
  '192.0.2.1',
  '198.51.100.7',
  '203.0.113.9',
  '255.255.255.255',
  '::',
  '::1',
  '::ffff:10.0.0.1',
  '::ffff:a00:1',
  'FE80::1',
  'fe80::1%wlan0',
  'fd12:3456::1',
  'ff02::1',
  '2001:db8::1',
  '::8.8.8.8',
  'abcd::1',
];

/** Each input with its canonical form. */
export const PUBLIC_ADDRESSES = [
  ['8.8.8.8', '8.8.8.8'],
  [' 1.1.1.1 ', '1.1.1.1'],
  ['172.32.0.1', '172.32.0.1'],
  ['100.128.0.0', '100.128.0.0'],
  ['::ffff:8.8.8.8', '8.8.8.8'],
  ['2001:4860:4860:0000:0:0:0:8888', '2001:4860:4860::8888'],
  ['2A00:1450::1%wlan0', '2a00:1450::1'],
];

export const INVALID_ADDRESSES = [
  '127.1',
  '8.8.8',
  '134744072',
  '0x8.8.8.8',
  '256.1.1.1',
  '8.8.8.8.8',
  '8.8.8.8:53',
  '8,8,8,8',
  'example.com',
  'cafe',
  '::ffff:010.0.0.1',
  '::ffff:0x8.8.8.8',
  '2001:4860::1::2',
  '02001:4860::1',
  '2001:4860::1:',
  '1:2:3:4:5:6:7',
];

export const LEADING_ZERO_ADDRESSES = [
  '010.0.0.1',
  '192.168.001.001',
  '8.8.8.08',
];

export function buildIpResult(
  overrides: Partial<ApiSchema<'IpResult'>> = {},
): ApiSchema<'IpResult'> {
  return {
    query: '8.8.8.8',
    country: 'United States',
    countryCode: 'US',
    region: 'California',
    city: 'Mountain View',
    isp: 'Google LLC',
    timezone: 'America/Los_Angeles',
    lat: 37.422,
    lon: -122.085,
    fetchedAt: '2025-03-14T12:00:00Z',
    ...overrides,
  };
}
