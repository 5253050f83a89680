import type { Address, AddressFamily } from '../address/addressFamily';
import { getEndAddress, type Prefix } from '../address/prefix';
import { aggregateExactly, countAddresses } from '../address/prefixSet';
import { findSupernet } from './summarizePrefixes';

export interface SummaryRoute<A extends Address = Address> {
  prefix: Prefix<A>;
  excessAddressCount: A;
}

/** The least excess for one route count, and how many of those routes the lower half takes. */
interface Solution<A extends Address> {
  excessAddressCount: A;
  lowerRouteCount: number;
}

/** A node of the path-compressed prefix trie. */
interface TrieNode<A extends Address> {
  prefix: Prefix<A>;
  halves: [lower: TrieNode<A>, upper: TrieNode<A>] | null;
  /** `solutions[i]` covers the node's leaves with exactly `i + 1` routes. */
  solutions: Solution<A>[];
}

/** Extends `solutions` with the best division of each route count between the two halves. */
function addSplitSolutions<A extends Address>(
  family: AddressFamily<A>,
  solutions: Solution<A>[],
  [lower, upper]: [TrieNode<A>, TrieNode<A>],
  routeLimit: number
) {
  let lowerRouteCount = 0;
  for (const lowerSolution of lower.solutions) {
    lowerRouteCount++;
    let solutionIndex = lowerRouteCount;
    for (const upperSolution of upper.solutions) {
      if (solutionIndex >= routeLimit) {
        break;
      }
      const excess = family.add(lowerSolution.excessAddressCount, upperSolution.excessAddressCount);
      const bestSolution = solutions[solutionIndex];
      if (!bestSolution || excess < bestSolution.excessAddressCount) {
        solutions[solutionIndex] = { excessAddressCount: excess, lowerRouteCount };
      }
      solutionIndex++;
    }
  }
}

function solveNode<A extends Address>(
  family: AddressFamily<A>,
  leaves: readonly Prefix<A>[],
  routeLimit: number
): TrieNode<A> {
  const prefix = findSupernet(family, leaves);
  const excessAddressCount = family.subtract(
    family.getBlockSize(prefix.length),
    countAddresses(family, leaves)
  );
  const solutions = [{ excessAddressCount, lowerRouteCount: 0 }];
  if (leaves.length === 1) {
    return { prefix, halves: null, solutions };
  }
  const midpoint = getEndAddress(family, { network: prefix.network, length: prefix.length + 1 });
  const upperIndex = leaves.findIndex(leaf => leaf.network >= midpoint);
  const halves: TrieNode<A>['halves'] = [
    solveNode(family, leaves.slice(0, upperIndex), routeLimit),
    solveNode(family, leaves.slice(upperIndex), routeLimit),
  ];
  addSplitSolutions(family, solutions, halves, routeLimit);
  return { prefix, halves, solutions };
}

function collectRoutes<A extends Address>(
  node: TrieNode<A>,
  routeCount: number
): SummaryRoute<A>[] {
  const solution = node.solutions[routeCount - 1];
  if (!solution) {
    throw new RangeError(
      `routeCount must be in 1..${node.solutions.length}, received ${routeCount}`
    );
  }
  if (routeCount === 1 || !node.halves) {
    return [{ prefix: node.prefix, excessAddressCount: solution.excessAddressCount }];
  }
  const [lower, upper] = node.halves;
  return collectRoutes(lower, solution.lowerRouteCount).concat(
    collectRoutes(upper, routeCount - solution.lowerRouteCount)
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
  const root = solveNode(family, aggregateExactly(family, prefixes), routeLimit);
  // Excess never rises with the route count, so the last solution has the least.
  const leastExcess = root.solutions[root.solutions.length - 1]?.excessAddressCount;
  const bestIndex = root.solutions.findIndex(
    solution => solution.excessAddressCount === leastExcess
  );
  return collectRoutes(root, bestIndex + 1);
}
