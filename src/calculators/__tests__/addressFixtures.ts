import fc from 'fast-check';

import type { Address, AddressFamily } from '../address/addressFamily';
import { ipv4 } from '../address/ipv4';
import { ipv6 } from '../address/ipv6';
import { formatPrefix, parsePrefixLiteral, type Prefix } from '../address/prefix';
import type { ParseResult } from '../parseResult';

export const FAMILIES: AddressFamily[] = [ipv4, ipv6];

export function getValue<Value>(result: ParseResult<Value>): Value {
  if (!result.isValid) {
    throw new Error(`result must be valid, received "${result.message}"`);
  }
  return result.value;
}

export function getFamily(literals: readonly string[]): AddressFamily {
  return literals[0]?.includes(':') ? ipv6 : ipv4;
}

export function parsePrefixes(literals: readonly string[]): Prefix[] {
  return literals.map(literal => parsePrefixLiteral(getFamily(literals), literal));
}

export function formatPrefixes(family: AddressFamily, prefixes: readonly Prefix[]): string[] {
  return prefixes.map(prefix => formatPrefix(family, prefix));
}

export function convertToAddress(family: AddressFamily, value: bigint): Address {
  return family.name === 'IPv4' ? Number(value) : value;
}

/** The addresses `start..end - 1`. Tests compute on intervals to stay independent of the app. */
export interface Interval {
  start: bigint;
  end: bigint;
}

export function getInterval(family: AddressFamily, { network, length }: Prefix): Interval {
  const start = BigInt(network);
  return { start, end: start + (1n << BigInt(family.bitCount - length)) };
}

export function containsInterval(outer: Interval, inner: Interval): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** Returns the union of `prefixes` as sorted intervals that neither overlap nor touch. */
export function computeUnion(family: AddressFamily, prefixes: readonly Prefix[]): Interval[] {
  const intervals = prefixes
    .map(prefix => getInterval(family, prefix))
    .sort((left, right) => Number(left.start - right.start));
  const union: Interval[] = [];
  for (const interval of intervals) {
    const previous = union.at(-1);
    if (!previous || interval.start > previous.end) {
      union.push(interval);
    } else if (interval.end > previous.end) {
      previous.end = interval.end;
    }
  }
  return union;
}

export function sumSizes(intervals: readonly Interval[]): bigint {
  return intervals.reduce((sum, { start, end }) => sum + end - start, 0n);
}

export function createAddressArbitrary(family: AddressFamily): fc.Arbitrary<bigint> {
  return fc.bigInt(0n, (1n << BigInt(family.bitCount)) - 1n);
}

/** Half of the groups are zero, so that runs of zero groups and ties between them are common. */
export const sparseIpv6Arbitrary = fc
  .array(fc.oneof(fc.constant(0), fc.nat(0xffff)), { minLength: 8, maxLength: 8 })
  .map(groups => groups.reduce((address, group) => (address << 16n) | BigInt(group), 0n));

/** Prefixes at most `depth` bits inside one random block. A small depth makes them nest and touch. */
export function createClusterArbitrary(family: AddressFamily, depth: number, maxCount: number) {
  const { bitCount } = family;
  const offsetArbitrary = fc.record({
    index: fc.bigInt(0n, (1n << BigInt(depth)) - 1n),
    shortenedBitCount: fc.oneof(fc.nat(1), fc.nat(2), fc.nat(depth)),
  });
  return fc
    .tuple(
      createAddressArbitrary(family),
      fc.nat(bitCount - depth),
      fc.array(offsetArbitrary, { minLength: 2, maxLength: maxCount, size: 'max' })
    )
    .map(([base, hostBitCount, offsets]): Prefix[] =>
      offsets.map(({ index, shortenedBitCount }) => {
        const shift = BigInt(hostBitCount + shortenedBitCount);
        const network = ((base ^ (index << BigInt(hostBitCount))) >> shift) << shift;
        return { network: convertToAddress(family, network), length: bitCount - Number(shift) };
      })
    );
}

/** Clustered lists and lists that are scattered over the whole address space. */
export function createPrefixListArbitrary(family: AddressFamily): fc.Arbitrary<Prefix[]> {
  return fc.oneof(
    createClusterArbitrary(family, 6, 24),
    createClusterArbitrary(family, family.bitCount, 12)
  );
}
