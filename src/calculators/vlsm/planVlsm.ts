import { ipv4, IPV4_BIT_COUNT } from '../address/ipv4';
import { IPV4_PREFIX_LENGTHS } from '../address/ipv4Mask';
import { getEndAddress, type Prefix } from '../address/prefix';
import { countAddresses, subtractPrefixes } from '../address/prefixSet';

export interface SubnetRequest {
  id: number;
  name: string;
  hostCount: number;
}

export interface SizedRequest extends SubnetRequest {
  prefixLength: number;
}

export interface Allocation extends SubnetRequest {
  prefix: Prefix<number>;
}

export interface VlsmPlan {
  parent: Prefix<number>;
  allocations: Allocation[];
  /** The first of these does not fit; the rest come after it and are not placed. */
  unplacedRequests: SizedRequest[];
  freePrefixes: Prefix<number>[];
  allocatedAddressCount: number;
  /** The longest parent length that holds every request, or null when not even a /0 does. */
  requiredParentLength: number | null;
}

/** Returns the longest prefix length with at least `addressCount` addresses, or -1 if none has. */
function findFittingLength(addressCount: number): number {
  const tooSmallLength = IPV4_PREFIX_LENGTHS.findIndex(
    length => ipv4.getBlockSize(length) < addressCount
  );
  return tooSmallLength < 0 ? IPV4_BIT_COUNT : tooSmallLength - 1;
}

/**
 * Packs `requests` largest first, keeping input order on ties. Block sizes are descending powers
 * of two, so each block ends on a boundary of the next and no padding is needed.
 */
export function planVlsm(parent: Prefix<number>, requests: readonly SubnetRequest[]): VlsmPlan {
  const sizedRequests = requests
    .map(request => ({ ...request, prefixLength: findFittingLength(request.hostCount + 2) }))
    .sort((left, right) => right.hostCount - left.hostCount);

  const allocations: Allocation[] = [];
  let requiredAddressCount = 0;
  for (const { prefixLength, ...request } of sizedRequests) {
    const prefix = { network: parent.network + requiredAddressCount, length: prefixLength };
    if (getEndAddress(ipv4, prefix) <= getEndAddress(ipv4, parent)) {
      allocations.push({ ...request, prefix });
    }
    requiredAddressCount += ipv4.getBlockSize(prefixLength);
  }

  const allocatedPrefixes = allocations.map(allocation => allocation.prefix);
  const requiredParentLength = findFittingLength(requiredAddressCount);
  return {
    parent,
    allocations,
    unplacedRequests: sizedRequests.slice(allocations.length),
    freePrefixes: subtractPrefixes(ipv4, parent, allocatedPrefixes),
    allocatedAddressCount: countAddresses(ipv4, allocatedPrefixes),
    requiredParentLength: requiredParentLength < 0 ? null : requiredParentLength,
  };
}
