import { expectInvalidLine, expectReading, joinLines, readText, type TextCase } from './readText';

describe('spreadsheets', () => {
  it.each<TextCase>([
    {
      name: 'spreadsheet rows with a header and a gateway column',
      text: joinLines(
        'Site,Network,Mask,Gateway',
        'Leeds,10.1.0.0,255.255.255.0,10.1.0.1',
        'York\t10.1.1.0\t255.255.255.0\t10.1.1.1'
      ),
      prefixes: ['10.1.0.0/24', '10.1.1.0/24'],
      invalidLineNumbers: [1],
    },
    {
      name: 'a number in its own column may be a VLAN, so it is not a prefix length',
      text: '10.1.0.0\t24',
      prefixes: [],
      invalidLineNumbers: [1],
    },
  ])('$name', expectReading);
});

it.each([
  ['Site #2,10.1.0.0/24', ['10.1.0.0/24']],
  ['Show floor\t10.1.0.0/24', ['10.1.0.0/24']],
  ['Description\t10.1.0.0/24', ['10.1.0.0/24']],
  ['10.1.0.0/24,No', ['10.1.0.0/24']],
  ['VPN gateway,10.1.0.0/24', ['10.1.0.0/24']],
  ['10.1.0.0/24;255.255.255.0;0.0.0.255', ['10.1.0.0/24']],
  ['10.1.0.0/24, 255.255.255.0 (/24)', ['10.1.0.0/24']],
  ['10.1.0.0\t255.255.255.0\t/24', ['10.1.0.0/24']],
  ['10.1.0.0\t/24\t255.255.255.0', ['10.1.0.0/24']],
  ['10.1.0.0/24,10.1.0.1 - 10.1.0.254,10.1.0.255', ['10.1.0.0/24']],
  ['10.1.0.0/24;01.03.2024', ['10.1.0.0/24']],
  ['10.1.0.0/24,2024-03-01T10:15:00+01:00', ['10.1.0.0/24']],
  ['| Leeds | 10.1.0.0/24 | Gi0/1 |', ['10.1.0.0/24']],
])('reads the row %j', (text, prefixes) => {
  expect(readText(text)).toEqual({ prefixes, invalidLineNumbers: [] });
});

it.each([
  ['10.1.0.0/24,255.255.0.0', 'looks like a mask'],
  ['10.1.0.0,255.255.255.0,/23', 'one length'],
  ['Leeds,10.1.0.0', 'no prefix length'],
])('rejects the row %j with its cause', (line, cause) => {
  expectInvalidLine(line, cause);
});
