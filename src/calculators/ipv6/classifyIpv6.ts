import { ipv6 } from '../address/ipv6';
import { containsAddress, parsePrefixLiteral } from '../address/prefix';
import { findIpv6SpecialRange, type SpecialRange } from '../address/specialRanges';

const SCOPE_PREFIXES = (
  [
    ['::/128', 'Unspecified'],
    ['::1/128', 'Loopback'],
    ['fe80::/10', 'Link-local'],
    ['fc00::/7', 'Unique-local'],
    ['ff00::/8', 'Multicast'],
    ['2000::/3', 'Global unicast'],
  ] as const
).map(([literal, scope]) => ({ prefix: parsePrefixLiteral(ipv6, literal), scope }));

/** RFC 7346, section 2, keyed by the fourth hex digit of the address. */
const MULTICAST_SCOPES: Record<number, string> = {
  0x0: 'Reserved',
  0x1: 'Interface-local',
  0x2: 'Link-local',
  0x3: 'Realm-local',
  0x4: 'Admin-local',
  0x5: 'Site-local',
  0x8: 'Organization-local',
  0xe: 'Global',
  0xf: 'Reserved',
};

export interface Ipv6Classification {
  scope: (typeof SCOPE_PREFIXES)[number]['scope'] | 'Reserved';
  multicastScope: string | null;
  specialRange: SpecialRange | null;
}

export function classifyIpv6(address: bigint): Ipv6Classification {
  const scope =
    SCOPE_PREFIXES.find(({ prefix }) => containsAddress(ipv6, prefix, address))?.scope ??
    'Reserved';
  const multicastScope = MULTICAST_SCOPES[Number((address >> 112n) & 0xfn)] ?? 'Unassigned';
  // :: and ::1 lie inside ::/96 but are not IPv4-compatible addresses.
  const specialRange = address > 1n ? findIpv6SpecialRange(address) : undefined;
  return {
    scope,
    multicastScope: scope === 'Multicast' ? multicastScope : null,
    specialRange: specialRange ?? null,
  };
}
