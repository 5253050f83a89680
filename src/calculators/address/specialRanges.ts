import type { Address, AddressFamily } from './addressFamily';
import { ipv4 } from './ipv4';
import { ipv6 } from './ipv6';
import { containsAddress, parsePrefixLiteral } from './prefix';

export interface SpecialRange {
  label: string;
  rfcNumber: number;
}

type RangeRow = readonly [literal: string, label: string, rfcNumber: number];

/** Returns a longest-match lookup over `rows`. */
function createRangeLookup<A extends Address>(family: AddressFamily<A>, rows: readonly RangeRow[]) {
  const ranges = rows
    .map(([literal, label, rfcNumber]) => ({
      prefix: parsePrefixLiteral(family, literal),
      label,
      rfcNumber,
    }))
    .sort((left, right) => right.prefix.length - left.prefix.length);
  return (address: A): SpecialRange | undefined =>
    ranges.find(range => containsAddress(family, range.prefix, address));
}

/** From the IANA IPv4 special-purpose and multicast registries. */
export const findIpv4SpecialRange = createRangeLookup(ipv4, [
  ['0.0.0.0/8', 'This network', 791],
  ['10.0.0.0/8', 'Private', 1918],
  ['100.64.0.0/10', 'Shared address space (CGNAT)', 6598],
  ['127.0.0.0/8', 'Loopback', 1122],
  ['169.254.0.0/16', 'Link-local', 3927],
  ['172.16.0.0/12', 'Private', 1918],
  ['192.0.0.0/24', 'IETF protocol assignments', 6890],
  ['192.0.0.0/29', 'Service continuity', 7335],
  ['192.0.2.0/24', 'Documentation', 5737],
  ['192.31.196.0/24', 'AS112', 7535],
  ['192.52.193.0/24', 'AMT', 7450],
  ['192.88.99.0/24', '6to4 relay, deprecated', 7526],
  ['192.168.0.0/16', 'Private', 1918],
  ['192.175.48.0/24', 'AS112', 7534],
  ['198.18.0.0/15', 'Benchmarking', 2544],
  ['198.51.100.0/24', 'Documentation', 5737],
  ['203.0.113.0/24', 'Documentation', 5737],
  ['224.0.0.0/4', 'Multicast', 5771],
  ['240.0.0.0/4', 'Reserved', 1112],
  ['255.255.255.255/32', 'Limited broadcast', 919],
]);

/** From the IANA IPv6 registries, without the ranges that are scopes of their own. */
export const findIpv6SpecialRange = createRangeLookup(ipv6, [
  ['::/96', 'IPv4-compatible, deprecated', 4291],
  ['::ffff:0:0/96', 'IPv4-mapped', 4291],
  ['64:ff9b::/96', 'NAT64 well-known prefix', 6052],
  ['64:ff9b:1::/48', 'NAT64 local use', 8215],
  ['100::/64', 'Discard-only', 6666],
  ['100:0:0:1::/64', 'Dummy prefix', 9780],
  ['2001::/23', 'IETF protocol assignments', 2928],
  ['2001::/32', 'Teredo', 4380],
  ['2001:2::/48', 'Benchmarking', 5180],
  ['2001:db8::/32', 'Documentation', 3849],
  ['2002::/16', '6to4', 3056],
  ['2620:4f:8000::/48', 'AS112', 7534],
  ['3fff::/20', 'Documentation', 9637],
  ['5f00::/16', 'SRv6 SIDs', 9602],
  ['fec0::/10', 'Site-local, deprecated', 3879],
]);

export function formatSpecialRange({ label, rfcNumber }: SpecialRange): string {
  return `${label}, RFC ${rfcNumber}`;
}
