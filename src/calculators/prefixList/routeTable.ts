import type { AddressFamily } from '../address/addressFamily';
import { ipv4 } from '../address/ipv4';
import { getClassfulLength } from '../address/ipv4Class';
import { ipv6 } from '../address/ipv6';
import { createFailure } from '../parseResult';
import {
  createHostOperand,
  createPrefixOperand,
  createReading,
  type LineReading,
  type LoneOperand,
  type PrefixOperand,
} from './lineReading';
import { readListTokens } from './listLine';
import { readClassfulNetwork, readOperand } from './operand';
import { findAddressIndex, isAddressToken, splitTokens } from './tokens';

export type TableKind = 'router' | 'bgp' | 'iproute' | 'netstat';

const TABLE_PATTERNS: readonly (readonly [TableKind, RegExp])[] = [
  [
    'bgp',
    /Network[ \t]+Next ?Hop[ \t]+Metric|^[ \t]*[VIN]?[*rsdh] ?[>a-z ].*\d[ \t]+[ie?][ \t]*$/m,
  ],
  [
    'router',
    /\[\d+\/\d+\](?:,| via|[ \t]*$)|\[[A-Za-z][\w-]*\/\d|is (?:directly connected|(?:variably )?subnetted)|ubest\/mbest/m,
  ],
  ['netstat', /Destination[ \t]+Gateway[ \t]+Genmask/],
  ['iproute', /^[ \t]*(?:[a-z]+ )?(?:default|[\da-f]*[.:]\S*) (?:via \S+ )?dev \S/m],
];

/** Everything from the distance, next hop or interface onward. */
const NEXT_HOP_PATTERN =
  /(?:\[[\w-]+\/\d|\b(?:via|is directly|is a summary|ubest|dev|proto|metric|nexthop)\b|^[>\s]*to\b).*/;
const PAGER_PATTERN = /<?-{2,3} ?\(?more(?: \d+%)?\)? ?-{2,3}>?/i;
const LOCAL_ROUTE_PATTERN = /^(?:local|broadcast|multicast|anycast) /;
const ROUTE_TYPE_PATTERN = /^(?:unicast|unreachable|blackhole|prohibit|throw) /;
/** BGP status letters that touch the network, as in "*>i10.2.0.0/16". */
const JOINED_STATUS_PATTERN = /^([^\d:]*[*>=| ])?[a-z]{1,3}(?=\d+\.\d|[\dA-Fa-f]{4}:|::)/;

const NO_DESTINATION = { skipReason: 'No destination' };

export function detectTableKind(text: string): TableKind | null {
  return TABLE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

function extractDestinationTokens(line: string, kind: TableKind): string[] {
  const head = line.replace(NEXT_HOP_PATTERN, '').replace(ROUTE_TYPE_PATTERN, '');
  if (kind === 'netstat') {
    return splitTokens(head.replace(/^(\S+)\s+\S+\s+(\S+)\s+[U!].*/, '$1 $2'));
  }
  return splitTokens(kind === 'bgp' ? head.replace(JOINED_STATUS_PATTERN, '$1 ') : head);
}

/** A BGP row has no word before its next hop, which is the first later address with no length. */
function removeBgpAttributes(tokens: readonly string[]): readonly string[] {
  const nextHopIndex = tokens.findIndex(
    (token, index) =>
      index > 0 && (token === '-' || isAddressToken(tokens, index)) && tokens[index + 1] !== '/'
  );
  return nextHopIndex < 0 ? tokens : tokens.slice(0, nextHopIndex);
}

/** IOS omits the length of each route under a header such as "172.16.0.0/24 is subnetted". */
function inheritLength(operand: LoneOperand, header: PrefixOperand | null): LineReading {
  if (header && typeof header.address === 'number' && typeof operand.address === 'number') {
    const classfulLength = getClassfulLength(header.address) ?? header.length;
    if (ipv4.countCommonBits(header.address, operand.address) >= classfulLength) {
      return createReading(createPrefixOperand(operand, header.length));
    }
  }
  return createFailure('No prefix length. Add one, or paste its "is subnetted" line too');
}

function readSubnettedHeader(line: string): PrefixOperand | null {
  const match = line.includes('variably') ? null : readOperand(splitTokens(line), 0, 'mask');
  return match?.isValid && match.value.operand.kind === 'prefix' ? match.value.operand : null;
}

function detectFamily(text: string): AddressFamily | null {
  const match = /::|\d\.\d+\.\d/.exec(text);
  return match && (match[0] === '::' ? ipv6 : ipv4);
}

/** Returns a reader for the lines of one table. It must be called in line order. */
export function createTableReader(kind: TableKind, text: string): (line: string) => LineReading {
  const tableFamily = detectFamily(text) ?? ipv4;
  let subnettedHeader: PrefixOperand | null = null;

  /** `tokens` starts at an address that has neither a length nor a mask. */
  function readLoneDestination(tokens: readonly string[]): LineReading {
    const match = readOperand(tokens.slice(0, 1), 0, 'mask');
    if (!match.isValid) {
      return createFailure(match.message);
    }
    const operand: LoneOperand = { ...match.value.operand, kind: 'lone' };
    if (kind === 'bgp' && isAddressToken(tokens, 1)) {
      return readClassfulNetwork(operand);
    }
    if (kind === 'bgp' && (tokens.length > 1 || operand.family === ipv6)) {
      return { skipReason: 'Next hop' };
    }
    if (tokens.length > 1) {
      return createFailure('Could be a destination or a next hop. Add a prefix length');
    }
    return kind === 'iproute'
      ? createReading(createHostOperand(operand))
      : inheritLength(operand, subnettedHeader);
  }

  return rawLine => {
    const line = rawLine.replace(PAGER_PATTERN, '').trim();
    if (/is (?:variably )?subnetted/.test(line)) {
      subnettedHeader = readSubnettedHeader(line);
      return { skipReason: 'Table heading' };
    }
    if (LOCAL_ROUTE_PATTERN.test(line)) {
      return { skipReason: 'Local table entry' };
    }
    const tokens = extractDestinationTokens(line, kind);
    if (tokens[0] === 'default' && (kind === 'iproute' || kind === 'netstat')) {
      const family = detectFamily(line) ?? tableFamily;
      return createReading(createPrefixOperand({ family, address: family.zero }, 0));
    }
    const addressIndex = findAddressIndex(tokens);
    if (addressIndex < 0) {
      return NO_DESTINATION;
    }
    const operandTokens = tokens.slice(addressIndex);
    if (
      operandTokens[1] === '/' ||
      (kind !== 'bgp' && operandTokens[1]?.match(/^(?:0|128|192|2\d\d)\./))
    ) {
      return readListTokens(
        kind === 'bgp' ? removeBgpAttributes(operandTokens) : operandTokens,
        'mask'
      );
    }
    if (operandTokens[0]?.startsWith('255.')) {
      return createFailure('The destination is a name. Replace it with its address');
    }
    // Route codes have at most three letters, so a longer word marks a heading.
    const isHeading = tokens.slice(0, addressIndex).some(token => /[a-z]{4}/i.test(token));
    return isHeading ? NO_DESTINATION : readLoneDestination(operandTokens);
  };
}
