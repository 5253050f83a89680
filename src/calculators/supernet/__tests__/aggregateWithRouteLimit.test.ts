import fc from 'fast-check';

import {
  computeUnion,
  containsInterval,
  createClusterArbitrary,
  createPrefixListArbitrary,
  FAMILIES,
  formatPrefixes,
  getFamily,
  getInterval,
  type Interval,
  parsePrefixes,
  sumSizes,
} from '../../__tests__/addressFixtures';
import type { AddressFamily } from '../../address/addressFamily';
import { ipv4 } from '../../address/ipv4';
import type { Prefix } from '../../address/prefix';
import { aggregateWithRouteLimit, type SummaryRoute } from '../aggregateWithRouteLimit';
import SUPERNET_CASES from './supernetCases.json';

function sumExcess(routes: readonly SummaryRoute[]): bigint {
  return routes.reduce((sum, route) => sum + BigInt(route.excessAddressCount), 0n);
}

function listPartitions<Item>([first, ...rest]: readonly Item[]): Item[][][] {
  if (first === undefined) {
    return [[]];
  }
  return listPartitions(rest).flatMap(groups => [
    [[first], ...groups],
    ...groups.map(target => groups.map(group => (group === target ? [first, ...group] : group))),
  ]);
}

function getCoveringSize(intervals: readonly Interval[]): bigint {
  const anchor = intervals[0]?.start ?? 0n;
  for (let size = 1n; ; size *= 2n) {
    const start = anchor - (anchor % size);
    if (intervals.every(interval => containsInterval({ start, end: start + size }, interval))) {
      return size;
    }
  }
}

/** Tries every division of `prefixes` into groups, with one covering route for each group. */
function solveByBruteForce(family: AddressFamily, prefixes: Prefix[], routeLimit: number) {
  const listedSize = sumSizes(computeUnion(family, prefixes));
  return listPartitions(prefixes.map(prefix => getInterval(family, prefix)))
    .filter(groups => groups.length <= routeLimit)
    .map(groups => ({
      excess: groups.reduce((sum, group) => sum + getCoveringSize(group), -listedSize),
      routeCount: groups.length,
    }))
    .sort((left, right) => Number(left.excess - right.excess) || left.routeCount - right.routeCount)
    .at(0);
}

describe.each(SUPERNET_CASES)('case "$name"', testCase => {
  const family = getFamily(testCase.prefixes);
  const prefixes = parsePrefixes(testCase.prefixes);

  it('has the least excess at each route limit', () => {
    const excessCounts = testCase.excessByRouteLimit.map((_, index) =>
      String(sumExcess(aggregateWithRouteLimit(family, prefixes, index + 1)))
    );
    expect(excessCounts).toEqual(testCase.excessByRouteLimit);
  });

  it('equals the exact aggregation when the limit is not reached', () => {
    const routes = aggregateWithRouteLimit(family, prefixes, 256).map(route => route.prefix);
    expect(formatPrefixes(family, routes)).toEqual(testCase.exactPrefixes);
  });
});

it('returns one route when a second route would not reduce the excess', () => {
  const prefixes = parsePrefixes(['10.0.0.0/24', '10.0.3.0/24', '10.0.4.0/24', '10.0.7.0/24']);
  const routes = aggregateWithRouteLimit(ipv4, prefixes, 2).map(route => route.prefix);
  expect(formatPrefixes(ipv4, routes)).toEqual(['10.0.0.0/21']);
});

it.each([0, 1.5, NaN])('throws for the route limit %d', routeLimit => {
  const prefixes = parsePrefixes(['10.0.0.0/24']);
  expect(() => aggregateWithRouteLimit(ipv4, prefixes, routeLimit)).toThrow(RangeError);
});

describe.each(FAMILIES)('$name', family => {
  const limitArbitrary = fc.integer({ min: 1, max: 5 });

  it('equals brute force, with the fewest routes on a tie', () => {
    fc.assert(
      fc.property(createClusterArbitrary(family, 5, 6), limitArbitrary, (prefixes, routeLimit) => {
        const routes = aggregateWithRouteLimit(family, prefixes, routeLimit);
        expect({ excess: sumExcess(routes), routeCount: routes.length }).toEqual(
          solveByBruteForce(family, prefixes, routeLimit)
        );
      }),
      { numRuns: 500 }
    );
  });

  it('covers every input with routes whose sizes add up to the inputs plus the excess', () => {
    fc.assert(
      fc.property(createPrefixListArbitrary(family), limitArbitrary, (prefixes, routeLimit) => {
        const routes = aggregateWithRouteLimit(family, prefixes, routeLimit);
        const routePrefixes = routes.map(route => route.prefix);
        expect(computeUnion(family, [...routePrefixes, ...prefixes])).toEqual(
          computeUnion(family, routePrefixes)
        );
        expect(sumSizes(routePrefixes.map(prefix => getInterval(family, prefix)))).toBe(
          sumSizes(computeUnion(family, prefixes)) + sumExcess(routes)
        );
      })
    );
  });

  it('gives the same routes when the input order is reversed', () => {
    fc.assert(
      fc.property(createPrefixListArbitrary(family), limitArbitrary, (prefixes, routeLimit) => {
        expect(aggregateWithRouteLimit(family, [...prefixes].reverse(), routeLimit)).toEqual(
          aggregateWithRouteLimit(family, prefixes, routeLimit)
        );
      })
    );
  });
});
