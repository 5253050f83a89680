import { calculateMtu } from '../calculateMtu';
import { buildMtuConfigs } from '../mtuConfig';
import { DEFAULT_TUNNEL_OPTIONS, type TunnelOptions, type TunnelProfileId } from '../tunnelHeaders';

function buildBlocks(id: TunnelProfileId, linkMtu = 1500, options: Partial<TunnelOptions> = {}) {
  const result = calculateMtu(linkMtu, id, { ...DEFAULT_TUNNEL_OPTIONS, ...options });
  return buildMtuConfigs(result).map(config => config.lines);
}

it.each<[TunnelProfileId, string[]]>([
  ['GRE', ['interface <TUNNEL>', ' ip mtu 1476', ' ip tcp adjust-mss 1436']],
  ['IPSEC', ['interface <TUNNEL>', ' ip mtu 1427', ' ip tcp adjust-mss 1387']],
  ['DMVPN', ['interface <TUNNEL>', ' ip mtu 1400', ' ip tcp adjust-mss 1360']],
  ['PPPOE', ['interface <DIALER>', ' ip mtu 1492', ' ip tcp adjust-mss 1452']],
  ['VXLAN', ['! Needs at least 1550', 'interface <UNDERLAY_LINK>', ' mtu 9216']],
  ['MPLS', ['! Only where the MTU is below 1508', 'interface <CORE_LINK>', ' mtu 1508']],
])('writes the %s configuration for link MTU 1500', (profileId, expected) => {
  expect(buildBlocks(profileId)[0]).toEqual(expected);
});

it('clamps on the LAN interface and sets no MTU for a crypto map', () => {
  expect(buildBlocks('IPSEC')[1]).toEqual(['interface <LAN_INTERFACE>', ' ip tcp adjust-mss 1387']);
});

it('uses the computed DMVPN values when 1400 does not fit', () => {
  expect(buildBlocks('DMVPN', 1500, { hasGreKey: true })).toEqual([
    ['interface <TUNNEL>', ' ip mtu 1399', ' ip tcp adjust-mss 1359'],
  ]);
});

it('lowers the edge MTU when the underlay cannot grow', () => {
  expect(buildBlocks('VXLAN', 9216)[0]).toEqual(
    expect.arrayContaining(['interface <EDGE_INTERFACE>', ' ip mtu 9166'])
  );
});

it.each([576, 9000])('warns that the MSS for link MTU %d is outside the IOS range', linkMtu => {
  expect(buildBlocks('IPSEC', linkMtu)[0]).toContain(' ! Many releases accept only 500 to 1460');
});
