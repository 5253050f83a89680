import { getFamily, parsePrefixes } from '../../__tests__/addressFixtures';
import { buildSummaryConfig, type ConfigKind } from '../summaryConfig';

const IPV4_INPUTS = ['10.20.0.0/24', '10.20.3.0/24'];
const IPV6_INPUTS = ['2001:db8::/48', '2001:db8:3::/48'];

function buildConfig(kind: ConfigKind, routes: string[], inputs: string[]): string[] {
  return buildSummaryConfig({
    family: getFamily(routes),
    kind,
    routes: parsePrefixes(routes),
    inputPrefixes: parsePrefixes(inputs),
  });
}

it.each<[ConfigKind, string[]]>([
  ['prefixList', ['ip prefix-list SUMMARY permit 10.20.0.0/22']],
  [
    'bgp',
    [
      'router bgp <AS_NUMBER>',
      ' address-family ipv4 unicast',
      '  aggregate-address 10.20.0.0 255.255.252.0',
    ],
  ],
  ['ospf', ['router ospf <PROCESS_ID>', ' area <AREA> range 10.20.0.0 255.255.252.0']],
  [
    'eigrp',
    ['interface <INTERFACE>', ' ip summary-address eigrp <AS_NUMBER> 10.20.0.0 255.255.252.0'],
  ],
  ['discard', ['ip route 10.20.0.0 255.255.252.0 Null0 254']],
])('writes the IPv4 %s configuration', (kind, expected) => {
  expect(buildConfig(kind, ['10.20.0.0/22'], IPV4_INPUTS)).toEqual(expected);
});

it.each<[ConfigKind, string[]]>([
  ['prefixList', ['ipv6 prefix-list SUMMARY permit 2001:db8::/46']],
  [
    'bgp',
    ['router bgp <AS_NUMBER>', ' address-family ipv6 unicast', '  aggregate-address 2001:db8::/46'],
  ],
  [
    'ospf',
    [
      'router ospfv3 <PROCESS_ID>',
      ' address-family ipv6 unicast',
      '  area <AREA> range 2001:db8::/46',
    ],
  ],
  ['eigrp', ['interface <INTERFACE>', ' ipv6 summary-address eigrp <AS_NUMBER> 2001:db8::/46']],
  ['discard', ['ipv6 route 2001:db8::/46 Null0 254']],
])('writes the IPv6 %s configuration', (kind, expected) => {
  expect(buildConfig(kind, ['2001:db8::/46'], IPV6_INPUTS)).toEqual(expected);
});

it('keeps a /0 and an input prefix in a prefix list, which installs no route', () => {
  expect(buildConfig('prefixList', ['0.0.0.0/0'], ['0.0.0.0/0'])).toEqual([
    'ip prefix-list SUMMARY permit 0.0.0.0/0',
  ]);
});

describe.each<ConfigKind>(['bgp', 'ospf', 'eigrp', 'discard'])('%s safety', kind => {
  const expectedCommand = expect.stringContaining('10.20.0.0 255.255.252.0');

  it.each([
    ['0.0.0.0/0', IPV4_INPUTS],
    ['::/0', IPV6_INPUTS],
  ])('writes only a comment for %s', (route, inputs) => {
    expect(buildConfig(kind, [route], inputs)).toEqual([
      `! ${route} skipped: Null0 would replace the default route`,
    ]);
  });

  it('writes only a comment for a route that equals an input prefix', () => {
    expect(buildConfig(kind, ['10.20.0.0/22'], [...IPV4_INPUTS, '10.20.0.0/22'])).toEqual([
      '! 10.20.0.0/22 skipped: in your list, Null0 could replace it',
    ]);
  });

  it('writes only a comment when a wider input prefix carries the excess', () => {
    expect(buildConfig(kind, ['10.20.0.0/22'], [...IPV4_INPUTS, '10.0.0.0/8'])).toEqual([
      '! 10.20.0.0/22 skipped: Null0 would override part of a wider prefix in your list',
    ]);
  });

  it('writes a route with no excess inside a wider input prefix', () => {
    const inputs = ['10.20.0.0/23', '10.20.2.0/23', '10.0.0.0/8'];
    expect(buildConfig(kind, ['10.20.0.0/22'], inputs)).toContainEqual(expectedCommand);
  });

  it('writes a route when the input holds a default route', () => {
    const inputs = [...IPV4_INPUTS, '0.0.0.0/0'];
    expect(buildConfig(kind, ['10.20.0.0/22'], inputs)).toContainEqual(expectedCommand);
  });

  it('writes the safe route beside the comment for a skipped route', () => {
    const lines = buildConfig(
      kind,
      ['10.20.0.0/22', '10.30.0.0/24'],
      [...IPV4_INPUTS, '10.30.0.0/24']
    );
    expect(lines.slice(-2)).toEqual([
      expectedCommand,
      expect.stringMatching(/^! 10\.30\.0\.0\/24/),
    ]);
  });
});
