import { ipv6, parseIpv6 } from '../address/ipv6';
import { parsePrefixLength } from '../address/prefix';
import { normalizeField } from '../normalizeText';
import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseResult,
} from '../parseResult';

export interface Ipv6Input {
  address: bigint;
  zone: string | null;
  prefixLength: number | null;
}

const LEADING_KEYWORD_PATTERN = /^(?:ipv6 address|inet6)\s+/i;
/** RFC 4007, section 11.7 puts the zone before the length: address%zone/length. */
const INPUT_PATTERN = /^([^%/]*)(?:%(.*?))?(?:\/\s*([^/]*))?$/;
/** The start of a router interface name, such as Gi0/1 or ge-0/0/1.0. */
const SLOTTED_ZONE_PATTERN = /^(?:(?:gi|te|fa|fo|hu|tw|se|eth)[a-z]*|ge-|xe-|et-)\d/i;
const LINUX_ZONE_PATTERN = /^(?:eth|team)\d/;
const LINK_LOCAL_LENGTH = 64;

/** True when the number after `zone` and a slash is a port of that interface, not a length. */
function isPortNumber(zone: string, numberText: string): boolean {
  return (
    SLOTTED_ZONE_PATTERN.test(zone) &&
    !LINUX_ZONE_PATTERN.test(zone) &&
    /^\d+(?:\.\d+)?$/.test(numberText) &&
    Number(numberText) < LINK_LOCAL_LENGTH
  );
}

function parseUnbracketedInput(text: string): ParseResult<Ipv6Input> {
  const match = INPUT_PATTERN.exec(text);
  if (!match) {
    return createFailure('An address has one prefix length');
  }
  const [, addressText = '', zoneText, lengthText] = match;
  const address = parseIpv6(addressText.trim());
  if (!address.isValid) {
    return addressText === text ? address : createFailure(address.message);
  }
  const zone = zoneText?.trim() ?? null;
  if (zone === '') {
    return { ...createFailure('Add the zone after %'), isIncomplete: lengthText === undefined };
  }
  if (zone !== null && /[\s%]/.test(zone)) {
    return createFailure('A zone is one interface name or number');
  }
  if (lengthText === undefined) {
    return createSuccess({ address: address.value, zone, prefixLength: null });
  }
  if (zone !== null && isPortNumber(zone, lengthText)) {
    const interfaceName = `${zone}/${lengthText}`;
    return createSuccess({ address: address.value, zone: interfaceName, prefixLength: null });
  }
  const length = parsePrefixLength(ipv6, lengthText);
  return length.isValid
    ? createSuccess({ address: address.value, zone, prefixLength: length.value })
    : length;
}

/** Parses the text that follows an opening bracket. A port number is ignored. */
function parseBracketedInput(text: string): ParseResult<Ipv6Input> {
  const closingIndex = text.indexOf(']');
  const content = parseUnbracketedInput(closingIndex < 0 ? text : text.slice(0, closingIndex));
  if (closingIndex < 0) {
    return content.isValid ? createIncompleteFailure('Close the bracket') : content;
  }
  if (!content.isValid) {
    return createFailure(content.message);
  }
  const suffix = text.slice(closingIndex + 1).trim();
  if (suffix.startsWith('/')) {
    return parseUnbracketedInput(text.slice(0, closingIndex) + suffix);
  }
  return /^(?::\d*)?$/.test(suffix)
    ? content
    : createFailure('Only a port or a prefix length can follow the bracket');
}

/** Parses an address with optional brackets, zone and prefix length. */
export function parseIpv6Input(text: string): ParseResult<Ipv6Input> {
  const value = normalizeField(text).replace(LEADING_KEYWORD_PATTERN, '');
  return value.startsWith('[') ? parseBracketedInput(value.slice(1)) : parseUnbracketedInput(value);
}
