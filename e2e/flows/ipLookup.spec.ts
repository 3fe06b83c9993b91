import ipaddr from 'ipaddr.js';
import { getOrigin } from '../../dev/services/ports';
import { classifyAddressInput } from '../../src/features/ipLookup/ipAddress';
import {
  INVALID_ADDRESSES,
  LEADING_ZERO_ADDRESSES,
  PRIVATE_ADDRESSES,
  PUBLIC_ADDRESSES,
} from '../../test/ipLookupRecords';
import { expect, getButton, getVisibleText, test } from '../support/fixtures';
import { lookUpAddress } from '../support/ipLookup';

const REFUSAL_CODES_BY_KIND = {
  public: undefined,
  private: 'private_address',
  invalid: 'invalid_ip_address',
  leadingZero: 'invalid_ip_address',
};

/** IANA's special-purpose, multicast and reserved networks. */
const SPECIAL_NETWORKS = `
  0.0.0.0/8 10.0.0.0/8 100.64.0.0/10 127.0.0.0/8 169.254.0.0/16 172.16.0.0/12
  192.0.0.0/24 192.0.2.0/24 192.31.196.0/24 192.52.193.0/24 192.88.99.0/24
  192.168.0.0/16 192.175.48.0/24 198.18.0.0/15 198.51.100.0/24 203.0.113.0/24
  224.0.0.0/4 240.0.0.0/4 ::1/128 ::ffff:0:0:0/96 64:ff9b::/96 64:ff9b:1::/48
  100::/64 2001::/23 2001:db8::/32 2002::/16 2620:4f:8000::/48 3fff::/20
  5f00::/16 fc00::/7 fe80::/10 fec0::/10 ff00::/8 ::/3 4000::/2 8000::/1
`
  .trim()
  .split(/\s+/);

/** Returns the first and last address of `cidr`, and of the network twice its size. */
function listBoundaryAddresses(cidr: string) {
  const [address, prefixLength] = ipaddr.parseCIDR(cidr);
  const family = address.kind() === 'ipv4' ? ipaddr.IPv4 : ipaddr.IPv6;
  return [cidr, `${address}/${prefixLength - 1}`].flatMap(network => [
    family.networkAddressFromCIDR(network).toString(),
    family.broadcastAddressFromCIDR(network).toString(),
  ]);
}

test('looks up addresses in the server’s data', async ({ page }) => {
  await getButton(page, /^IP Lookup/).click();

  await test.step('an IPv4 address', async () => {
    await lookUpAddress(page, '8.8.8.8');
    await expect(getVisibleText(page, 'United States')).toBeVisible();
  });

  await test.step('an IPv6 address', async () => {
    await lookUpAddress(page, '2606:4700:4700::1111');
    await expect(getVisibleText(page, /Cloudflare/i)).toBeVisible();
  });

  await test.step('the caller, which is on loopback', async () => {
    await lookUpAddress(page, '');
    await expect(
      getVisibleText(page, 'Private address, no public data'),
    ).toBeVisible();
  });
});

test('the app and the server classify each address alike', async ({
  request,
}) => {
  const addresses = new Set([
    ...SPECIAL_NETWORKS.flatMap(listBoundaryAddresses),
    ...PRIVATE_ADDRESSES,
    ...PUBLIC_ADDRESSES.flat(),
    ...INVALID_ADDRESSES,
    ...LEADING_ZERO_ADDRESSES,
  ]);

  for (const address of addresses) {
    const response = await request.get(
      `${getOrigin('TEST_API_PORT')}/ip/${encodeURIComponent(address)}`,
    );
    const { code } = await response.json();

    expect
      .soft(code, address)
      .toBe(REFUSAL_CODES_BY_KIND[classifyAddressInput(address).kind]);
  }
});
