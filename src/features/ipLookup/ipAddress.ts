import ipaddr from 'ipaddr.js';

type IpAddress = ipaddr.IPv4 | ipaddr.IPv6;

/** What the text of the address field means. `own` is a blank field. */
export type AddressInput =
  | { kind: 'public'; address: string }
  | { kind: 'own' | 'private' | 'invalid' | 'leadingZero' };

/** The characters of an IPv6 address, then an optional zone such as `%wlan0`. */
const IPV6_PATTERN = /^([\da-f:.]+)(%[^%/]+)?$/i;
const FOUR_PART_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;
const LEADING_ZERO_PATTERN = /\b0\d/;
/** Every IPv6 address outside this network is reserved. */
const IPV6_GLOBAL_UNICAST = ipaddr.IPv6.parseCIDR('2000::/3');

/**
 * Accepts only standard notation, as the server does. `ipaddr.parse` alone would read `127.1` as
 * 127.0.0.1, `010.0.0.1` as 8.0.0.1 and `::8.8.8.8` as an IPv4-mapped address.
 */
function parseIpAddress(text: string): IpAddress | null {
  if (ipaddr.IPv4.isValidFourPartDecimal(text)) {
    return ipaddr.parse(text);
  }
  const ipv6Text = IPV6_PATTERN.exec(text)?.[1];
  if (ipv6Text === undefined) {
    return null;
  }
  try {
    // The URL standard's IPv6 parser is strict, and returns the canonical form in brackets.
    const { hostname } = new URL(`http://[${ipv6Text}]`);
    return ipaddr.process(hostname.slice(1, -1));
  } catch {
    return null;
  }
}

function isPublicAddress(address: IpAddress): boolean {
  return (
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || address.match(IPV6_GLOBAL_UNICAST))
  );
}

/** A `public` address is returned in canonical form, with an IPv4-mapped one unwrapped. */
export function classifyAddressInput(input: string): AddressInput {
  const text = input.trim();
  if (text === '') {
    return { kind: 'own' };
  }
  if (FOUR_PART_PATTERN.test(text) && LEADING_ZERO_PATTERN.test(text)) {
    return { kind: 'leadingZero' };
  }
  const address = parseIpAddress(text);
  if (address === null) {
    return { kind: 'invalid' };
  }
  return isPublicAddress(address)
    ? { kind: 'public', address: address.toString() }
    : { kind: 'private' };
}
