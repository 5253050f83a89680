import type { AddressFamily } from '../address/addressFamily';
import { createFailure } from '../parseResult';
import { joinPatterns } from './joinPatterns';
import {
  createHostOperand,
  createPrefixOperand,
  createReading,
  createSkippedReading,
  type LineReading,
  SEVERAL_PREFIXES_MESSAGE,
} from './lineReading';
import { NAMED_DESTINATION_MESSAGE, readDestination } from './tableDestination';
import {
  containsPrefix,
  findAddressIndex,
  getTokenFamily,
  isAddressToken,
  splitTokens,
} from './tokens';

/** `route` and `netstat -r`: destination, gateway, mask, flags. */
const NETSTAT_ROW_PATTERN = /^(\S+) \S+ (\d+\.\d+\.\d+\.\d+) (?:U[A-Z]*|![A-Z]*)(?: |$)/;
/** `ip route`: a destination, then keywords and their values. */
const IP_ROUTE_ROW_PATTERN =
  /^default (?:via|dev|proto|nhid|metric|from) |^[\da-f]*[.:]\S* (?:\S+ ){0,5}(?:dev|proto) /;
const ROUTE_TYPE_PATTERN = /^(?:unicast|unreachable|blackhole|prohibit|throw) /;
const LOCAL_ROUTE_PATTERN = /^(?:local|broadcast|multicast|anycast) \S+ (?:dev|table) /;

/** Evidence of a Linux table. "dev" alone is none: it also labels development networks. */
export const LINUX_TABLE_PATTERN = joinPatterns([
  /^Destination Gateway Genmask/,
  NETSTAT_ROW_PATTERN,
  /^(?:default|nexthop) (?:via|dev) /,
  /^(?:unreachable|blackhole|prohibit) (?:default|[\da-f]*[.:])/,
  / via \S+ dev \S| dev \S+ (?:proto|scope|metric|table) /,
]);

/** A default route has the family of its next hop or, with none, of its table. */
function readDefaultRoute(tokens: readonly string[], tableFamily: AddressFamily): LineReading {
  if (containsPrefix(tokens.slice(1))) {
    return createFailure(SEVERAL_PREFIXES_MESSAGE);
  }
  const nextHop = tokens[findAddressIndex(tokens)];
  const family = nextHop ? getTokenFamily(nextHop) : tableFamily;
  return createReading(createPrefixOperand({ family, address: family.zero }, 0));
}

/** Reads a row of `ip route`, `route` or `netstat -r`. Returns null when `line` is not one. */
export function readLinuxRow(line: string, tableFamily: AddressFamily): LineReading | null {
  if (LOCAL_ROUTE_PATTERN.test(line)) {
    return createSkippedReading('Local table entry');
  }
  const netstatRow = NETSTAT_ROW_PATTERN.exec(line);
  if (!netstatRow && !IP_ROUTE_ROW_PATTERN.test(line) && !ROUTE_TYPE_PATTERN.test(line)) {
    return null;
  }
  const tokens = netstatRow
    ? netstatRow.slice(1)
    : splitTokens(line.replace(ROUTE_TYPE_PATTERN, ''));
  if (tokens[0] === 'default') {
    return readDefaultRoute(tokens, tableFamily);
  }
  return isAddressToken(tokens, 0)
    ? readDestination(tokens, operand => createReading(createHostOperand(operand)))
    : createFailure(NAMED_DESTINATION_MESSAGE);
}
