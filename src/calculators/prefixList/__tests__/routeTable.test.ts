import { expectReading, joinLines, parseValidText, type TextCase } from './readText';

describe('route tables', () => {
  it.each<TextCase>([
    {
      name: 'IOS',
      text: joinLines(
        'edge7#show ip route',
        'Codes: C - connected, S - static',
        'Gateway of last resort is 192.0.2.1 to network 0.0.0.0',
        'S*    0.0.0.0/0 [1/0] via 192.0.2.1',
        '      10.0.0.0/8 is variably subnetted, 2 subnets, 2 masks',
        'C        10.71.0.0/24 is directly connected, Vlan71',
        'D        10.72.0.0/16 is a summary, 3d02h, Null0'
      ),
      prefixes: ['0.0.0.0/0', '10.71.0.0/24', '10.72.0.0/16'],
    },
    {
      name: 'IOS with IPv6',
      text: joinLines(
        'OE2 2001:DB8:71::/48 [110/20]',
        '     via FE80::71, Vlan71',
        'S   ::/0 [1/0]',
        '     via 2001:DB8::71'
      ),
      prefixes: ['2001:db8:71::/48', '::/0'],
    },
    {
      name: 'IOS XR',
      text: joinLines(
        'Mon Mar  1 10:15:00.123 UTC',
        'i L2 10.71.0.0/24 [115/30] via 192.0.2.1, 2w1d, Bundle-Ether71',
        '                  [115/40] via 192.0.2.5, 2w1d, Bundle-Ether72 (!)'
      ),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'NX-OS',
      text: joinLines(
        'IP Route Table for VRF "blue"',
        '10.71.0.0/24, ubest/mbest: 2/0',
        '    *via 192.0.2.1, Eth1/7, [110/44], 2w1d, ospf-7, intra',
        '    *via 192.0.2.5/32, [1/0], 2w1d, static'
      ),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'EOS',
      text: joinLines(
        ' B E      10.71.0.0/24 [200/0] via 192.0.2.1, Ethernet7',
        '                              via 192.0.2.5, Ethernet8'
      ),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'ASA',
      text: joinLines(
        'S*  0.0.0.0 0.0.0.0 [1/0] via 192.0.2.1, wan',
        'C   10.71.0.0 255.255.255.0',
        '      is directly connected, lan',
        'S   printers 255.255.255.0 [1/0] via 10.71.0.9, lan'
      ),
      prefixes: ['0.0.0.0/0', '10.71.0.0/24'],
      invalidLineNumbers: [4],
    },
    {
      name: 'ASA with VPN routes only',
      text: joinLines('V   10.71.0.0 255.255.255.0', '      connected by VPN (advertised), wan'),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'Junos',
      text: joinLines(
        'inet.0: 7 destinations, 8 routes (7 active, 0 holddown, 0 hidden)',
        '10.71.0.0/24   *[BGP/170] 2w1d 01:02:03, localpref 70, from 192.0.2.9',
        '                 AS path: 64507 I',
        '               >  to 192.0.2.1 via xe-0/0/7.0',
        '                  to 192.0.2.5 via xe-0/0/8.0'
      ),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'Linux ip route',
      text: joinLines(
        'default via 192.0.2.1 dev wan7',
        '10.71.0.0/24 proto bgp metric 70',
        '\tnexthop via 192.0.2.5 dev wan7 weight 1',
        '10.72.0.9 dev tun7 scope link src 10.72.0.1',
        'blackhole 10.73.0.0/16',
        'local 10.72.0.1 dev tun7 table local'
      ),
      prefixes: ['0.0.0.0/0', '10.71.0.0/24', '10.72.0.9/32', '10.73.0.0/16'],
    },
    {
      name: 'Linux ip -6 route',
      text: joinLines('2001:db8:71::/64 dev lan7 proto ra metric 70', 'default dev tun7 metric 71'),
      prefixes: ['2001:db8:71::/64', '::/0'],
    },
    {
      name: 'Linux netstat with no header',
      text: joinLines(
        '0.0.0.0 192.0.2.1 0.0.0.0 UG 70 0 0 wan7',
        '10.71.0.0 0.0.0.0 255.255.255.0 U 0 0 0 lan7',
        'loopback * 255.0.0.0 U 0 0 0 lo'
      ),
      prefixes: ['0.0.0.0/0', '10.71.0.0/24'],
      invalidLineNumbers: [3],
    },
    {
      name: "routes inherit the length of an 'is subnetted' header",
      text: joinLines(
        '      172.16.0.0/24 is subnetted, 2 subnets',
        'O        172.16.8.0 [110/2] via 192.0.2.1, 1d18h, Gi0/0',
        '                    [110/2] via 192.0.2.5, 1d18h, Gi0/1',
        'O E2     172.16.9.0',
        '           [110/20] via 192.0.2.1, 12:54:35, Gi0/0'
      ),
      prefixes: ['172.16.8.0/24', '172.16.9.0/24'],
    },
    {
      name: 'route pasted without its header has no known length',
      text: joinLines(
        'O   172.16.8.0 [110/2] via 192.0.2.1, 1d18h, Gi0/0',
        'O   10.1.0.0/24 [110/2] via 192.0.2.1, 1d18h, Gi0/0'
      ),
      prefixes: ['10.1.0.0/24'],
      invalidLineNumbers: [1],
    },
    {
      name: "route outside its header's classful network has no known length",
      text: joinLines(
        '      172.16.0.0/24 is subnetted, 1 subnets',
        'O        172.16.8.0 [110/2] via 192.0.2.1, 1d18h, Gi0/0',
        'O        172.20.1.0 [110/2] via 192.0.2.1, 1d18h, Gi0/0'
      ),
      prefixes: ['172.16.8.0/24'],
      invalidLineNumbers: [3],
    },
  ])('$name', expectReading);
});

describe('detailed entries', () => {
  it.each<TextCase>([
    {
      name: 'IOS next hops are not hosts',
      text: joinLines(
        'Routing entry for 10.71.0.0/24',
        '  Known via "ospf 7", distance 110, metric 7',
        '  * 192.0.2.1',
        '    192.0.2.5, from 192.0.2.9, via Vlan71'
      ),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'the route to a Junos next hop is not a destination',
      text: joinLines(
        '10.71.0.0/24 (1 entry, 1 announced)',
        'KRT in-kernel 10.71.0.0/24 -> {indirect(7)}',
        '    Source: 192.0.2.9',
        '    192.0.2.9/32 Originating RIB: inet.0'
      ),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'known subnets inherit the length of their header',
      text: joinLines(
        'Routing entry for 172.23.0.0/24, 1 known subnets',
        'O   172.23.7.0 [110/2] via 192.0.2.1, 2w1d, Vlan71'
      ),
      prefixes: ['172.23.7.0/24'],
    },
  ])('$name', expectReading);
});

describe('partial and edited tables', () => {
  it.each<TextCase>([
    {
      name: 'a pager prompt before a row',
      text: joinLines(
        'O 10.1.0.0/24 [110/2] via 192.0.2.1, 1d18h, Gi0/0',
        ' --More-- \b\b\b   \b\b\bO 10.1.1.0/24 [110/2] via 192.0.2.1'
      ),
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'a row cut inside its length',
      text: joinLines('O 10.1.0.0/24 [110/2] via 192.0.2.1, 1d18h, Gi0/0', 'O 10.1.1.0/2'),
      prefixes: ['10.1.0.0/24'],
      invalidLineNumbers: [2],
    },
    {
      name: 'a header cut before "subnetted" ends',
      text: joinLines(
        'O 10.1.0.0/24 [110/2] via 192.0.2.1, 1d18h, Gi0/0',
        '172.16.0.0/16 is variably sub'
      ),
      prefixes: ['10.1.0.0/24'],
      invalidLineNumbers: [2],
    },
    {
      name: 'a row cut inside its address',
      text: joinLines('172.16.0.0/25 is subnetted, 1 subnets', 'O 172.16.8.1'),
      prefixes: [],
      invalidLineNumbers: [2],
    },
    {
      name: 'a wrapped next hop inherits no length',
      text: joinLines(
        '172.16.0.0/32 is subnetted, 1 subnets',
        'O 172.16.8.1 [110/2] via',
        '172.16.0.9'
      ),
      prefixes: ['172.16.8.1/32'],
      invalidLineNumbers: [3],
    },
    {
      name: 'rows that lost their line breaks',
      text: 'O 10.1.0.0/24 [110/2] via 192.0.2.1, 1d18h, Gi0/0 O 10.1.1.0/24 [110/2] via 192.0.2.1',
      prefixes: [],
      invalidLineNumbers: [1],
    },
    {
      name: 'rows joined to their command',
      text: 'R1#show ip route O 10.1.0.0/24 [110/2] via 192.0.2.1, 1d18h, Gi0/0 O 10.1.1.0/24 [110/2] via 192.0.2.1',
      prefixes: [],
      invalidLineNumbers: [1],
    },
    {
      name: 'rows joined to a default route',
      text: 'default via 192.0.2.1 dev wan7 10.1.1.0/24 dev lan7',
      prefixes: [],
      invalidLineNumbers: [1],
    },
    {
      name: 'a prefix added below the table',
      text: joinLines(
        'O 10.1.0.0/24 [110/2] via 192.0.2.1, 1d18h, Gi0/0',
        'Branch 10.1.1.0/24, gateway is 10.1.1.1'
      ),
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'a labeled address added below the table',
      text: joinLines('O 10.1.0.0/24 [110/2] via 192.0.2.1, 1d18h, Gi0/0', 'Server 10.1.1.9'),
      prefixes: ['10.1.0.0/24'],
      invalidLineNumbers: [2],
    },
  ])('$name', expectReading);
});

it.each([
  '10.1.0.0/24 dev network',
  '10.1.0.0/24 is directly connected to the core',
  '* 10.1.0.0/24 ?',
  '10.1.0.0/24 [Gi0/1]',
  '# O 10.9.0.0/24 [110/2] via 192.0.2.1',
])('does not take %j for a table', text => {
  expect(parseValidText(text).isRouteTable).toBe(false);
});

it('takes one row for a table', () => {
  expect(parseValidText('S* 0.0.0.0/0 [1/0] via 192.0.2.1').isRouteTable).toBe(true);
});
