import { formatMask, formatWildcard } from '../address/ipv4Mask';
import { containsAddress, createPrefix } from '../address/prefix';
import { createFailure, createIncompleteFailure, createSuccess } from '../parseResult';
import { joinPatterns } from './joinPatterns';
import { checkLabel, countLabelTokens, isConnectiveWord } from './label';
import {
  createHostOperand,
  createSkippedReading,
  type LineReading,
  type LoneOperand,
  type Operand,
  type PrefixOperand,
  type ResolvedOperand,
} from './lineReading';
import { isCertainMask, readOperand } from './operand';
import { containsAddressToken, isAddressToken, isMaskLike, splitTokens } from './tokens';

const LIST_MARKER_PATTERN = /^(?:[-+]|\d+[.)]\s)/;
const MASK_LABEL_PATTERN = /\b(?:subnet mask|netmask|mask|wildcard(?: bits| mask)?)\b:?/;
const DECORATION_PATTERN = joinPatterns([LIST_MARKER_PATTERN, MASK_LABEL_PATTERN], 'gi');
const PUNCTUATION_ONLY_PATTERN = /^[\s!-/:-@[-`{-~]*$/;
const PARTIAL_ADDRESS_PATTERN = /^[\d.:]+$/;

function isPrefixOperand(operand: Operand): operand is PrefixOperand {
  return operand.kind === 'prefix';
}

function isInsidePrefix(operand: Operand, { family, address, length }: PrefixOperand): boolean {
  const prefix = createPrefix(family, address, length);
  const lastAddress = operand.kind === 'range' ? operand.lastAddress : operand.address;
  return (
    operand.family === family &&
    containsAddress(family, prefix, operand.address) &&
    containsAddress(family, prefix, lastAddress)
  );
}

/** Counts the tokens at `index` that repeat the length of `previous` as "/24", mask or wildcard. */
function countRepeatedLengthTokens(
  tokens: readonly string[],
  index: number,
  previous: Operand | undefined
): number {
  if (previous?.kind !== 'prefix') {
    return 0;
  }
  const token = tokens[index] ?? '';
  if (token === '/') {
    return tokens[index + 1] === String(previous.length) ? 2 : 0;
  }
  const isRepeated =
    previous.family.name === 'IPv4' &&
    (token === formatMask(previous.length) || token === formatWildcard(previous.length));
  return isRepeated && (tokens[index + 1] !== '/' || isCertainMask(token)) ? 1 : 0;
}

/** Returns the failure when `operand` is not certain to be a host. */
function checkHost(operand: LoneOperand, hasPrefix: boolean, hasLabel: boolean) {
  const address = operand.family.format(operand.address);
  const hostSuffix = `/${operand.family.bitCount}`;
  if (isMaskLike(address)) {
    return createFailure(`${address} looks like a mask, but fits no address on this line`);
  }
  if (hasPrefix) {
    return createIncompleteFailure(
      `${address} could be a host or a next hop. Add ${hostSuffix} or remove it`
    );
  }
  return hasLabel
    ? createFailure(`${address} has no prefix length. Add one, or ${hostSuffix} for a host`)
    : null;
}

/**
 * A lone address is a host only on a line of addresses. Beside a prefix it is a gateway or
 * broadcast column if that prefix holds it, and ambiguous if not.
 */
function resolveOperands(operands: Operand[], hasLabel: boolean): LineReading {
  if (operands.every(isPrefixOperand)) {
    return createSuccess(operands);
  }
  const resolvedOperands: ResolvedOperand[] = [];
  let nearestPrefix = operands.find(isPrefixOperand);
  for (const operand of operands) {
    if (operand.kind === 'prefix') {
      nearestPrefix = operand;
    } else if (nearestPrefix && isInsidePrefix(operand, nearestPrefix)) {
      continue;
    }
    if (operand.kind !== 'lone') {
      resolvedOperands.push(operand);
      continue;
    }
    const failure = checkHost(operand, nearestPrefix !== undefined, hasLabel);
    if (failure) {
      return failure;
    }
    resolvedOperands.push(createHostOperand(operand));
  }
  return createSuccess(resolvedOperands);
}

function readLineWithoutOperands(line: string, tokens: readonly string[]): LineReading {
  if (PARTIAL_ADDRESS_PATTERN.test(line)) {
    return createIncompleteFailure('Not a complete address');
  }
  if (PUNCTUATION_ONLY_PATTERN.test(line)) {
    return createSkippedReading('Punctuation only');
  }
  return containsAddressToken(tokens)
    ? createFailure('This address is a next hop. Add its destination')
    : createFailure('No address on this line');
}

/** Reads a line of a plain list, a spreadsheet or a JSON array. Other words on it are labels. */
export function readListLine(line: string): LineReading {
  const tokens = splitTokens(line.replace(DECORATION_PATTERN, ' '));
  const operands: Operand[] = [];
  let previous: Operand | undefined;
  let hasLabel = false;
  let operandEndIndex = -1;
  let index = 0;
  while (index < tokens.length) {
    const repeatedTokenCount = countRepeatedLengthTokens(tokens, index, previous);
    if (repeatedTokenCount > 0) {
      index += repeatedTokenCount;
      operandEndIndex = index;
    } else if (isAddressToken(tokens, index)) {
      const match = readOperand(tokens, index, 'either');
      if (!match.isValid) {
        return match;
      }
      previous = match.value.operand;
      operands.push(previous);
      index = match.value.nextIndex;
      operandEndIndex = index;
    } else {
      const failure = checkLabel(tokens, index, operandEndIndex);
      if (failure) {
        return failure;
      }
      hasLabel ||= !isConnectiveWord(tokens[index] ?? '');
      index += countLabelTokens(tokens, index);
    }
  }
  return operands.length > 0
    ? resolveOperands(operands, hasLabel)
    : readLineWithoutOperands(line, tokens);
}
