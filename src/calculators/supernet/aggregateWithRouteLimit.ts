import type { Address, AddressFamily } from '../address/addressFamily';
import { findCoveringPrefix, type Prefix } from '../address/prefix';
import { aggregateExactly } from '../address/prefixSet';

export interface SummaryRoute<A extends Address = Address> {
  prefix: Prefix<A>;
  excessAddressCount: A;
}

/** A node of the path-compressed prefix trie. Index `i` of each array is for `i + 1` routes. */
interface TrieNode<A extends Address> {
  prefix: Prefix<A>;
  listedAddressCount: A;
  halves: { lower: TrieNode<A>; upper: TrieNode<A> } | null;
  /** The least excess of a cover of the node's leaves. */
  excessCounts: A[];
  /** How many routes of that cover lie in the lower half. */
  lowerRouteCounts: number[];
}

/** Returns the parent of two nodes, with the best division of each route count between them. */
function joinNodes<A extends Address>(
  family: AddressFamily<A>,
  lower: TrieNode<A>,
  upper: TrieNode<A>,
  routeLimit: number
): TrieNode<A> {
  const { add } = family;
  const prefix = findCoveringPrefix(family, lower.prefix.network, upper.prefix.network);
  const listedAddressCount = add(lower.listedAddressCount, upper.listedAddressCount);
  const excessCounts = [family.subtract(family.getBlockSize(prefix.length), listedAddressCount)];
  const lowerRouteCounts = [0];
  const lowerExcessCounts = lower.excessCounts;
  const upperExcessCounts = upper.excessCounts;

  const maxRouteCount = Math.min(routeLimit, lowerExcessCounts.length + upperExcessCounts.length);
  for (let routeCount = 2; routeCount <= maxRouteCount; routeCount++) {
    let lowerIndex = Math.max(0, routeCount - 1 - upperExcessCounts.length);
    let upperIndex = routeCount - 2 - lowerIndex;
    const endIndex = Math.min(lowerExcessCounts.length, routeCount - 1);
    let leastExcess = family.getBlockSize(0);
    let bestLowerIndex = lowerIndex;
    for (; lowerIndex < endIndex; lowerIndex++, upperIndex--) {
      const excess = add(lowerExcessCounts[lowerIndex]!, upperExcessCounts[upperIndex]!);
      if (excess < leastExcess) {
        leastExcess = excess;
        bestLowerIndex = lowerIndex;
      }
    }
    excessCounts.push(leastExcess);
    lowerRouteCounts.push(bestLowerIndex + 1);
  }
  return { prefix, listedAddressCount, halves: { lower, upper }, excessCounts, lowerRouteCounts };
}

/** Builds the trie of `leaves`, which are disjoint and in address order. */
function buildTrie<A extends Address>(
  family: AddressFamily<A>,
  leaves: readonly Prefix<A>[],
  routeLimit: number
): TrieNode<A> {
  const first = leaves[0];
  const last = leaves[leaves.length - 1];
  if (!first || !last) {
    throw new RangeError('leaves must hold at least 1 prefix, received 0');
  }
  if (first === last) {
    return {
      prefix: first,
      listedAddressCount: family.getBlockSize(first.length),
      halves: null,
      excessCounts: [family.zero],
      lowerRouteCounts: [0],
    };
  }
  const halfLength = family.countCommonBits(first.network, last.network) + 1;
  const midpoint = family.clearHostBits(last.network, halfLength);
  const upperIndex = leaves.findIndex(leaf => leaf.network >= midpoint);
  const lower = buildTrie(family, leaves.slice(0, upperIndex), routeLimit);
  const upper = buildTrie(family, leaves.slice(upperIndex), routeLimit);
  return joinNodes(family, lower, upper, routeLimit);
}

function collectRoutes<A extends Address>(
  { prefix, halves, excessCounts, lowerRouteCounts }: TrieNode<A>,
  routeCount: number
): SummaryRoute<A>[] {
  if (routeCount === 1 || !halves) {
    return [{ prefix, excessAddressCount: excessCounts[0]! }];
  }
  const lowerRouteCount = lowerRouteCounts[routeCount - 1]!;
  return collectRoutes(halves.lower, lowerRouteCount).concat(
    collectRoutes(halves.upper, routeCount - lowerRouteCount)
  );
}

/**
 * Covers `prefixes` with at most `routeLimit` routes and the least excess; a tie takes the fewest
 * routes. A trie node is covered either by its own prefix or by routes divided between its
 * halves, so a dynamic program over the trie is optimal and takes O(n × routeLimit) steps.
 */
export function aggregateWithRouteLimit<A extends Address>(
  family: AddressFamily<A>,
  prefixes: readonly Prefix<A>[],
  routeLimit: number
): SummaryRoute<A>[] {
  if (!Number.isInteger(routeLimit) || routeLimit < 1) {
    throw new RangeError(`routeLimit must be an integer of at least 1, received ${routeLimit}`);
  }
  const exactPrefixes = aggregateExactly(family, prefixes);
  if (exactPrefixes.length <= routeLimit) {
    return exactPrefixes.map(prefix => ({ prefix, excessAddressCount: family.zero }));
  }
  const root = buildTrie(family, exactPrefixes, routeLimit);
  // Excess never rises with the route count, so the last count is the least.
  const leastExcess = root.excessCounts[root.excessCounts.length - 1]!;
  return collectRoutes(root, root.excessCounts.indexOf(leastExcess) + 1);
}
