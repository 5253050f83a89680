import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseFailure,
  type ParseResult,
} from '../parseResult';
import { type AddressFamily, createLengthLookup } from './addressFamily';

export const IPV4_BIT_COUNT = 32;
export const IPV4_MAX_ADDRESS = 0xffffffff;

const OCTET = '(0|[1-9]\\d{0,2})';
const ADDRESS_PATTERN = new RegExp(`^${OCTET}\\.${OCTET}\\.${OCTET}\\.${OCTET}$`);

function explainInvalidAddress(text: string): ParseFailure {
  if (!/^[\d.]*$/.test(text)) {
    return createFailure('Use digits and dots only');
  }
  const octets = text.split('.');
  if (octets.some(octet => /^0\d/.test(octet))) {
    return createFailure('Leading zeros are not allowed');
  }
  if (octets.some(octet => Number(octet) > 255)) {
    return createFailure('Each octet must be 0 to 255');
  }
  const message = 'An address has four octets';
  const isIncomplete = octets.length <= 4 && !octets.slice(0, -1).includes('');
  return isIncomplete ? createIncompleteFailure(message) : createFailure(message);
}

/** Parses dotted decimal. A leading zero is refused because some systems read it as octal. */
export function parseIpv4(text: string): ParseResult<number> {
  const match = ADDRESS_PATTERN.exec(text);
  if (!match) {
    return explainInvalidAddress(text);
  }
  let address = 0;
  for (let index = 1; index <= 4; index++) {
    const octet = Number(match[index]);
    if (octet > 255) {
      return explainInvalidAddress(text);
    }
    address = address * 256 + octet;
  }
  return createSuccess(address);
}

export function formatIpv4(address: number): string {
  return `${address >>> 24}.${(address >>> 16) & 255}.${(address >>> 8) & 255}.${address & 255}`;
}

const getBlockSize = createLengthLookup(IPV4_BIT_COUNT, length => 2 ** (IPV4_BIT_COUNT - length));

/** Addresses are unsigned 32-bit integers. A count can reach 2^32, so counts are never shifted. */
export const ipv4: AddressFamily<number> = {
  name: 'IPv4',
  bitCount: IPV4_BIT_COUNT,
  zero: 0,
  parse: parseIpv4,
  format: formatIpv4,
  add: (left, right) => left + right,
  subtract: (left, right) => left - right,
  getBlockSize,
  clearHostBits: (address, prefixLength) => (address & -getBlockSize(prefixLength)) >>> 0,
  countCommonBits: (left, right) => Math.clz32(left ^ right),
};
