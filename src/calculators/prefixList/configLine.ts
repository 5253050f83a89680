import { collapseWhitespace } from '../normalizeText';
import { createFailure, createIncompleteFailure } from '../parseResult';
import { joinPatterns } from './joinPatterns';
import {
  createHostOperand,
  createReading,
  createSkippedReading,
  type LineReading,
  type LoneOperand,
  SEVERAL_PREFIXES_MESSAGE,
} from './lineReading';
import { inferNotation, type MaskNotation, readClassfulNetwork, readOperand } from './operand';
import {
  ALL_ZEROS,
  containsAddressToken,
  containsPrefix,
  countPrefixes,
  findAddressIndex,
  isAddressToken,
  splitTokens,
} from './tokens';

/** A command starts with a word, a prompt, or a sequence number and a word. */
const COMMAND_START_PATTERN = /^(?:\d+\s+)?[a-z$>[]/i;
/** "R1(config)#", "user@host:~$", "[root@host ~]#", or the ">" of a quoted message. */
const PROMPT_PATTERN = /^(?:\[[^\]]*\]|[\w@:~/.()-]*)[#>$] ?/;

// Patterns that skip a line are lowercase only, so a label such as "Show floor" hides no prefix.
const REMOVAL_PATTERN = joinPatterns([
  /^(?:no|undo|delete|deactivate|inactive:) [a-z]/,
  /^(?:sudo )?ip (?:-\w+ )?(?:route|addr|address) del/,
]);
const QUERY_PATTERN = joinPatterns([
  /^(?:do |run )?(?:sh|sho|show) [a-z]/,
  /^(?:sudo )?ip (?:-\w+ )?(?:r|ro|route) (?:show|list|get)\b/,
]);
const HEADING_PATTERN = joinPatterns(
  [
    /^(?:interface|router|route-map|address-family|vrf|exit\S*|end)(?: |$)/,
    /^(?:ip|ipv4|ipv6|standard ip) (?:access|prefix)[- ]list /,
  ],
  'i'
);

const LIST_NAME = '(?:(?:ipv?[46]? )?(?:access|prefix)-list \\S+ )?';
const ASA_LIST_TYPE = '(?:line \\d+ )?(standard |extended )?';
const SEQUENCE_NUMBER = '(?:seq(?:uence)? )?(?:\\d+ )?';
/** Everything before the action of an ACL or prefix-list entry. It can be empty. */
const ENTRY_HEAD_PATTERN = new RegExp(`^${LIST_NAME}${ASA_LIST_TYPE}${SEQUENCE_NUMBER}`, 'i');
const PERMIT_PATTERN = /^permit (?:host )?/i;
const DENY_PATTERN = /^deny /i;
const REMARK_PATTERN = /^(?:remark|description) /;
const ANY_PATTERN = /^any[46]?$/i;

const NETWORK_PATTERN = /^network (?=[\da-fA-F]*[.:])/;
/** Commands whose first operand is an address with a mask or a length. */
const MASKED_COMMAND_PATTERN = joinPatterns(
  [
    /^ipv?[46]? (?:route|address|summary-address) /,
    /^(?:aggregate-address|summary-address|area \S+ range) /,
    /^route (?!to )[a-z]\S* (?=[\d.]+ [\d.]+ )/, // ASA: an interface name comes first
  ],
  'i'
);
const MASK_KEYWORD_PATTERN = /^(?:mask|wildcard|bits)$/i;

/** Returns the tokens after `keywordPattern`, or null when `command` does not match it. */
function matchArguments(command: string, keywordPattern: RegExp): string[] | null {
  return keywordPattern.test(command)
    ? splitTokens(command.replace(keywordPattern, '')).filter(
        token => !MASK_KEYWORD_PATTERN.test(token)
      )
    : null;
}

function createMissingLengthFailure(): LineReading {
  return createIncompleteFailure('Add a prefix length or a mask');
}

/** Reads the first operand only: what follows it is a next hop, an area or an option. */
function readFirstOperand(
  tokens: readonly string[],
  notation: MaskNotation,
  readLoneAddress: (operand: LoneOperand) => LineReading
): LineReading {
  const match = readOperand(tokens, findAddressIndex(tokens), notation);
  if (!match.isValid) {
    return match;
  }
  const { operand, nextIndex } = match.value;
  if (containsPrefix(tokens.slice(nextIndex))) {
    return createFailure(SEVERAL_PREFIXES_MESSAGE);
  }
  return operand.kind === 'lone' ? readLoneAddress(operand) : createReading(operand);
}

function readPermitEntry(tokens: readonly string[], notation: MaskNotation): LineReading {
  if (ANY_PATTERN.test(tokens[0] ?? '')) {
    return createFailure('"any" matches every address. Remove the line or write a prefix');
  }
  // A standard entry is an address and at most a mask.
  const hasDestination =
    containsAddressToken(tokens.slice(2)) || tokens.some(token => ANY_PATTERN.test(token));
  if (!isAddressToken(tokens, 0) || hasDestination) {
    return createFailure(
      'An extended ACL entry has a source and a destination. List the one you need'
    );
  }
  return readFirstOperand(tokens, notation, operand => createReading(createHostOperand(operand)));
}

function readListEntry(command: string): LineReading | null {
  const [head = '', asaListType] = ENTRY_HEAD_PATTERN.exec(command) ?? [];
  const entry = command.slice(head.length);
  if (DENY_PATTERN.test(entry)) {
    return createSkippedReading('Deny entry');
  }
  if (REMARK_PATTERN.test(entry)) {
    return createSkippedReading('Comment');
  }
  const tokens = matchArguments(entry, PERMIT_PATTERN);
  return tokens && readPermitEntry(tokens, asaListType ? 'mask' : 'wildcard');
}

function readNetworkStatement(command: string): LineReading | null {
  const tokens = matchArguments(command, NETWORK_PATTERN);
  if (!tokens || !isAddressToken(tokens, 0)) {
    return null;
  }
  if (command.includes(' mask')) {
    return readFirstOperand(tokens, 'mask', createMissingLengthFailure);
  }
  // OSPF and EIGRP take a wildcard here; DHCP pools and ASA take a mask.
  const [address, argument = ''] = tokens;
  const notation = address === ALL_ZEROS ? 'either' : inferNotation(argument);
  // A number after the address may be a length, so the network is not classful.
  const readLoneAddress = /^\d/.test(argument) ? createMissingLengthFailure : readClassfulNetwork;
  return readFirstOperand(tokens, notation, readLoneAddress);
}

function readMaskedCommand(command: string): LineReading | null {
  const tokens = matchArguments(command, MASKED_COMMAND_PATTERN);
  return tokens && containsAddressToken(tokens)
    ? readFirstOperand(tokens, 'mask', createMissingLengthFailure)
    : null;
}

/** Reads a configuration command or a prompt. Returns null when `line` is neither. */
export function readConfigLine(line: string): LineReading | null {
  if (!COMMAND_START_PATTERN.test(line)) {
    return null;
  }
  const hasPrompt = PROMPT_PATTERN.test(line);
  const command = collapseWhitespace(line).replace(PROMPT_PATTERN, '');
  if (REMOVAL_PATTERN.test(command)) {
    return createSkippedReading('Removes configuration');
  }
  if (QUERY_PATTERN.test(command)) {
    // With its line breaks lost, the output is on the command's line.
    return countPrefixes(splitTokens(command)) > 1
      ? createFailure(SEVERAL_PREFIXES_MESSAGE)
      : createSkippedReading('Prompt');
  }
  const reading =
    readListEntry(command) ?? readNetworkStatement(command) ?? readMaskedCommand(command);
  if (reading || containsAddressToken(splitTokens(command))) {
    return reading;
  }
  if (HEADING_PATTERN.test(command)) {
    return createSkippedReading('Configuration heading');
  }
  return hasPrompt ? createSkippedReading('Prompt') : null;
}
