import fc from 'fast-check';

import {
  computeUnion,
  formatPrefixes,
  getInterval,
  sumSizes,
} from '../../__tests__/addressFixtures';
import { ipv4 } from '../../address/ipv4';
import { createPrefix, parsePrefixLiteral, type Prefix } from '../../address/prefix';
import { planVlsm, type VlsmPlan } from '../planVlsm';

function planHostCounts(parent: string | Prefix<number>, hostCounts: number[]): VlsmPlan {
  return planVlsm(
    typeof parent === 'string' ? parsePrefixLiteral(ipv4, parent) : parent,
    hostCounts.map((hostCount, id) => ({ id, name: `Row ${id}`, hostCount }))
  );
}

const getBlocks = (plan: VlsmPlan) => plan.allocations.map(allocation => allocation.prefix);
const formatBlocks = (plan: VlsmPlan) => formatPrefixes(ipv4, getBlocks(plan));

it('packs the largest request first', () => {
  const plan = planHostCounts('10.1.0.0/24', [20, 100, 50]);
  expect(formatBlocks(plan)).toEqual(['10.1.0.0/25', '10.1.0.128/26', '10.1.0.192/27']);
});

it('reports the allocated count and the free blocks', () => {
  const plan = planHostCounts('10.1.0.0/24', [100, 50, 20]);
  expect(plan.allocatedAddressCount).toBe(224);
  expect(formatPrefixes(ipv4, plan.freePrefixes)).toEqual(['10.1.0.224/27']);
});

it.each([
  [1, 30],
  [2, 30],
  [10, 28],
  [14, 28],
  [15, 27],
  [2 ** 31 - 2, 1],
  [2 ** 31, 0],
])('gives %d hosts a /%d', (hostCount, length) => {
  expect(getBlocks(planHostCounts('0.0.0.0/0', [hostCount]))).toEqual([{ network: 0, length }]);
});

it('keeps the input order of equal host counts', () => {
  const { allocations } = planHostCounts('10.0.0.0/24', [10, 50, 10, 10]);
  expect(allocations.map(allocation => allocation.id)).toEqual([1, 0, 2, 3]);
});

it('fills the last block of the address space', () => {
  const plan = planHostCounts('255.255.255.248/29', [2, 2]);
  expect(formatBlocks(plan)).toEqual(['255.255.255.248/30', '255.255.255.252/30']);
});

it('keeps the rows before the first that does not fit, and places none after it', () => {
  const plan = planHostCounts('10.0.0.0/24', [100, 100, 50, 2]);
  expect(formatBlocks(plan)).toEqual(['10.0.0.0/25', '10.0.0.128/25']);
  expect(plan.unplacedRequests.map(request => request.hostCount)).toEqual([50, 2]);
});

it('places nothing when the largest request exceeds the parent', () => {
  expect(planHostCounts('10.0.0.0/24', [2 ** 31, 2]).allocations).toEqual([]);
});

it('names the parent length that holds every request', () => {
  expect(planHostCounts('10.0.0.0/24', [100, 100, 50]).requiredParentLength).toBe(23);
});

it('names no parent length when a /0 is too small', () => {
  expect(planHostCounts('0.0.0.0/0', [2 ** 31, 1]).requiredParentLength).toBeNull();
});

describe('for any parent and host counts', () => {
  const planArbitrary = fc
    .tuple(fc.nat(0xffffffff), fc.nat(32), fc.integer({ min: 1, max: 31 }))
    .chain(([address, length, hostBitCount]) =>
      fc
        .array(fc.integer({ min: 1, max: 2 ** hostBitCount }), { maxLength: 64, size: 'max' })
        .map(hostCounts => planHostCounts(createPrefix(ipv4, address, length), hostCounts))
    );

  it('aligns each block to its size', () => {
    fc.assert(
      fc.property(planArbitrary, plan =>
        getBlocks(plan).every(({ network, length }) => network % 2 ** (32 - length) === 0)
      )
    );
  });

  it('gives each request the smallest block that holds its hosts', () => {
    fc.assert(
      fc.property(planArbitrary, plan =>
        plan.allocations.every(({ hostCount, prefix }) => {
          const size = 2 ** (32 - prefix.length);
          return size >= hostCount + 2 && size / 2 < hostCount + 2;
        })
      )
    );
  });

  it('tiles the parent with disjoint blocks and free prefixes', () => {
    fc.assert(
      fc.property(planArbitrary, plan => {
        const prefixes = [...getBlocks(plan), ...plan.freePrefixes];
        const parent = getInterval(ipv4, plan.parent);
        expect(computeUnion(ipv4, prefixes)).toEqual([parent]);
        expect(sumSizes(prefixes.map(prefix => getInterval(ipv4, prefix)))).toBe(
          sumSizes([parent])
        );
      })
    );
  });

  it('places every request exactly when the parent has the required length', () => {
    fc.assert(
      fc.property(planArbitrary, ({ parent, requiredParentLength, unplacedRequests }) => {
        expect(unplacedRequests.length === 0).toBe(parent.length <= (requiredParentLength ?? -1));
      })
    );
  });
});
