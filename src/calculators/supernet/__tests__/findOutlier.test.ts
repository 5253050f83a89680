import fc from 'fast-check';

import {
  createPrefixListArbitrary,
  FAMILIES,
  parsePrefixes,
} from '../../__tests__/addressFixtures';
import { ipv4 } from '../../address/ipv4';
import { formatPrefix, isSamePrefix } from '../../address/prefix';
import { findOutlier } from '../findOutlier';
import { summarizePrefixes } from '../summarizePrefixes';

const SITE_LITERALS = ['10.0.16.0/24', '10.0.17.0/24'];

function describeOutlier(literals: string[]) {
  const prefixes = parsePrefixes(literals);
  const outlier = findOutlier(summarizePrefixes(ipv4, prefixes), prefixes);
  return (
    outlier && [
      formatPrefix(ipv4, outlier.prefix),
      formatPrefix(ipv4, outlier.remainingSupernet),
      outlier.widenedBitCount,
    ]
  );
}

it.each([
  ['192.168.0.0/24', 23],
  ['10.0.0.0/24', 4],
  ['10.0.0.0/8', 15],
  ['0.0.0.0/0', 23],
])('reports that %s widens the supernet by %d bits', (literal, bitCount) => {
  expect(describeOutlier([...SITE_LITERALS, literal])).toEqual([literal, '10.0.16.0/23', bitCount]);
});

it('ignores a prefix that widens the supernet by 3 bits', () => {
  expect(describeOutlier([...SITE_LITERALS, '10.0.24.0/24'])).toBeNull();
});

it('reports an outlier that is listed twice', () => {
  const literals = [...SITE_LITERALS, '172.16.0.0/24', '172.16.0.0/24'];
  expect(describeOutlier(literals)?.[0]).toBe('172.16.0.0/24');
});

it('reports a connected route together with its local host route', () => {
  const literals = [...SITE_LITERALS, '10.9.0.0/30', '10.9.0.2/32'];
  expect(describeOutlier(literals)).toEqual(['10.9.0.0/30', '10.0.16.0/23', 11]);
});

it('reports none when fewer than two prefixes would remain', () => {
  expect(describeOutlier(['10.0.0.0/24', '192.168.0.0/24'])).toBeNull();
});

it.each(FAMILIES)('finds the largest widening that removing any $name prefix shows', family => {
  // A host route is removed together with the prefix that holds it, so lists with one are left out.
  const listArbitrary = createPrefixListArbitrary(family).filter(prefixes =>
    prefixes.every(prefix => prefix.length < family.bitCount)
  );
  fc.assert(
    fc.property(listArbitrary, prefixes => {
      const summary = summarizePrefixes(family, prefixes);
      const bitCounts = prefixes
        .map(candidate => prefixes.filter(prefix => !isSamePrefix(prefix, candidate)))
        .filter(remaining => remaining.length >= 2)
        .map(remaining => summarizePrefixes(family, remaining).supernet.length)
        .map(length => length - summary.supernet.length)
        .filter(bitCount => bitCount >= 4);
      expect(findOutlier(summary, prefixes)?.widenedBitCount ?? 0).toBe(Math.max(0, ...bitCounts));
    })
  );
});
