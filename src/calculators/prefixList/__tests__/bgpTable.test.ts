import { expectInvalidLine, expectReading, joinLines, type TextCase } from './readText';

describe('BGP tables', () => {
  it.each<TextCase>([
    {
      name: 'BGP table: no length means classful',
      text: joinLines(
        '   Network          Next Hop     Metric LocPrf Weight Path',
        '*>i10.2.0.0/16      192.0.2.2         0    100      0 i',
        '*>                  192.0.2.6                       0 64500 i',
        '*> 192.168.4.0      0.0.0.0           0         32768 i'
      ),
      prefixes: ['10.2.0.0/16', '192.168.4.0/24'],
    },
    {
      name: 'IOS headings that quote addresses',
      text: joinLines(
        'BGP table version is 71, local router ID is 192.0.2.9',
        'Route Distinguisher: 192.0.2.9:71',
        ' *>  0.0.0.0     192.0.2.1   0 64507 i',
        ' r>i 172.23.0.0  192.0.2.5   7 70 0 ?'
      ),
      prefixes: ['0.0.0.0/0', '172.23.0.0/16'],
    },
    {
      name: 'the EOS status "#" is not a comment',
      text: joinLines(
        '   Network   Next Hop   Metric LocPrf Weight Path',
        ' * #  10.71.0.0/24  192.0.2.1  0  70  0  64507 i',
        ' * >  10.72.0.0/24  -  7  0  -  i'
      ),
      prefixes: ['10.71.0.0/24', '10.72.0.0/24'],
    },
    {
      name: 'NX-OS status codes joined to an IPv4 network',
      text: joinLines(
        '   Network   Next Hop   Metric LocPrf Weight Path',
        '*&e10.71.0.0/24  192.0.2.1  0 64507 i',
        '*|e10.72.0.0/24  192.0.2.1  0 64507 i'
      ),
      prefixes: ['10.71.0.0/24', '10.72.0.0/24'],
    },
    {
      name: 'status codes joined to an IPv6 network',
      text: joinLines(
        '   Network   Next Hop   Metric LocPrf Weight Path',
        '*>e2001:db8:71::/48',
        '      2001:db8::1  0 64507 i',
        '*>ifd71::/16  2001:db8::1  0 i',
        '* e64:ff9b::/96  2001:db8::1  0 64507 i',
        '*> cafe::/16  ::  32768 i'
      ),
      prefixes: ['2001:db8:71::/48', 'fd71::/16', '64:ff9b::/96', 'cafe::/16'],
    },
    {
      name: 'IOS XR advertised routes',
      text: joinLines(
        'Network  Next Hop  From  AS Path',
        '10.71.0.0/24  192.0.2.1  192.0.2.9  64507i'
      ),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'Junos received routes',
      text: joinLines(
        '  Prefix  Nexthop  MED  Lclpref  AS path',
        '* 10.71.0.0/24  192.0.2.1  7  64507 I'
      ),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'a detailed entry with a route distinguisher',
      text: joinLines(
        'BGP routing table entry for 64507:71:10.71.0.0/24, version 7',
        '  64507, imported path from 64507:72:10.72.0.0/24',
        '    192.0.2.1 from 192.0.2.1 (192.0.2.9)'
      ),
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'one row with no header',
      text: '*  10.71.0.0/24  192.0.2.1  0 64507 {64508} i',
      prefixes: ['10.71.0.0/24'],
    },
    {
      name: 'a next hop that looks like a classful network',
      text: joinLines(
        '   Network   Next Hop   Metric LocPrf Weight Path',
        '*  10.71.0.0/24  192.0.2.1  0 64507 i',
        '*>  192.168.7.0  0 64508 i'
      ),
      prefixes: ['10.71.0.0/24'],
    },
  ])('$name', expectReading);
});

it.each([
  ['*> [5][64507:71][0][24][10.71.0.0]/17', 'EVPN'],
  ['*> 192.168.7.0', 'a destination or a next hop'],
  ['*> 192.168.7.0  edge7  0 64507 i', 'a destination or a next hop'],
  ['*> 10.71.0.0  192.0.2.1  0 64507 i', 'a destination or a next hop'],
])('rejects the row %j with its cause', (line, cause) => {
  expectInvalidLine(line, cause);
});
