import type { Address, AddressFamily } from './addressFamily';
import { comparePrefixes, getEndAddress, type Prefix } from './prefix';

/** Returns the fewest prefixes that tile `firstAddress..lastAddress`, in address order. */
export function convertRangeToPrefixes<A extends Address>(
  family: AddressFamily<A>,
  firstAddress: A,
  lastAddress: A
): Prefix<A>[] {
  const endAddress = family.add(lastAddress, family.getBlockSize(family.bitCount));
  const prefixes: Prefix<A>[] = [];
  let network = firstAddress;
  let length = family.countCommonBits(firstAddress, lastAddress);
  // Blocks grow and then shrink along a range, so each length is searched from the previous one.
  const isBlockInRange = (blockLength: number) =>
    family.clearHostBits(network, blockLength) === network &&
    family.add(network, family.getBlockSize(blockLength)) <= endAddress;

  while (network < endAddress) {
    while (length > 0 && isBlockInRange(length - 1)) {
      length--;
    }
    while (!isBlockInRange(length)) {
      length++;
    }
    prefixes.push({ network, length });
    network = family.add(network, family.getBlockSize(length));
  }
  return prefixes;
}

/** Returns `prefixes` in address order, without duplicates and nested prefixes. */
export function removeNestedPrefixes<A extends Address>(
  family: AddressFamily<A>,
  prefixes: readonly Prefix<A>[]
): Prefix<A>[] {
  const disjointPrefixes: Prefix<A>[] = [];
  let endAddress = family.zero;
  for (const prefix of [...prefixes].sort(comparePrefixes)) {
    if (prefix.network >= endAddress) {
      disjointPrefixes.push(prefix);
      endAddress = getEndAddress(family, prefix);
    }
  }
  return disjointPrefixes;
}

/** Returns the fewest prefixes that hold exactly the addresses of `prefixes`, in address order. */
export function aggregateExactly<A extends Address>(
  family: AddressFamily<A>,
  prefixes: readonly Prefix<A>[]
): Prefix<A>[] {
  const stack: Prefix<A>[] = [];
  for (let prefix of removeNestedPrefixes(family, prefixes)) {
    let previous = stack[stack.length - 1];
    while (
      previous?.length === prefix.length &&
      family.countCommonBits(previous.network, prefix.network) === prefix.length - 1
    ) {
      prefix = { network: previous.network, length: prefix.length - 1 };
      stack.pop();
      previous = stack[stack.length - 1];
    }
    stack.push(prefix);
  }
  return stack;
}

/**
 * Returns the fewest prefixes that tile what `children` leave of `parent`.
 * `children` must be disjoint, inside `parent` and in address order.
 */
export function subtractPrefixes<A extends Address>(
  family: AddressFamily<A>,
  parent: Prefix<A>,
  children: readonly Prefix<A>[]
): Prefix<A>[] {
  const remainingPrefixes: Prefix<A>[] = [];
  let childIndex = 0;
  // Halves each block, in address order, until it is a child or holds no child.
  const visitBlock = (network: A, endAddress: A, length: number) => {
    const child = children[childIndex];
    if (!child || child.network >= endAddress) {
      remainingPrefixes.push({ network, length });
    } else if (child.length === length) {
      childIndex++;
    } else {
      const midpoint = family.add(network, family.getBlockSize(length + 1));
      visitBlock(network, midpoint, length + 1);
      visitBlock(midpoint, endAddress, length + 1);
    }
  };
  visitBlock(parent.network, getEndAddress(family, parent), parent.length);
  return remainingPrefixes;
}

/** Sums the sizes of `disjointPrefixes`. */
export function countAddresses<A extends Address>(
  family: AddressFamily<A>,
  disjointPrefixes: readonly Prefix<A>[]
): A {
  return disjointPrefixes.reduce(
    (count, prefix) => family.add(count, family.getBlockSize(prefix.length)),
    family.zero
  );
}
