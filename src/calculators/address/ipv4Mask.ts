import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseResult,
} from '../parseResult';
import { createLengthLookup } from './addressFamily';
import { formatIpv4, ipv4, IPV4_BIT_COUNT, IPV4_MAX_ADDRESS, parseIpv4 } from './ipv4';

const NON_CONTIGUOUS_MESSAGE = 'Not a contiguous mask';

export const IPV4_PREFIX_LENGTHS = Array.from({ length: IPV4_BIT_COUNT + 1 }, (_, index) => index);

function getWildcard(prefixLength: number): number {
  return ipv4.getBlockSize(prefixLength) - 1;
}

export function getMask(prefixLength: number): number {
  return IPV4_MAX_ADDRESS - getWildcard(prefixLength);
}

export const formatMask = createLengthLookup(IPV4_BIT_COUNT, length => formatIpv4(getMask(length)));
export const formatWildcard = createLengthLookup(IPV4_BIT_COUNT, length =>
  formatIpv4(getWildcard(length))
);

const MASK_TEXTS = IPV4_PREFIX_LENGTHS.map(formatMask);
const WILDCARD_TEXTS = IPV4_PREFIX_LENGTHS.map(formatWildcard);

/** `validTexts` holds the only 33 valid values, indexed by prefix length. */
function parseDottedLength(text: string, validTexts: readonly string[]): ParseResult<number> {
  const prefixLength = validTexts.indexOf(text);
  if (prefixLength >= 0) {
    return createSuccess(prefixLength);
  }
  const dottedValue = parseIpv4(text);
  if (validTexts.some(validText => validText.startsWith(text))) {
    return createIncompleteFailure(
      dottedValue.isValid ? NON_CONTIGUOUS_MESSAGE : 'A mask has four octets'
    );
  }
  return dottedValue.isValid || dottedValue.isIncomplete
    ? createFailure(NON_CONTIGUOUS_MESSAGE)
    : dottedValue;
}

/** Parses a dotted mask into its prefix length. */
export function parseMask(text: string): ParseResult<number> {
  const result = parseDottedLength(text, MASK_TEXTS);
  if (result.isValid || !WILDCARD_TEXTS.includes(text)) {
    return result;
  }
  const mask = formatMask(WILDCARD_TEXTS.indexOf(text));
  return { ...result, hint: `This is a wildcard. Its mask is ${mask}.` };
}

/** Parses a contiguous ACL wildcard into its prefix length. */
export function parseWildcard(text: string): ParseResult<number> {
  const result = parseDottedLength(text, WILDCARD_TEXTS);
  if (result.isValid || !parseIpv4(text).isValid) {
    return result;
  }
  const hint = MASK_TEXTS.includes(text)
    ? `This is a mask. Its wildcard is ${formatWildcard(MASK_TEXTS.indexOf(text))}.`
    : 'This wildcard is valid in an ACL, but it has no prefix length.';
  return { ...result, hint };
}
