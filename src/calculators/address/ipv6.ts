import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseResult,
} from '../parseResult';
import { type AddressFamily, createLengthLookup } from './addressFamily';
import { formatIpv4, parseIpv4 } from './ipv4';

export const IPV6_BIT_COUNT = 128;

const GROUP_COUNT = 8;
const IPV4_MAPPED_PREFIX = 0xffffn;

/** RFC 4291, section 2.2: the last 32 bits may be written in dotted decimal. */
function replaceDottedTail(text: string): ParseResult<string> {
  const tailIndex = text.lastIndexOf(':') + 1;
  if (tailIndex === 0) {
    return createFailure('Not an IPv6 address: it has no colon');
  }
  const tail = parseIpv4(text.slice(tailIndex));
  if (!tail.isValid) {
    return tail;
  }
  const groups = [tail.value >>> 16, tail.value & 0xffff].map(group => group.toString(16));
  return createSuccess(text.slice(0, tailIndex) + groups.join(':'));
}

function padGroups(text: string): string {
  let digits = '';
  if (text !== '') {
    for (const group of text.split(':')) {
      digits += group.padStart(4, '0');
    }
  }
  return digits;
}

function parseHexGroups(text: string): ParseResult<bigint> {
  if (/[^\da-f:]/i.test(text)) {
    return createFailure('Use hex digits and colons only');
  }
  if (/[^:]{5}/.test(text)) {
    return createFailure('A group has at most four hex digits');
  }
  const [head = '', tail, extraPart] = text.split('::');
  if (extraPart !== undefined || tail?.startsWith(':')) {
    return createFailure('Use :: only once');
  }
  if (head.startsWith(':') && text !== ':') {
    return createFailure('An address cannot start with a single colon');
  }
  const headDigits = padGroups(head);
  const tailDigits = padGroups(tail ?? '');
  const missingGroupCount = GROUP_COUNT - (headDigits.length + tailDigits.length) / 4;
  if (missingGroupCount < (tail === undefined ? 0 : 1)) {
    return createFailure('An address has at most eight groups');
  }
  if ((tail ?? head).endsWith(':') || (tail === undefined && missingGroupCount > 0)) {
    return createIncompleteFailure('An address has eight groups, or :: for the missing ones');
  }
  return createSuccess(BigInt(`0x${headDigits}${'0000'.repeat(missingGroupCount)}${tailDigits}`));
}

export function parseIpv6(text: string): ParseResult<bigint> {
  if (!text.includes('.')) {
    return parseHexGroups(text);
  }
  const hexText = replaceDottedTail(text);
  return hexText.isValid ? parseHexGroups(hexText.value) : hexText;
}

/** Returns the eight groups of `address`, each four lowercase hex digits. */
export function getIpv6Groups(address: bigint): string[] {
  const digits = address.toString(16).padStart(32, '0');
  const groups = [];
  for (let offset = 0; offset < digits.length; offset += 4) {
    groups.push(digits.slice(offset, offset + 4));
  }
  return groups;
}

/** RFC 5952, section 4.2: the longest run of zero groups; the first run wins a tie. */
function findLongestZeroRun(groups: readonly string[]) {
  let longestRun = { startIndex: 0, length: 0 };
  let runLength = 0;
  for (let index = 0; index < groups.length; index++) {
    runLength = groups[index] === '0000' ? runLength + 1 : 0;
    if (runLength > longestRun.length) {
      longestRun = { startIndex: index + 1 - runLength, length: runLength };
    }
  }
  return longestRun;
}

function joinGroups(groups: readonly string[]): string {
  return groups.join(':').replace(/\b0{1,3}/g, '');
}

/** Formats per RFC 5952. Section 5 keeps dotted decimal for an IPv4-mapped address. */
export function formatIpv6(address: bigint): string {
  if (address >> 32n === IPV4_MAPPED_PREFIX) {
    return `::ffff:${formatIpv4(Number(address & 0xffffffffn))}`;
  }
  const groups = getIpv6Groups(address);
  const { startIndex, length } = findLongestZeroRun(groups);
  if (length < 2) {
    return joinGroups(groups);
  }
  const head = joinGroups(groups.slice(0, startIndex));
  return `${head}::${joinGroups(groups.slice(startIndex + length))}`;
}

const getBlockSize = createLengthLookup(
  IPV6_BIT_COUNT,
  length => 1n << BigInt(IPV6_BIT_COUNT - length)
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
  clearHostBits: (address, prefixLength) => address - (address % getBlockSize(prefixLength)),
  countCommonBits: (left, right) =>
    left === right ? IPV6_BIT_COUNT : IPV6_BIT_COUNT - (left ^ right).toString(2).length,
};
