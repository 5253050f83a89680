import type { ParseResult } from '../parseResult';

/** An address or an address count: a number for IPv4, a BigInt for IPv6. */
export type Address = number | bigint;

/** The operations that differ between IPv4 and IPv6. Prefix algorithms are written over it. */
export interface AddressFamily<A extends Address = Address> {
  name: 'IPv4' | 'IPv6';
  bitCount: number;
  zero: A;
  parse(text: string): ParseResult<A>;
  format(address: A): string;
  add(left: A, right: A): A;
  subtract(left: A, right: A): A;
  /** The address count of a prefix of `prefixLength` bits. */
  getBlockSize(prefixLength: number): A;
  clearHostBits(address: A, prefixLength: number): A;
  /** The number of leading bits that `left` and `right` share. */
  countCommonBits(left: A, right: A): number;
}

/** Returns a lookup for a value that is precomputed for each length in `0..bitCount`. */
export function createLengthLookup<Value>(
  bitCount: number,
  computeValue: (prefixLength: number) => Value
): (prefixLength: number) => Value {
  const values = Array.from({ length: bitCount + 1 }, (_, length) => computeValue(length));
  return prefixLength => {
    const value = values[prefixLength];
    if (value === undefined) {
      throw new RangeError(`prefixLength must be in 0..${bitCount}, received ${prefixLength}`);
    }
    return value;
  };
}
