import { formatIpv6, getIpv6Groups } from '../address/ipv6';
import { normalizeField } from '../normalizeText';
import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseResult,
} from '../parseResult';

const MAC_DIGIT_COUNT = 12;
const UNIVERSAL_LOCAL_BIT = 1n << 57n;
const LINK_LOCAL_PREFIX = 0xfe80n << 112n;

/** Six bytes. macOS and Solaris omit a byte's leading zero. */
const BYTE_GROUPS_PATTERN = /^([\da-f]{1,2}[-:. ]){5}[\da-f]{1,2}$/;
const WIDE_GROUPS_PATTERN = /^([\da-f]{4}[-:. ]){2}[\da-f]{4}$|^[\da-f]{6}[-:]?[\da-f]{6}$/;

export interface Eui64 {
  interfaceId: string;
  linkLocalAddress: string;
}

/** Parses a 48-bit MAC address with colons, hyphens, dots or no separators. */
export function parseMac(text: string): ParseResult<bigint> {
  const value = normalizeField(text).toLowerCase();
  if (/[^\da-f:. -]/.test(value)) {
    return createFailure('Use hex digits with colons, hyphens or dots');
  }
  const groups = value.split(/[-:. ]/);
  if (BYTE_GROUPS_PATTERN.test(value) || WIDE_GROUPS_PATTERN.test(value)) {
    return createSuccess(BigInt(`0x${groups.map(group => group.padStart(2, '0')).join('')}`));
  }
  const message = 'A MAC address has 12 hex digits, in groups of 2 or 4';
  return groups.join('').length < MAC_DIGIT_COUNT && groups.length <= 6
    ? createIncompleteFailure(message)
    : createFailure(message);
}

/** RFC 4291, appendix A: insert FFFE in the middle and invert (not set) the U/L bit. */
export function deriveEui64(mac: bigint): Eui64 {
  const expandedMac = ((mac >> 24n) << 40n) | (0xfffen << 24n) | (mac & 0xffffffn);
  const interfaceId = expandedMac ^ UNIVERSAL_LOCAL_BIT;
  return {
    interfaceId: getIpv6Groups(interfaceId).slice(4).join(':'),
    linkLocalAddress: formatIpv6(LINK_LOCAL_PREFIX | interfaceId),
  };
}
