import type { Address, AddressFamily } from '../address/addressFamily';
import { findCoveringPrefix, getLastAddress, type Prefix } from '../address/prefix';
import {
  aggregateExactly,
  countAddresses,
  removeNestedPrefixes,
  subtractPrefixes,
} from '../address/prefixSet';

export const MIN_PREFIX_COUNT = 2;
export const MAX_PREFIX_COUNT = 256;

export interface SupernetSummary<A extends Address = Address> {
  family: AddressFamily<A>;
  supernet: Prefix<A>;
  lowestAddress: A;
  highestAddress: A;
  /** The input without duplicates and nested prefixes, in address order. */
  disjointPrefixes: Prefix<A>[];
  exactPrefixes: Prefix<A>[];
  excessPrefixes: Prefix<A>[];
  listedAddressCount: A;
  excessAddressCount: A;
}

/** Returns the lowest and highest address of `disjointPrefixes`, which are in address order. */
function getAddressBounds<A extends Address>(
  family: AddressFamily<A>,
  disjointPrefixes: readonly Prefix<A>[]
) {
  const first = disjointPrefixes[0];
  const last = disjointPrefixes[disjointPrefixes.length - 1];
  if (!first || !last) {
    throw new RangeError('disjointPrefixes must hold at least 1 prefix, received 0');
  }
  return { lowestAddress: first.network, highestAddress: getLastAddress(family, last) };
}

/** Returns the smallest prefix that covers `disjointPrefixes`, which are in address order. */
export function findSupernet<A extends Address>(
  family: AddressFamily<A>,
  disjointPrefixes: readonly Prefix<A>[]
): Prefix<A> {
  const { lowestAddress, highestAddress } = getAddressBounds(family, disjointPrefixes);
  return findCoveringPrefix(family, lowestAddress, highestAddress);
}

export function summarizePrefixes<A extends Address>(
  family: AddressFamily<A>,
  prefixes: readonly Prefix<A>[]
): SupernetSummary<A> {
  const disjointPrefixes = removeNestedPrefixes(family, prefixes);
  const exactPrefixes = aggregateExactly(family, disjointPrefixes);
  const supernet = findSupernet(family, exactPrefixes);
  const listedAddressCount = countAddresses(family, exactPrefixes);
  return {
    family,
    supernet,
    ...getAddressBounds(family, exactPrefixes),
    disjointPrefixes,
    exactPrefixes,
    excessPrefixes: subtractPrefixes(family, supernet, exactPrefixes),
    listedAddressCount,
    excessAddressCount: family.subtract(family.getBlockSize(supernet.length), listedAddressCount),
  };
}
