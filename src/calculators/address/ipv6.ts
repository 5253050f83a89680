import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseFailure,
  type ParseResult,
} from '../parseResult';
import { type AddressFamily, createLengthLookup } from './addressFamily';
import { formatIpv4, parseIpv4 } from './ipv4';

const IPV6_BIT_COUNT = 128;

const GROUP_COUNT = 8;
const GROUP_DIGIT_COUNT = 4;
const DIGIT_COUNT = GROUP_COUNT * GROUP_DIGIT_COUNT;
const IPV4_MAPPED_PREFIX = 0xffffn;

const GROUPS = '(?:[\\da-f]{1,4}(?::[\\da-f]{1,4})*)?';
const ADDRESS_PATTERN = new RegExp(`^(${GROUPS})(?:::(${GROUPS}))?$`, 'i');

/** RFC 5952, section 4.2.2: a single zero group is never compressed. */
const ZERO_RUN_PATTERN = /:0:(?:0:)+/g;

function explainInvalidAddress(text: string): ParseFailure {
  if (/[^\da-f:]/i.test(text)) {
    return createFailure('Use hex digits and colons only');
  }
  if (/[^:]{5}/.test(text)) {
    return createFailure('A group has at most four hex digits');
  }
  if (/:::|::.*::/.test(text)) {
    return createFailure('Use :: only once');
  }
  if (/^:[^:]/.test(text)) {
    return createFailure('An address cannot start with a single colon');
  }
  // :: stands for at least one group, and a trailing colon announces one.
  const groupCount = text.replace('::', ':0:').replace(/^:/, '').split(':').length;
  return groupCount > GROUP_COUNT
    ? createFailure('An address has at most eight groups')
    : createIncompleteFailure('An address has eight groups, or :: for the missing ones');
}

function padGroups(text = ''): string {
  const groups = text === '' ? [] : text.split(':');
  return groups.reduce((digits, group) => digits + group.padStart(GROUP_DIGIT_COUNT, '0'), '');
}

function parseHexGroups(text: string): ParseResult<bigint> {
  const match = ADDRESS_PATTERN.exec(text);
  if (!match) {
    return explainInvalidAddress(text);
  }
  const headDigits = padGroups(match[1]);
  const tailDigits = padGroups(match[2]);
  const missingDigitCount = DIGIT_COUNT - headDigits.length - tailDigits.length;
  const isCompressed = match[2] !== undefined;
  if (isCompressed ? missingDigitCount <= 0 : missingDigitCount !== 0) {
    return explainInvalidAddress(text);
  }
  return createSuccess(BigInt(`0x${headDigits}${'0'.repeat(missingDigitCount)}${tailDigits}`));
}

/** RFC 4291, section 2.2: the last 32 bits may be written in dotted decimal. */
function parseWithDottedTail(text: string): ParseResult<bigint> {
  const tailIndex = text.lastIndexOf(':') + 1;
  if (tailIndex === 0) {
    return createFailure('Not an IPv6 address: it has no colon');
  }
  if (text.indexOf('.') < tailIndex) {
    return createFailure('An IPv4 part can only come last');
  }
  const head = parseHexGroups(`${text.slice(0, tailIndex)}0:0`);
  if (!head.isValid) {
    return createFailure(head.message);
  }
  const tail = parseIpv4(text.slice(tailIndex));
  return tail.isValid ? createSuccess(head.value + BigInt(tail.value)) : tail;
}

export function parseIpv6(text: string): ParseResult<bigint> {
  return text.includes('.') ? parseWithDottedTail(text) : parseHexGroups(text);
}

/** Returns the eight groups of `address`, each four lowercase hex digits. */
export function getIpv6Groups(address: bigint): string[] {
  return address.toString(16).padStart(DIGIT_COUNT, '0').match(/.{4}/g) ?? [];
}

/** Returns the eight groups without leading zeros, with a colon on both sides of each. */
function formatDelimitedGroups(address: bigint): string {
  let text = ':';
  for (let shift = 96n; shift >= 0n; shift -= 32n) {
    const word = Number((address >> shift) & 0xffffffffn);
    text += `${(word >>> 16).toString(16)}:${(word & 0xffff).toString(16)}:`;
  }
  return text;
}

/**
 * Formats per RFC 5952: the longest run of zero groups becomes ::, the first run wins a tie, and
 * an IPv4-mapped address keeps dotted decimal.
 */
export function formatIpv6(address: bigint): string {
  if (address >> 32n === IPV4_MAPPED_PREFIX) {
    return `::ffff:${formatIpv4(Number(address & 0xffffffffn))}`;
  }
  const text = formatDelimitedGroups(address);
  const zeroRun = text
    .match(ZERO_RUN_PATTERN)
    ?.reduce((longest, run) => (run.length > longest.length ? run : longest));
  if (!zeroRun) {
    return text.slice(1, -1);
  }
  const runIndex = text.indexOf(zeroRun);
  return `${text.slice(1, runIndex)}::${text.slice(runIndex + zeroRun.length, -1)}`;
}

const getBlockSize = createLengthLookup(
  IPV6_BIT_COUNT,
  length => 1n << BigInt(IPV6_BIT_COUNT - length)
);
const getMask = createLengthLookup(
  IPV6_BIT_COUNT,
  length => getBlockSize(0) - getBlockSize(length)
);

export const ipv6: AddressFamily<bigint> = {
  name: 'IPv6',
  bitCount: IPV6_BIT_COUNT,
  zero: 0n,
  parse: parseIpv6,
  format: formatIpv6,
  add: (left, right) => left + right,
  subtract: (left, right) => left - right,
  getBlockSize,
  clearHostBits: (address, prefixLength) => address & getMask(prefixLength),
  countCommonBits: (left, right) =>
    left === right ? IPV6_BIT_COUNT : IPV6_BIT_COUNT - (left ^ right).toString(2).length,
};
