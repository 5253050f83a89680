import type { Address, AddressFamily } from '../address/addressFamily';
import { isSamePrefix, type Prefix } from '../address/prefix';
import { removeNestedPrefixes } from '../address/prefixSet';
import { findSupernet, MIN_PREFIX_COUNT, type SupernetSummary } from './summarizePrefixes';

const MIN_WIDENED_BIT_COUNT = 4;

export interface Outlier<A extends Address = Address> {
  prefix: Prefix<A>;
  remainingSupernet: Prefix<A>;
  widenedBitCount: number;
}

function measureWidening<A extends Address>(
  family: AddressFamily<A>,
  supernet: Prefix<A>,
  prefixes: readonly Prefix<A>[],
  candidate: Prefix<A>
): Outlier<A> | null {
  const remainingPrefixes = prefixes.filter(prefix => !isSamePrefix(prefix, candidate));
  if (remainingPrefixes.length < MIN_PREFIX_COUNT) {
    return null;
  }
  const remainingSupernet = findSupernet(family, removeNestedPrefixes(family, remainingPrefixes));
  const widenedBitCount = remainingSupernet.length - supernet.length;
  return { prefix: candidate, remainingSupernet, widenedBitCount };
}

/** Returns the prefix that alone widens the supernet by 4 bits or more, if there is one. */
export function findOutlier<A extends Address>(
  { family, supernet, disjointPrefixes }: SupernetSummary<A>,
  prefixes: readonly Prefix<A>[]
): Outlier<A> | null {
  let outlier: Outlier<A> | null = null;
  // Only the prefixes that hold the lowest and the highest address determine the supernet.
  for (const candidate of [
    ...disjointPrefixes.slice(0, 1),
    ...disjointPrefixes.slice(1).slice(-1),
  ]) {
    const widening = measureWidening(family, supernet, prefixes, candidate);
    const threshold: number = outlier ? outlier.widenedBitCount + 1 : MIN_WIDENED_BIT_COUNT;
    if (widening && widening.widenedBitCount >= threshold) {
      outlier = widening;
    }
  }
  return outlier;
}
