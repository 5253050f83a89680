import fc from 'fast-check';

import { ipv4 } from '../../address/ipv4';
import { formatMask } from '../../address/ipv4Mask';
import { createPrefix, formatPrefix } from '../../address/prefix';
import { MAX_CHARACTER_COUNT, parsePrefixList } from '../parsePrefixList';
import { joinLines, parseValidText, readText } from './readText';

describe('entries', () => {
  it('keeps the line number and the address as written', () => {
    expect(parseValidText('\n0.0.0.77/24').entries).toEqual([
      { prefix: { network: 0, length: 24 }, lineNumber: 2, writtenAddress: 77, isFromRange: false },
    ]);
  });

  it('marks each prefix of a range', () => {
    const { entries } = parseValidText('10.0.0.1 - 10.0.0.2');
    expect(entries.map(entry => entry.isFromRange)).toEqual([true, true]);
  });

  it.each([
    ['10.1.0', true],
    ['10.1.0.0/', true],
    ['10.1.0.0 255.255.', true],
    ['10.1.0.0/33', false],
    ['10.1.0 Leeds', false],
  ])('reports whether typing on can complete %j', (text, isIncomplete) => {
    expect(parseValidText(text).invalidLines[0]?.failure.isIncomplete).toBe(isIncomplete);
  });
});

describe('limits', () => {
  it('reads text of exactly the character limit', () => {
    expect(readText('10.1.0.0/24'.padEnd(MAX_CHARACTER_COUNT)).prefixes).toEqual(['10.1.0.0/24']);
  });

  it('refuses longer text with its count and the limit', () => {
    expect(parsePrefixList(' '.repeat(MAX_CHARACTER_COUNT + 1))).toMatchObject({
      isValid: false,
      message: 'This text has 500,001 characters. The limit is 500,000.',
    });
  });

  it('refuses ranges that expand past the entry limit', () => {
    expect(parsePrefixList('1.0.0.1 - 200.255.255.254\n'.repeat(2000))).toMatchObject({
      isValid: false,
      message: expect.stringContaining('more than 65,536 prefixes'),
    });
  });
});

describe('properties', () => {
  const PARAMETERS = { seed: 4632, numRuns: 1000 };
  const FRAGMENTS = [
    ...'10.1.0.0 10.1.0.0/24 192.0.2.1 0.0.0.0 255.255.255.0 0.0.0.255 2001:db8:: ::/0'.split(' '),
    ...'/ - , . : # ! 24 *>i O [110/2] via dev default to no permit deny network mask'.split(' '),
    ...['ip route', 'is subnetted', 'Routing entry for', 'R1#', '--More--', '\n', '\n', '\r\n'],
  ];
  const networkText = fc
    .array(fc.tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom(' ', ' ', '\t', '')), {
      size: 'medium',
    })
    .map(pairs => pairs.flat().join(''));
  const unicastPrefix = fc
    .tuple(fc.integer({ min: 0x01000000, max: 0xdfffffff }), fc.integer({ min: 8, max: 32 }))
    .map(([address, length]) => createPrefix(ipv4, address, length));

  it('never throws', () => {
    fc.assert(
      fc.property(fc.oneof(networkText, fc.string({ unit: 'binary' })), text => {
        expect(() => parsePrefixList(text)).not.toThrow();
      }),
      PARAMETERS
    );
  });

  it('reads, skips or rejects each non-blank line exactly once', () => {
    fc.assert(
      fc.property(networkText, text => {
        const { entries, invalidLines, skippedLines } = parseValidText(text);
        const lineNumbers = [
          ...new Set(entries.map(entry => entry.lineNumber)),
          ...[...invalidLines, ...skippedLines].map(line => line.lineNumber),
        ];
        const expected = text
          .split('\n')
          .flatMap((line, index) => (line.trim() ? [index + 1] : []));
        expect(lineNumbers.sort((left, right) => left - right)).toEqual(expected);
      }),
      PARAMETERS
    );
  });

  it.each([
    'CIDR',
    'Leeds,NETWORK,MASK',
    'ip route NETWORK MASK 192.0.2.1',
    'O IA CIDR [110/2] via 192.0.2.1, 2w1d, Vlan71',
    'S NETWORK MASK [1/0] via 192.0.2.1, wan',
    '*>iCIDR 192.0.2.1 0 100 0 i',
    'CIDR via 192.0.2.1 dev wan7',
    'NETWORK 192.0.2.1 MASK UG 0 0 0 wan7',
  ])('reads back any prefixes written as %j', template => {
    fc.assert(
      fc.property(fc.array(unicastPrefix), prefixes => {
        const lines = prefixes.map(prefix =>
          template
            .replace('CIDR', formatPrefix(ipv4, prefix))
            .replace('NETWORK', ipv4.format(prefix.network))
            .replace('MASK', formatMask(prefix.length))
        );
        expect(readText(joinLines(...lines))).toEqual({
          prefixes: prefixes.map(prefix => formatPrefix(ipv4, prefix)),
          invalidLineNumbers: [],
        });
      }),
      { ...PARAMETERS, numRuns: 100 }
    );
  });
});
