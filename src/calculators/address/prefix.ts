import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseResult,
} from '../parseResult';
import type { Address, AddressFamily } from './addressFamily';

/** Invariant: the host bits of `network` are zero. */
export interface Prefix<A extends Address = Address> {
  readonly network: A;
  readonly length: number;
}

export function parsePrefixLength(family: AddressFamily, text: string): ParseResult<number> {
  const length = Number(text);
  if (/^\d{1,3}$/.test(text) && length <= family.bitCount) {
    return createSuccess(length);
  }
  const message = `Prefix length must be 0 to ${family.bitCount}`;
  return text === '' ? createIncompleteFailure(message) : createFailure(message);
}

/** Returns the prefix of `length` bits that contains `address`. */
export function createPrefix<A extends Address>(
  family: AddressFamily<A>,
  address: A,
  length: number
): Prefix<A> {
  return { network: family.clearHostBits(address, length), length };
}

/** Parses a CIDR constant of the program, such as "10.0.0.0/8". */
export function parsePrefixLiteral<A extends Address>(
  family: AddressFamily<A>,
  literal: string
): Prefix<A> {
  const [addressText = '', lengthText] = literal.split('/');
  const address = family.parse(addressText);
  if (!address.isValid) {
    throw new Error(`literal must be an ${family.name} prefix, received "${literal}"`);
  }
  return createPrefix(family, address.value, Number(lengthText));
}

export function formatPrefix<A extends Address>(family: AddressFamily<A>, prefix: Prefix<A>) {
  return `${family.format(prefix.network)}/${prefix.length}`;
}

/** Returns the first address after `prefix`, which is 2^bitCount at the end of the space. */
export function getEndAddress<A extends Address>(family: AddressFamily<A>, prefix: Prefix<A>): A {
  return family.add(prefix.network, family.getBlockSize(prefix.length));
}

export function getLastAddress<A extends Address>(family: AddressFamily<A>, prefix: Prefix<A>): A {
  return family.subtract(getEndAddress(family, prefix), family.getBlockSize(family.bitCount));
}

export function containsAddress<A extends Address>(
  family: AddressFamily<A>,
  prefix: Prefix<A>,
  address: A
): boolean {
  return family.clearHostBits(address, prefix.length) === prefix.network;
}

/** Returns a string that identifies `prefix` in a Set or a record. */
export function getPrefixKey({ network, length }: Prefix): string {
  return `${network}/${length}`;
}

export function isSamePrefix(left: Prefix, right: Prefix): boolean {
  return left.network === right.network && left.length === right.length;
}

/** Orders by network, then shortest first, so a prefix sorts before every prefix inside it. */
export function comparePrefixes(left: Prefix, right: Prefix): number {
  if (left.network === right.network) {
    return left.length - right.length;
  }
  return left.network < right.network ? -1 : 1;
}

/** Returns the longest prefix that contains both addresses. */
export function findCoveringPrefix<A extends Address>(
  family: AddressFamily<A>,
  lowestAddress: A,
  highestAddress: A
): Prefix<A> {
  return createPrefix(family, lowestAddress, family.countCommonBits(lowestAddress, highestAddress));
}
