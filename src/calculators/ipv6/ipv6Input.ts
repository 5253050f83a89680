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

/** RFC 4007, section 11.7 puts the zone before the length: address%zone/length. */
const INPUT_PATTERN = /^([^%/]*)(?:%(.*?))?(?:\/\s*([^/]*))?$/;
/** An interface name may end in a slash and a number, as a prefix length does. */
const SLOTTED_ZONE_PATTERN = /^(?:gi|te|fa|fo|hu|tw|se|ethernet|[gxa]e-|et-|Eth)[a-z]*\d/i;

function removeBrackets(text: string): ParseResult<string> {
  if (!text.startsWith('[')) {
    return createSuccess(text);
  }
  const match = /^\[([^\]]*)\](?::\d*|(\s*\/.*))?$/.exec(text);
  if (match) {
    return createSuccess(`${match[1]}${match[2] ?? ''}`);
  }
  return text.includes(']')
    ? createFailure('Only a port or a prefix length can follow the bracket')
    : createIncompleteFailure('Close the bracket');
}

/** Parses an address with optional brackets, zone and prefix length. */
export function parseIpv6Input(text: string): ParseResult<Ipv6Input> {
  const unbracketed = removeBrackets(normalizeField(text));
  if (!unbracketed.isValid) {
    return unbracketed;
  }
  const match = INPUT_PATTERN.exec(unbracketed.value);
  if (!match) {
    return createFailure('An address has one prefix length');
  }
  const [, addressText = '', zone = null, lengthText] = match;
  const address = parseIpv6(addressText.trim());
  if (!address.isValid) {
    return address;
  }
  if (zone === '') {
    return createIncompleteFailure('Add the zone after %');
  }
  if (lengthText === undefined) {
    return createSuccess({ address: address.value, zone, prefixLength: null });
  }
  if (zone !== null && SLOTTED_ZONE_PATTERN.test(zone) && Number(lengthText) < 64) {
    const interfaceName = `${zone}/${lengthText}`;
    return createSuccess({ address: address.value, zone: interfaceName, prefixLength: null });
  }
  const length = parsePrefixLength(ipv6, lengthText);
  return length.isValid
    ? createSuccess({ address: address.value, zone, prefixLength: length.value })
    : length;
}
