import { ipv4 } from '../address/ipv4';
import { parseAddressWithLength } from '../address/ipv4Input';
import { createPrefix, type Prefix } from '../address/prefix';
import { parseInteger } from '../numbers';
import { createIncompleteFailure, createSuccess, type ParseResult } from '../parseResult';

export const MAX_ROW_COUNT = 64;
const MAX_HOST_COUNT = 2 ** 31;

export interface ParentInput {
  prefix: Prefix<number>;
  hasClearedHostBits: boolean;
}

export function parseParentPrefix(text: string): ParseResult<ParentInput> {
  const parsed = parseAddressWithLength(text);
  if (!parsed.isValid) {
    return parsed;
  }
  const { address, prefixLength } = parsed.value;
  if (prefixLength === null) {
    return createIncompleteFailure('Add a prefix length, such as /24');
  }
  const prefix = createPrefix(ipv4, address, prefixLength);
  return createSuccess({ prefix, hasClearedHostBits: prefix.network !== address });
}

export function parseHostCount(text: string): ParseResult<number> {
  return parseInteger(text, 1, MAX_HOST_COUNT);
}
