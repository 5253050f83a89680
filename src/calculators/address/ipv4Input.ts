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

/** Captures the address, the length or mask, and whatever follows. Every text matches. */
const INPUT_PATTERN =
  /^(?:(?:ip(?:v4)? address|inet)\s+)?([^\s/]*)(?:(?:\s*\/\s*|\s+(?:(?:net)?mask\s+)?)([^\s/]*))?([^]*)/i;

function parseLengthToken(token: string): ParseResult<number> {
  if (token.includes('.')) {
    return parseMask(token);
  }
  const length = parsePrefixLength(ipv4, token);
  if (length.isValid) {
    return length;
  }
  // "255" is too large for a length, but it starts a mask.
  const mask = parseMask(token);
  return { ...length, isIncomplete: !mask.isValid && mask.isIncomplete };
}

/** Parses "26", "/26" or "255.255.255.192". */
export function parseLengthOrMask(text: string): ParseResult<number> {
  return parseLengthToken(normalizeField(text).replace(/^\/\s*/, ''));
}

/** Parses an address that may be followed by a prefix length or a mask. */
export function parseAddressWithLength(text: string): ParseResult<AddressWithLength> {
  const match = INPUT_PATTERN.exec(normalizeField(text));
  const addressText = match?.[1] ?? '';
  const lengthText = match?.[2];
  const extraText = match?.[3];
  const address = parseIpv4(addressText);
  if (!address.isValid) {
    if (/:.*:/.test(addressText)) {
      return createFailure('Enter an IPv4 address, not IPv6');
    }
    return lengthText === undefined ? address : createFailure(address.message);
  }
  if (lengthText === undefined) {
    return createSuccess({ address: address.value, prefixLength: null });
  }
  if (extraText) {
    return createFailure('Enter one address and one prefix length or mask');
  }
  const length = parseLengthToken(lengthText);
  return length.isValid
    ? createSuccess({ address: address.value, prefixLength: length.value })
    : length;
}
