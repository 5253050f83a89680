export type AddressClass = 'A' | 'B' | 'C' | 'D' | 'E';

const CLASSFUL_LENGTHS = { A: 8, B: 16, C: 24, D: null, E: null };

export function getAddressClass(address: number): AddressClass {
  const firstOctet = address >>> 24;
  if (firstOctet < 128) {
    return 'A';
  }
  if (firstOctet < 192) {
    return 'B';
  }
  if (firstOctet < 224) {
    return 'C';
  }
  return firstOctet < 240 ? 'D' : 'E';
}

/** Returns the natural prefix length of `address`, or null in classes D and E. */
export function getClassfulLength(address: number): number | null {
  return CLASSFUL_LENGTHS[getAddressClass(address)];
}
