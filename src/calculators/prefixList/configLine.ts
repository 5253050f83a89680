import { createFailure, createIncompleteFailure } from '../parseResult';
import {
  createHostOperand,
  createReading,
  type LineReading,
  type LoneOperand,
} from './lineReading';
import { type MaskNotation, readClassfulNetwork, readOperand } from './operand';
import { findAddressIndex, isAddressToken, splitTokens } from './tokens';

const SKIP_RULES = [
  {
    pattern: /^(?:no|undo|delete|deactivate) [a-z]|^ip (?:-[46] )?route del/i,
    skipReason: 'Removes configuration',
  },
  { pattern: /^(?:\S+[#>$] ?)?(?:sh|sho|show) [a-z]|^\S+[#>$]$|^\S*\$ /i, skipReason: 'Prompt' },
  {
    pattern:
      /^(?!.*::)(?:interface|router|address-family|vrf|exit\S*|end|ipv?[46]? (?:access|prefix)-list|standard ip access list)(?: [\w/:-]+(?:\.\d+)?){0,3}$/i,
    skipReason: 'Configuration heading',
  },
];

const LIST_ENTRY_PATTERN =
  /^(?:(?:ipv?[46]? )?(?:access|prefix)-list \S+ )?(?:line \d+ )?(standard |extended )?(?:seq(?:uence)? )?(?:\d+ )?(permit|deny|remark|description) (.*)/i;
const NETWORK_PATTERN = /^network (?=[\da-f:]*[.:])(.*)/;
/** Commands whose first operand is an address with a mask or a length. */
const MASKED_COMMAND_PATTERN =
  /^(?:ipv?[46]? (?:route|address|summary-address)|route (?!to\b)[a-z]\S*(?= [\d.]+ [\d.]+ )|(?:aggregate|summary)-address|area \S+ range) (.*)/i;

function splitArguments(text: string): string[] {
  return splitTokens(text).filter(token => !/^(?:mask|wildcard|bits)$/i.test(token));
}

/** Reads the first operand only: what follows it is a next hop, an area or an option. */
function readFirstOperand(
  tokens: readonly string[],
  notation: MaskNotation,
  readLoneAddress: (operand: LoneOperand) => LineReading
): LineReading {
  const index = findAddressIndex(tokens);
  if (index < 0) {
    return createFailure('No address in this command');
  }
  const match = readOperand(tokens, index, notation);
  if (!match.isValid) {
    return match;
  }
  const { operand } = match.value;
  return operand.kind === 'lone' ? readLoneAddress(operand) : createReading(operand);
}

function readPermitEntry(argumentText: string, notation: MaskNotation): LineReading {
  const tokens = splitArguments(argumentText.replace(/^host /i, ''));
  if (/^any[46]?$/i.test(tokens[0] ?? '')) {
    return createFailure('"any" matches every address. Remove the line or write a prefix');
  }
  const match = isAddressToken(tokens, 0) ? readOperand(tokens, 0, notation) : null;
  const hasDestination =
    match?.isValid &&
    (findAddressIndex(tokens, match.value.nextIndex) >= 0 || tokens.includes('any'));
  if (!match || hasDestination) {
    return createFailure(
      'An extended ACL entry has a source and a destination. List the one you need'
    );
  }
  return readFirstOperand(tokens, notation, operand => createReading(createHostOperand(operand)));
}

function readNetworkStatement(argumentText: string): LineReading {
  const tokens = splitArguments(argumentText);
  if (/\bmask\b/i.test(argumentText)) {
    return readFirstOperand(tokens, 'mask', requireLength);
  }
  // OSPF and EIGRP take a wildcard here; DHCP pools and ASA take a mask.
  const isMask =
    /^(?:25[245]|24[08]|224|192|128)\./.test(tokens[1] ?? '') && tokens[0] !== '0.0.0.0';
  const hasTrailingNumber = /^\d+$/.test(tokens[1] ?? '');
  const readLoneAddress = hasTrailingNumber ? requireLength : readClassfulNetwork;
  return readFirstOperand(tokens, isMask ? 'mask' : 'wildcard', readLoneAddress);
}

function requireLength(): LineReading {
  return createIncompleteFailure('Add a prefix length or a mask');
}

/** Reads a configuration command. Returns null when `line` is not one. */
export function readConfigLine(line: string): LineReading | null {
  const command = line.replace(/\s+/g, ' ');
  const listEntry = LIST_ENTRY_PATTERN.exec(command);
  if (listEntry) {
    const [, asaListType, action = '', argumentText = ''] = listEntry;
    if (action.toLowerCase() === 'permit') {
      return readPermitEntry(argumentText, asaListType ? 'mask' : 'wildcard');
    }
    return { skipReason: action.toLowerCase() === 'deny' ? 'Deny entry' : 'Comment' };
  }
  const networkArguments = NETWORK_PATTERN.exec(command)?.[1];
  if (networkArguments) {
    return readNetworkStatement(networkArguments);
  }
  const skipRule = SKIP_RULES.find(({ pattern }) => pattern.test(command));
  if (skipRule) {
    return { skipReason: skipRule.skipReason };
  }
  const maskedArguments = MASKED_COMMAND_PATTERN.exec(command)?.[1];
  return maskedArguments && findAddressIndex(splitArguments(maskedArguments)) >= 0
    ? readFirstOperand(splitArguments(maskedArguments), 'mask', requireLength)
    : null;
}
