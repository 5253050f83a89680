import { ipv4 } from '../address/ipv4';
import { getClassfulLength } from '../address/ipv4Class';
import { ipv6 } from '../address/ipv6';
import { collapseWhitespace } from '../normalizeText';
import { createFailure } from '../parseResult';
import { readLoneBgpAddress, separateBgpStatus } from './bgpRow';
import { joinPatterns } from './joinPatterns';
import {
  createPrefixOperand,
  createReading,
  createSkippedReading,
  type LineReading,
  type LoneOperand,
  type PrefixOperand,
  SEVERAL_PREFIXES_MESSAGE,
} from './lineReading';
import { readLinuxRow } from './linuxRow';
import { hasHostBits, readOperand } from './operand';
import {
  AMBIGUOUS_ADDRESS_MESSAGE,
  readDestination,
  TRUNCATED_ROW_MESSAGE,
} from './tableDestination';
import { DETAIL_START_PATTERN, EVPN_ROUTE_PATTERN, type TableKind } from './tableKind';
import {
  containsAddressToken,
  containsPrefix,
  countPrefixes,
  findAddressIndex,
  splitTokens,
} from './tokens';

/** Everything from the distance or the next hop onward. */
const NEXT_HOP_PATTERN = joinPatterns([
  /\[[\w-]+\/\d.*/, // Distance and metric, or protocol and preference
  /\b(?:via|[Nn]ext[ -]?hop)\b.*/,
  /^(?:> ?)?to .*|(?:^| )>\d.*/, // Junos
]);
const ROUTER_ROW_PATTERN = /\[\d+\/\d+\]|is directly connected,/;
const SUBNETTED_HEADER_PATTERN = /is (?:variably )?subnetted|known subnets/;
/** Lines that quote an address that is not a destination. */
const HEADING_PATTERN = joinPatterns(
  [
    /gateway (?:of last resort|is)|router[ -]?id|route distinguisher|^aggregator/,
    /\b(?:peer|neighbor) \S+(?: routes| in VRF|$)/,
  ],
  'i'
);
/** Lines that quote one prefix that is not a destination. */
const QUOTED_PREFIX_PATTERN = joinPatterns([
  SUBNETTED_HEADER_PATTERN,
  /^KRT |Originating RIB|path from /, // A detailed entry refers to other routes
]);
const DETAIL_END_PATTERN = /^Network Next/;
/** A route distinguisher joined to an IPv4 prefix, or after a prefix. */
const ROUTE_DISTINGUISHER_PATTERN = /(?:^| )[\d.]+:\d+:(?=\d+\.\d)|, Route Distinguisher.*/;
/** The start of "is subnetted" or "is variably subnetted". */
const TRUNCATED_HEADER_PATTERN = /\/\d+ is(?: s\w*| v\w*(?: s\w*)?)?$/;
const ROUTE_CODE_PATTERN = /^[a-z][a-z\d%+]{0,2}$|^[#%+?]$/i;
const FIRST_ADDRESS_PATTERN = /::|\d\.\d+\.\d/;

/** What earlier lines say about the next one. */
interface TableState {
  kind: TableKind;
  /** From a header such as "172.16.0.0/24 is subnetted", under which IOS omits each length. */
  subnettedHeader: PrefixOperand | null;
  /** Below a line such as "Routing entry for 10.1.0.0/24", lone addresses are attributes. */
  isInsideDetail: boolean;
}

function readSubnettedHeader(line: string): PrefixOperand | null {
  const tokens = splitTokens(line);
  const match = readOperand(tokens, findAddressIndex(tokens), 'mask');
  const operand = match.isValid && !line.includes('variably') ? match.value.operand : null;
  return operand?.kind === 'prefix' ? operand : null;
}

/** A header covers the subnets of its own classful network. */
function inheritLength(operand: LoneOperand, header: PrefixOperand | null): LineReading {
  if (header && typeof header.address === 'number' && typeof operand.address === 'number') {
    const classfulLength = getClassfulLength(header.address) ?? header.length;
    const isCovered = ipv4.countCommonBits(header.address, operand.address) >= classfulLength;
    if (isCovered && !hasHostBits(operand, header.length)) {
      return createReading(createPrefixOperand(operand, header.length));
    }
  }
  return createFailure('No prefix length. Add one, or paste its "is subnetted" line too');
}

/** Reads a line whose first address stands before any next-hop marker. */
function readRow(line: string, state: TableState): LineReading {
  const lineTokens = splitTokens(line);
  const addressIndex = findAddressIndex(lineTokens);
  const codes = lineTokens.slice(0, addressIndex);
  const tokens = lineTokens.slice(addressIndex);
  const hasOnlyCodes = codes.every(code => ROUTE_CODE_PATTERN.test(code));
  const isRouterRow = ROUTER_ROW_PATTERN.test(line);
  if (state.isInsideDetail && !isRouterRow && !containsPrefix(tokens)) {
    return createSkippedReading('Route detail');
  }
  if (TRUNCATED_HEADER_PATTERN.test(line)) {
    return createFailure(TRUNCATED_ROW_MESSAGE);
  }
  return readDestination(tokens, operand => {
    if (hasOnlyCodes && state.kind === 'bgp' && !isRouterRow) {
      return readLoneBgpAddress(operand, tokens);
    }
    return hasOnlyCodes && codes.length > 0
      ? inheritLength(operand, state.subnettedHeader)
      : createFailure(AMBIGUOUS_ADDRESS_MESSAGE);
  });
}

function updateState(line: string, state: TableState): void {
  if (SUBNETTED_HEADER_PATTERN.test(line)) {
    state.subnettedHeader = readSubnettedHeader(line);
    state.isInsideDetail = false;
  } else if (DETAIL_START_PATTERN.test(line)) {
    state.isInsideDetail = true;
  } else if (DETAIL_END_PATTERN.test(line)) {
    state.isInsideDetail = false;
  }
}

function readTableLine(line: string, state: TableState): LineReading {
  if (EVPN_ROUTE_PATTERN.test(line)) {
    return createFailure('An EVPN route, not an IP prefix');
  }
  const lineWithoutDistinguisher = line.replace(ROUTE_DISTINGUISHER_PATTERN, ' ');
  const row =
    state.kind === 'bgp' ? separateBgpStatus(lineWithoutDistinguisher) : lineWithoutDistinguisher;
  const prefixCount = countPrefixes(splitTokens(row));
  if (QUOTED_PREFIX_PATTERN.test(row)) {
    return prefixCount > 1
      ? createFailure(SEVERAL_PREFIXES_MESSAGE)
      : createSkippedReading('Table heading');
  }
  if (prefixCount === 0 && HEADING_PATTERN.test(row)) {
    return createSkippedReading('Table heading');
  }
  if (containsAddressToken(splitTokens(row.replace(NEXT_HOP_PATTERN, '')))) {
    return readRow(row, state);
  }
  return prefixCount > 0
    ? createFailure('The prefix on this line follows a next hop. Put it on its own line')
    : createSkippedReading('No destination');
}

/** Returns a reader for the lines of one table. It must be called in line order. */
export function createTableReader(
  kind: TableKind,
  lines: readonly string[]
): (line: string) => LineReading {
  const family = FIRST_ADDRESS_PATTERN.exec(lines.join(' '))?.[0] === '::' ? ipv6 : ipv4;
  const state: TableState = { kind, subnettedHeader: null, isInsideDetail: false };
  return rawLine => {
    const line = collapseWhitespace(rawLine);
    updateState(line, state);
    return readLinuxRow(line, family) ?? readTableLine(line, state);
  };
}
