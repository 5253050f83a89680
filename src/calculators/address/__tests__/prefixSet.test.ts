import fc from 'fast-check';

import {
  computeUnion,
  convertToAddress,
  createAddressArbitrary,
  createPrefixListArbitrary,
  FAMILIES,
  formatPrefixes,
  getInterval,
  getValue,
  sumSizes,
} from '../../__tests__/addressFixtures';
import type { AddressFamily } from '../addressFamily';
import { ipv4, parseIpv4 } from '../ipv4';
import type { Prefix } from '../prefix';
import { aggregateExactly, convertRangeToPrefixes, subtractPrefixes } from '../prefixSet';

/** A sorted tiling has the fewest prefixes when each is aligned and no two are siblings. */
function expectMinimalTiling(family: AddressFamily, prefixes: readonly Prefix[]) {
  const intervals = prefixes.map(prefix => getInterval(family, prefix));
  expect(sumSizes(intervals)).toBe(sumSizes(computeUnion(family, prefixes)));
  const faultyIntervals = intervals.filter(({ start, end }, index) => {
    const size = end - start;
    const next = intervals[index + 1];
    const hasSibling = start % (2n * size) === 0n && next?.start === end && next.end === end + size;
    return start % size !== 0n || hasSibling;
  });
  expect(faultyIntervals).toEqual([]);
}

it.each([
  ['10.0.0.1', '10.0.0.6', ['10.0.0.1/32', '10.0.0.2/31', '10.0.0.4/31', '10.0.0.6/32']],
  ['0.0.0.0', '255.255.255.255', ['0.0.0.0/0']],
  ['128.0.0.0', '255.255.255.255', ['128.0.0.0/1']],
  ['255.255.255.255', '255.255.255.255', ['255.255.255.255/32']],
])('converts the range %s to %s into %j', (firstText, lastText, expected) => {
  const first = getValue(parseIpv4(firstText));
  const last = getValue(parseIpv4(lastText));
  expect(formatPrefixes(ipv4, convertRangeToPrefixes(ipv4, first, last))).toEqual(expected);
});

describe.each(FAMILIES)('$name', family => {
  const addressArbitrary = createAddressArbitrary(family);

  it('tiles a range exactly with the fewest prefixes', () => {
    fc.assert(
      fc.property(addressArbitrary, addressArbitrary, (left, right) => {
        const [first, last] = left < right ? [left, right] : [right, left];
        const prefixes = convertRangeToPrefixes(
          family,
          convertToAddress(family, first),
          convertToAddress(family, last)
        );
        expect(computeUnion(family, prefixes)).toEqual([{ start: first, end: last + 1n }]);
        expectMinimalTiling(family, prefixes);
      })
    );
  });

  it('aggregates to the same addresses with the fewest prefixes', () => {
    fc.assert(
      fc.property(createPrefixListArbitrary(family), prefixes => {
        const exactPrefixes = aggregateExactly(family, prefixes);
        expect(computeUnion(family, exactPrefixes)).toEqual(computeUnion(family, prefixes));
        expectMinimalTiling(family, exactPrefixes);
      })
    );
  });

  it('subtracts into the fewest prefixes', () => {
    const parent = { network: family.zero, length: 0 };
    fc.assert(
      fc.property(createPrefixListArbitrary(family), prefixes => {
        const children = aggregateExactly(family, prefixes);
        expectMinimalTiling(family, subtractPrefixes(family, parent, children));
      })
    );
  });
});
