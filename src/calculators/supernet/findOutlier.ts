import type { Address } from '../address/addressFamily';
import { containsAddress, getEndAddress, isSamePrefix, type Prefix } from '../address/prefix';
import { removeNestedPrefixes } from '../address/prefixSet';
import { findSupernet, MIN_PREFIX_COUNT, type SupernetSummary } from './summarizePrefixes';

const MIN_WIDENED_BIT_COUNT = 4;

export interface Outlier<A extends Address = Address> {
  prefix: Prefix<A>;
  /** `prefix` and its host routes, such as the local /32 that IOS lists with a connected route. */
  removedPrefixes: Prefix<A>[];
  remainingSupernet: Prefix<A>;
  widenedBitCount: number;
}

/** Only a prefix that is alone in its half of the supernet, or equals it, can widen it. */
function findCandidates<A extends Address>(summary: SupernetSummary<A>): Prefix<A>[] {
  const { family, supernet, disjointPrefixes } = summary;
  if (disjointPrefixes.length === 1) {
    return disjointPrefixes;
  }
  const midpoint = getEndAddress(family, { ...supernet, length: supernet.length + 1 });
  const upperIndex = disjointPrefixes.findIndex(prefix => prefix.network >= midpoint);
  const halves = [disjointPrefixes.slice(0, upperIndex), disjointPrefixes.slice(upperIndex)];
  return halves.filter(half => half.length === 1).flat();
}

function measureWidening<A extends Address>(
  { family, supernet }: SupernetSummary<A>,
  prefixes: readonly Prefix<A>[],
  candidate: Prefix<A>
): Outlier<A> | null {
  const isOwnHostRoute = ({ network, length }: Prefix<A>) =>
    length === family.bitCount &&
    !isSamePrefix(candidate, supernet) &&
    containsAddress(family, candidate, network);
  const isRemoved = (prefix: Prefix<A>) =>
    isSamePrefix(prefix, candidate) || isOwnHostRoute(prefix);
  const remainingPrefixes = prefixes.filter(prefix => !isRemoved(prefix));
  if (remainingPrefixes.length < MIN_PREFIX_COUNT) {
    return null;
  }
  const remainingSupernet = findSupernet(family, removeNestedPrefixes(family, remainingPrefixes));
  const widenedBitCount = remainingSupernet.length - supernet.length;
  return widenedBitCount >= MIN_WIDENED_BIT_COUNT
    ? {
        prefix: candidate,
        removedPrefixes: prefixes.filter(isRemoved),
        remainingSupernet,
        widenedBitCount,
      }
    : null;
}

/** Returns the prefix that alone widens the supernet by 4 bits or more, if there is one. */
export function findOutlier<A extends Address>(
  summary: SupernetSummary<A>,
  prefixes: readonly Prefix<A>[]
): Outlier<A> | null {
  const outliers = findCandidates(summary)
    .flatMap(candidate => measureWidening(summary, prefixes, candidate) ?? [])
    .sort((left, right) => right.widenedBitCount - left.widenedBitCount);
  return outliers[0] ?? null;
}
