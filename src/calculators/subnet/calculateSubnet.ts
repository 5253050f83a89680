import { formatIpv4, ipv4 } from '../address/ipv4';
import { type AddressClass, getAddressClass } from '../address/ipv4Class';
import { getHostRange } from '../address/ipv4Hosts';
import { formatMask, formatWildcard } from '../address/ipv4Mask';
import { createPrefix } from '../address/prefix';
import { findIpv4SpecialRange, type SpecialRange } from '../address/specialRanges';

const PRIVATE_RFC_NUMBER = 1918;

export interface Subnet {
  cidr: string;
  network: string;
  /** Null for a /31 and a /32. */
  broadcast: string | null;
  firstHost: string;
  lastHost: string;
  usableHostCount: number;
  mask: string;
  wildcard: string;
}

export interface AddressClassification {
  addressClass: AddressClass;
  isPrivate: boolean;
  /** The special-purpose range of the address, unless it is RFC 1918 space. */
  specialRange: SpecialRange | null;
}

export function calculateSubnet(address: number, prefixLength: number): Subnet {
  const prefix = createPrefix(ipv4, address, prefixLength);
  const { firstHost, lastHost, usableHostCount, broadcast } = getHostRange(prefix);
  const network = formatIpv4(prefix.network);
  return {
    cidr: `${network}/${prefixLength}`,
    network,
    broadcast: broadcast === null ? null : formatIpv4(broadcast),
    firstHost: formatIpv4(firstHost),
    lastHost: formatIpv4(lastHost),
    usableHostCount,
    mask: formatMask(prefixLength),
    wildcard: formatWildcard(prefixLength),
  };
}

export function classifyIpv4(address: number): AddressClassification {
  const range = findIpv4SpecialRange(address) ?? null;
  const isPrivate = range?.rfcNumber === PRIVATE_RFC_NUMBER;
  return {
    addressClass: getAddressClass(address),
    isPrivate,
    specialRange: isPrivate ? null : range,
  };
}
