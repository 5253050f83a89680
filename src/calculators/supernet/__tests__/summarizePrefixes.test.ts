import fc from 'fast-check';

import {
  computeUnion,
  containsInterval,
  createPrefixListArbitrary,
  FAMILIES,
  formatPrefixes,
  getFamily,
  getInterval,
  parsePrefixes,
  sumSizes,
} from '../../__tests__/addressFixtures';
import { formatPrefix } from '../../address/prefix';
import { summarizePrefixes } from '../summarizePrefixes';
import SUPERNET_CASES from './supernetCases.json';

it.each(SUPERNET_CASES)('summarizes the case "$name"', testCase => {
  const family = getFamily(testCase.prefixes);
  const summary = summarizePrefixes(family, parsePrefixes(testCase.prefixes));
  expect(formatPrefix(family, summary.supernet)).toBe(testCase.supernet);
  expect(String(summary.excessAddressCount)).toBe(testCase.excessAddressCount);
  expect(formatPrefixes(family, summary.excessPrefixes)).toEqual(testCase.excessPrefixes);
  expect(formatPrefixes(family, summary.exactPrefixes)).toEqual(testCase.exactPrefixes);
});

describe.each(FAMILIES)('$name', family => {
  const listArbitrary = createPrefixListArbitrary(family);

  it('returns a supernet that covers every input, while neither of its halves does', () => {
    fc.assert(
      fc.property(listArbitrary, prefixes => {
        const { start, end } = getInterval(family, summarizePrefixes(family, prefixes).supernet);
        const midpoint = (start + end) / 2n;
        const coversInputs = (lower: bigint, upper: bigint) =>
          prefixes.every(prefix =>
            containsInterval({ start: lower, end: upper }, getInterval(family, prefix))
          );
        expect(start % (end - start)).toBe(0n);
        expect(coversInputs(start, end)).toBe(true);
        if (midpoint > start) {
          expect(coversInputs(start, midpoint) || coversInputs(midpoint, end)).toBe(false);
        }
      })
    );
  });

  it('tiles the supernet exactly with the inputs and the excess', () => {
    fc.assert(
      fc.property(listArbitrary, prefixes => {
        const summary = summarizePrefixes(family, prefixes);
        const supernet = getInterval(family, summary.supernet);
        const listedSize = sumSizes(computeUnion(family, prefixes));
        const excessSize = sumSizes(summary.excessPrefixes.map(gap => getInterval(family, gap)));
        expect(computeUnion(family, [...prefixes, ...summary.excessPrefixes])).toEqual([supernet]);
        expect(listedSize + excessSize).toBe(sumSizes([supernet]));
        expect(BigInt(summary.listedAddressCount)).toBe(listedSize);
        expect(BigInt(summary.excessAddressCount)).toBe(excessSize);
      })
    );
  });

  it('gives the same summary for any input order', () => {
    const permutationArbitrary = listArbitrary.chain(prefixes =>
      fc.tuple(fc.constant(prefixes), fc.shuffledSubarray(prefixes, { minLength: prefixes.length }))
    );
    fc.assert(
      fc.property(permutationArbitrary, ([prefixes, shuffled]) => {
        expect(summarizePrefixes(family, shuffled)).toEqual(summarizePrefixes(family, prefixes));
      })
    );
  });
});
