import {
  expectInvalidLine,
  expectReading,
  joinLines,
  parseValidText,
  readText,
  type TextCase,
} from './readText';

describe('plain lists', () => {
  it.each<TextCase>([
    {
      name: 'blank lines keep their line numbers',
      text: '10.1.0.0/24\n\n\n10.1.300.0/24\n10.1.1.0/24',
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
      invalidLineNumbers: [4],
    },
    {
      name: 'byte order mark, CRLF and padding',
      text: '\ufeff 10.1.0.0/24 \r\n\t10.1.1.0/24\r\n',
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'no-break and zero-width spaces',
      text: '10.1.0.0\u00a0/24\n\u200b10.1.1.0 / 24',
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'several prefixes on one line',
      text: '10.1.0.0/24, 10.1.1.0/24; 10.1.2.0/24 10.1.3.0/24',
      prefixes: ['10.1.0.0/24', '10.1.1.0/24', '10.1.2.0/24', '10.1.3.0/24'],
    },
    {
      name: 'JSON array',
      text: '[\n  "10.1.0.0/24",\n  "10.1.1.0/24"\n]',
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'bullets, numbering and labels',
      text: joinLines('- 10.1.0.0/24', '2. 10.1.1.0/24.', 'Branch 7: `10.1.2.0/24`'),
      prefixes: ['10.1.0.0/24', '10.1.1.0/24', '10.1.2.0/24'],
    },
    {
      name: 'comments',
      text: joinLines('# north', '10.1.0.0/24 # was 10.9.0.0/24', '! 10.8.0.0/24', '10.1.1.0/24'),
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'dotted mask and wildcard',
      text: joinLines('10.1.0.0 255.255.255.0', '10.1.1.0/255.255.255.0', '10.1.2.0 0.0.0.255'),
      prefixes: ['10.1.0.0/24', '10.1.1.0/24', '10.1.2.0/24'],
    },
    {
      name: 'bare address is a host',
      text: '192.0.2.9\n192.0.2.10',
      prefixes: ['192.0.2.9/32', '192.0.2.10/32'],
    },
    {
      name: 'host bits are cleared',
      text: '10.1.0.77/24\n10.1.1.0/24',
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
    },
    {
      name: 'address range',
      text: '10.0.0.5 - 10.0.0.20',
      prefixes: ['10.0.0.5/32', '10.0.0.6/31', '10.0.0.8/29', '10.0.0.16/30', '10.0.0.20/32'],
    },
    {
      name: 'reversed range',
      text: '10.1.0.0/24\n10.0.0.20-10.0.0.5',
      prefixes: ['10.1.0.0/24'],
      invalidLineNumbers: [2],
    },
    {
      name: 'malformed prefixes never match in part',
      text: joinLines(
        '1010.1.0.0/24',
        '10.1.0.0/245',
        '10.1.0.0.0/24',
        '10.1.0.0/24x',
        '10.1.0.0/',
        '10.64/11',
        '10.010.0.0/16',
        '10.1.2.*',
        'hello'
      ),
      prefixes: [],
      invalidLineNumbers: [1, 2, 3, 4, 5, 6, 7, 8, 9],
    },
    {
      name: 'non-contiguous mask or wildcard',
      text: '10.1.0.0 255.0.255.0\n10.4.0.1 0.0.255.0',
      prefixes: [],
      invalidLineNumbers: [1, 2],
    },
    {
      name: '0.0.0.0 is a mask or a wildcard, and no keyword says which',
      text: '10.1.0.1 0.0.0.0',
      prefixes: [],
      invalidLineNumbers: [1],
    },
    {
      name: 'hosts on one line',
      text: '10.0.0.1, 10.0.0.2',
      prefixes: ['10.0.0.1/32', '10.0.0.2/32'],
    },
    {
      name: 'address after a prefix may be a host or a next hop',
      text: '10.1.0.0/24 192.0.2.1',
      prefixes: [],
      invalidLineNumbers: [1],
    },
    {
      name: 'IPv6 in any letter case',
      text: '2001:DB8:10::/48\n2001:0db8:0011:0000::/48',
      prefixes: ['2001:db8:10::/48', '2001:db8:11::/48'],
    },
    {
      name: 'a line of the other address family is invalid',
      text: '10.1.0.0/24\n2001:db8::/32\n10.1.1.0/24',
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
      invalidLineNumbers: [2],
    },
  ])('$name', expectReading);
});

it.each([
  ['Can you add 10.1.0.0/24 & 10.1.1.0/24?', ['10.1.0.0/24', '10.1.1.0/24']],
  ['LAN:10.1.0.0/24', ['10.1.0.0/24']],
  ['Ping 10.1.0.0/24!', ['10.1.0.0/24']],
  ['10.0.0.1.', ['10.0.0.1/32']],
  ['10.0.0.4 to 10.0.0.7', ['10.0.0.4/30']],
  ['224.0.0.0 - 255.255.255.255', ['224.0.0.0/3']],
  ['10.1.0.0/24 via 192.0.2.1', ['10.1.0.0/24']],
  ['10.1.0.0 subnet mask 255.255.255.0', ['10.1.0.0/24']],
  ['0.0.0.0 0.0.0.0', ['0.0.0.0/0']],
  ['0.0.0.0/1 128.0.0.0/1', ['0.0.0.0/1', '128.0.0.0/1']],
  ['224.0.0.0/4, 240.0.0.0/4', ['224.0.0.0/4', '240.0.0.0/4']],
  ['10.0.0.1/32, 255.255.255.255/32', ['10.0.0.1/32', '255.255.255.255/32']],
  ['"10.1.0.0\\/24"', ['10.1.0.0/24']],
  ['> 10.1.0.0/24', ['10.1.0.0/24']],
  ['fd00::4-fd00::7', ['fd00::4/126']],
  ['--More-- 10.1.0.0/24', ['10.1.0.0/24']],
])('reads %j', (text, prefixes) => {
  expect(readText(text)).toEqual({ prefixes, invalidLineNumbers: [] });
});

it.each([
  ['10.1.0.0/16 except 10.1.1.0/24', '"except"'],
  ['10.1.0.0/24 (was 10.9.0.0/24)', '"was"'],
  ['Please remove 10.9.0.0/24', '"remove"'],
  ['between 10.1.0.0/24 and 10.1.5.0/24', '"between"'],
  ['10.1.0.0/24 ~ 10.1.5.0/24', 'Write a range'],
  ['10.1.0.0/24 - 10.1.5.0/24', 'Write a range'],
  ['10.1.0.0/24/25', 'one length'],
  ['10.1.0.0/24, .1.0/24', 'octet'],
  ['10.1.0.0/24 via 192.0.2.1/32', 'next hop'],
  ['next-hop 192.0.2.1;', 'next hop'],
  ['10.1.0.9 - 255.255.255.255', 'could be a mask'],
  ['10.1.0.0 224.0.0.0', 'an address or a mask'],
  ['10.1', 'Not a complete address'],
])('rejects %j with its cause', (line, cause) => {
  expectInvalidLine(line, cause);
});

it.each([
  ['// 10.9.0.0/24', 'Comment'],
  ['],', 'Punctuation only'],
  ['--More--', 'Prompt'],
])('skips %j as %j', (text, skipReason) => {
  expect(parseValidText(text).skippedLines).toEqual([{ lineNumber: 1, text, skipReason }]);
});
