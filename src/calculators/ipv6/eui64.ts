import { formatIpv6, getIpv6Groups } from '../address/ipv6';
import { normalizeField } from '../normalizeText';
import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseResult,
} from '../parseResult';

const MAC_DIGIT_COUNT = 12;
const GROUP_WIDTHS = [2, 4, 6, MAC_DIGIT_COUNT];
const UNIVERSAL_LOCAL_BIT = 1n << 57n;
const LINK_LOCAL_PREFIX = 0xfe80n << 112n;

export interface Eui64 {
  interfaceId: string;
  linkLocalAddress: string;
}

/**
 * macOS and Solaris omit the leading zero of every byte. A one-digit group beside a zero-padded
 * group, or only at the end, is more likely a missing digit, so it is not padded.
 */
function restoreLeadingZeros(groups: readonly string[]): readonly string[] {
  const hasOmittedZeros =
    groups.slice(0, -1).some(group => group.length === 1) &&
    !groups.some(group => /^0./.test(group));
  return hasOmittedZeros ? groups.map(group => (group.length === 1 ? `0${group}` : group)) : groups;
}

/** True when `groups` are a whole MAC address, or its start, in groups of `width` digits. */
function hasGroupWidth(groups: readonly string[], width: number): boolean {
  return (
    groups.length * width <= MAC_DIGIT_COUNT &&
    groups.every((group, index) =>
      index === groups.length - 1 ? group.length <= width : group.length === width
    )
  );
}

/** Parses a 48-bit MAC address with colons, hyphens, dots or no separators. */
export function parseMac(text: string): ParseResult<bigint> {
  const value = normalizeField(text).toLowerCase();
  if (/[^\da-f:. -]/.test(value)) {
    return createFailure('Use hex digits with colons, hyphens or dots');
  }
  const groups = restoreLeadingZeros(value.split(/[-:. ]/));
  const message = 'A MAC address has 12 hex digits, in groups of 2 or 4';
  if (!GROUP_WIDTHS.some(width => hasGroupWidth(groups, width))) {
    return createFailure(message);
  }
  const digits = groups.join('');
  return digits.length === MAC_DIGIT_COUNT
    ? createSuccess(BigInt(`0x${digits}`))
    : createIncompleteFailure(message);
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
