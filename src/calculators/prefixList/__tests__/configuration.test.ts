import {
  expectInvalidLine,
  expectReading,
  joinLines,
  parseValidText,
  readText,
  type TextCase,
} from './readText';

describe('configuration', () => {
  it.each<TextCase>([
    {
      name: 'BGP network statements',
      text: joinLines('network 10.1.0.0 mask 255.255.255.0', 'network 10.1.1.0/24'),
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'OSPF network statements',
      text: joinLines('network 10.1.0.0 0.0.0.255 area 0.0.0.1', 'network 10.1.1.1 0.0.0.0 area 0'),
      prefixes: ['10.1.0.0/24', '10.1.1.1/32'],
    },
    {
      name: 'static routes: the next hop is not a prefix',
      text: joinLines(
        'ip route 10.1.0.0 255.255.255.0 192.0.2.1',
        'ip route vrf RED 10.1.1.0/24 192.0.2.1',
        'no ip route 10.9.0.0 255.255.0.0 192.0.2.1'
      ),
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'prefix list: deny entries are skipped',
      text: joinLines(
        'ip prefix-list P seq 5 permit 10.1.0.0/24 le 32',
        'ip prefix-list P seq 10 deny 10.9.0.0/16'
      ),
      prefixes: ['10.1.0.0/24'],
    },
    {
      name: 'standard access list',
      text: joinLines(
        'access-list 10 permit 10.1.0.0 0.0.0.255',
        'access-list 10 permit host 10.1.1.9'
      ),
      prefixes: ['10.1.0.0/24', '10.1.1.9/32'],
    },
    {
      name: 'extended access list has a source and a destination',
      text: 'permit ip 10.4.0.0 0.0.0.255 10.5.0.0 0.0.0.255',
      prefixes: [],
      invalidLineNumbers: [1],
    },
    {
      name: 'interface addresses',
      text: joinLines(
        ' ip address 10.1.0.1 255.255.255.0',
        ' ip address 10.1.1.1 255.255.255.0 secondary'
      ),
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'network statement with no mask is classful',
      text: 'network 10.0.0.0\nnetwork 172.16.0.0',
      prefixes: ['10.0.0.0/8', '172.16.0.0/16'],
    },
    {
      name: 'an address in another command is not a prefix',
      text: 'neighbor 192.0.2.1 remote-as 64500',
      prefixes: [],
      invalidLineNumbers: [1],
    },
    {
      name: 'a BGP section',
      text: joinLines(
        'router bgp 64500',
        ' address-family ipv4 unicast',
        '  network 10.1.0.0 mask 255.255.255.0',
        '  aggregate-address 10.0.0.0 255.0.0.0 summary-only',
        ' exit-address-family',
        '!',
        'end'
      ),
      prefixes: ['10.1.0.0/24', '10.0.0.0/8'],
    },
  ])('$name', expectReading);
});

it.each([
  ['R1(config)#ip route 10.1.0.0 255.255.255.0 192.0.2.1', ['10.1.0.0/24']],
  ['route outside 10.1.0.0 255.255.255.0 192.0.2.1 1', ['10.1.0.0/24']],
  ['ipv6 route 2001:db8:1::/48 2001:db8::1', ['2001:db8:1::/48']],
  ['set routing-options static route 10.1.0.0/24 next-hop 192.0.2.1', ['10.1.0.0/24']],
  ['area 0.0.0.1 range 10.1.0.0 255.255.255.0', ['10.1.0.0/24']],
  ['network 10.1.0.0 255.255.255.0', ['10.1.0.0/24']],
  ['network 0.0.0.0 255.255.255.255 area 0', ['0.0.0.0/0']],
  ['10 permit 10.1.0.0, wildcard bits 0.0.0.255 (5 matches)', ['10.1.0.0/24']],
  ['access-list SPLIT standard permit 10.1.0.0 255.255.255.0', ['10.1.0.0/24']],
  ['access-list 10 permit 0.0.0.0 0.0.0.0', ['0.0.0.0/32']],
])('reads %j', (text, prefixes) => {
  expect(readText(text)).toEqual({ prefixes, invalidLineNumbers: [] });
});

it.each([
  ['network 10.1.0.0/24, 10.1.1.0/24', 'more than one prefix'],
  [
    'ip route 10.1.0.0 255.255.255.0 Null0 ip route 10.1.1.0 255.255.255.0 Null0',
    'more than one prefix',
  ],
  ['NO IP ROUTE 10.9.0.0 255.255.0.0 Null0', '"NO"'],
  ['network 10.1.0.0', 'Not a classful network'],
  ['network 10.0.0.0 24', 'Add a prefix length'],
  ['access-list 10 permit any', '"any"'],
  ['permit 10.1.0.0/24 any', 'extended ACL'],
  ['permit 10.1.0.1 255.255.255.255', 'a mask or a wildcard'],
])('rejects %j with its cause', (line, cause) => {
  expectInvalidLine(line, cause);
});

it.each([
  ['R1(config)#no ip route 10.9.0.0 255.255.0.0 Null0', 'Removes configuration'],
  ['> no network 10.9.0.0/16', 'Removes configuration'],
  ['inactive: route 10.9.0.0/16 discard;', 'Removes configuration'],
  ['sudo ip route del 10.9.0.0/16', 'Removes configuration'],
  ['R1(config)#deny 10.9.0.0 0.0.255.255', 'Deny entry'],
  ['description link to 10.9.0.0/30', 'Comment'],
  ['R1(config)#do show ip route 10.9.0.0 255.255.0.0', 'Prompt'],
  ['[root@edge ~]# ip route show 10.9.0.0/16', 'Prompt'],
  ['R1#', 'Prompt'],
  ['interface GigabitEthernet0/0.100', 'Configuration heading'],
])('skips %j as %j', (text, skipReason) => {
  expect(parseValidText(text).skippedLines).toEqual([{ lineNumber: 1, text, skipReason }]);
});
