import { normalizeField } from '../normalizeText';
import { createFailure, createSuccess, type ParseResult } from '../parseResult';
import { ipv4, parseIpv4 } from './ipv4';
import { parseMask } from './ipv4Mask';
import { parsePrefixLength } from './prefix';

export interface AddressWithLength {
  address: number;
  /** Null when the text holds only an address. */
  prefixLength: number | null;
}

const LEADING_KEYWORD_PATTERN = /^(?:ip(?:v4)? address|inet)\s+/i;
const LENGTH_SEPARATOR_PATTERN = /\s*\/\s*|\s+(?:(?:net)?mask\s+)?/i;

/** Parses "26", "/26" or "255.255.255.192". */
export function parseLengthOrMask(text: string): ParseResult<number> {
  const value = normalizeField(text).replace(/^\/\s*/, '');
  if (value.includes('.')) {
    return parseMask(value);
  }
  const length = parsePrefixLength(ipv4, value);
  if (length.isValid) {
    return length;
  }
  // "255" is too large for a length, but it starts a mask.
  const mask = parseMask(value);
  return { ...length, isIncomplete: !mask.isValid && mask.isIncomplete };
}

/** Parses an address that may be followed by a prefix length or a mask. */
export function parseAddressWithLength(text: string): ParseResult<AddressWithLength> {
  const value = normalizeField(text).replace(LEADING_KEYWORD_PATTERN, '');
  const [addressText = '', lengthText, extraText] = value.split(LENGTH_SEPARATOR_PATTERN, 3);
  const address = parseIpv4(addressText);
  if (!address.isValid) {
    if (addressText.includes('::')) {
      return createFailure('Enter an IPv4 address, not IPv6');
    }
    return lengthText === undefined ? address : createFailure(address.message);
  }
  if (lengthText === undefined) {
    return createSuccess({ address: address.value, prefixLength: null });
  }
  if (extraText !== undefined) {
    return createFailure('Enter one address and one prefix length or mask');
  }
  const length = parseLengthOrMask(lengthText);
  return length.isValid
    ? createSuccess({ address: address.value, prefixLength: length.value })
    : length;
}
