import { calculateMtu, parseLinkMtu } from '../calculateMtu';
import { DEFAULT_TUNNEL_OPTIONS, type TunnelOptions, type TunnelProfileId } from '../tunnelHeaders';

type MtuCase = [TunnelProfileId, Partial<TunnelOptions>, number];

const KEYED_SHA256 = { hasGreKey: true, transformId: 'cbcSha256' } as const;

function calculateResult(id: TunnelProfileId, options: Partial<TunnelOptions> = {}, mtu = 1500) {
  return calculateMtu(mtu, id, { ...DEFAULT_TUNNEL_OPTIONS, ...options });
}

it.each<MtuCase>([
  ['GRE', {}, 24],
  ['IPSEC', {}, 73],
  ['DMVPN', {}, 97],
  ['VXLAN', {}, 50],
  ['PPPOE', {}, 8],
  ['MPLS', {}, 8],
  ['IPSEC', { transformId: 'cbcSha256' }, 77],
  ['IPSEC', { transformId: 'cbcSha384' }, 85],
  ['IPSEC', { transformId: 'cbcSha512' }, 93],
  ['IPSEC', { transformId: 'gcm' }, 57],
  ['IPSEC', { hasNatTraversal: true }, 81],
  ['IPSEC', { ipsecMode: 'transport', hasGreKey: true }, 73],
  ['DMVPN', { ipsecMode: 'transport' }, 77],
  ['DMVPN', { hasGreKey: true }, 101],
])('gives %s with %j an overhead of %d bytes', (profileId, options, expected) => {
  expect(calculateResult(profileId, options).overheadBytes).toBe(expected);
});

describe('against the largest inner packet measured on Linux at link MTU 1500', () => {
  it.each<MtuCase>([
    ['GRE', {}, 1476],
    ['GRE', { hasGreKey: true }, 1472],
    ['VXLAN', {}, 1450],
    ['MPLS', { labelCount: 1 }, 1496],
    ['MPLS', { labelCount: 2 }, 1492],
  ])('%s with %j equals %d', (profileId, options, limit) => {
    expect(calculateResult(profileId, options).effectiveMtu).toBe(limit);
  });

  it.each<MtuCase>([
    ['IPSEC', { transformId: 'cbcSha1' }, 1438],
    ['IPSEC', { transformId: 'cbcSha256' }, 1438],
    ['IPSEC', { transformId: 'cbcSha384' }, 1422],
    ['IPSEC', { transformId: 'cbcSha512' }, 1422],
    ['IPSEC', { transformId: 'cbcSha1', hasNatTraversal: true }, 1422],
    ['IPSEC', { transformId: 'cbcSha256', hasNatTraversal: true }, 1422],
    ['IPSEC', { transformId: 'cbcSha512', hasNatTraversal: true }, 1406],
    ['IPSEC', { transformId: 'gcm' }, 1446],
    ['IPSEC', { transformId: 'gcm', hasNatTraversal: true }, 1438],
    ['DMVPN', {}, 1414],
    ['DMVPN', KEYED_SHA256, 1410],
    ['DMVPN', { ...KEYED_SHA256, hasNatTraversal: true }, 1394],
    ['DMVPN', { ...KEYED_SHA256, ipsecMode: 'transport' }, 1430],
    ['DMVPN', { ...KEYED_SHA256, ipsecMode: 'transport', hasNatTraversal: true }, 1414],
    ['DMVPN', { hasGreKey: true, transformId: 'gcm', ipsecMode: 'transport' }, 1438],
  ])('%s with %j is at most %d, by no more than the padding', (profileId, options, limit) => {
    const { effectiveMtu } = calculateResult(profileId, options);
    expect(effectiveMtu).toBeLessThanOrEqual(limit);
    expect(effectiveMtu).toBeGreaterThanOrEqual(limit - 15);
  });
});

it('subtracts 40 bytes for the IPv4 MSS and 60 for the IPv6 MSS', () => {
  expect(calculateResult('GRE')).toMatchObject({ effectiveMtu: 1476, mss: 1436, ipv6Mss: 1416 });
});

it('gives an IPv6 MSS only from an effective MTU of 1280', () => {
  const results = [1303, 1304].map(linkMtu => calculateResult('GRE', {}, linkMtu));
  expect(results.map(result => result.ipv6Mss)).toEqual([null, 1220]);
});

it.each<[TunnelProfileId, number | null]>([
  ['VXLAN', 1550],
  ['MPLS', 1508],
  ['GRE', null],
])('gives %s the underlay MTU %s', (profileId, expected) => {
  expect(calculateResult(profileId).underlayMtu).toBe(expected);
});

it('offers the customary DMVPN values beside the computed ones', () => {
  expect(calculateResult('DMVPN')).toMatchObject({
    effectiveMtu: 1403,
    mss: 1363,
    customary: { mtu: 1400, mss: 1360 },
  });
});

it('offers no customary DMVPN values when they do not fit', () => {
  expect(calculateResult('DMVPN', { hasGreKey: true }).customary).toBeNull();
});

it('accepts a link MTU of 576 to 9216 only', () => {
  const results = ['575', '576', '9216', '9217'].map(parseLinkMtu);
  expect(results.map(result => result.isValid)).toEqual([false, true, true, false]);
});
