import { formatMask, formatWildcard } from '../address/ipv4Mask';
import { containsAddress, createPrefix } from '../address/prefix';
import { createFailure, createIncompleteFailure, createSuccess } from '../parseResult';
import {
  createHostOperand,
  type LineReading,
  type Operand,
  type PrefixOperand,
  type ResolvedOperand,
} from './lineReading';
import { isMaskLike, type MaskNotation, readOperand } from './operand';
import { isAddressToken, splitTokens } from './tokens';

const LIST_MARKER_PATTERN = /^(?:[-+]\s*|\d+[.)]\s+)/;
const MASK_LABEL_PATTERN = /\b(?:subnet |net)?mask\b:?|\bwildcard(?: bits)?\b:?/gi;
const NEXT_HOP_WORD_PATTERN = /^(?:via|next-?hop|gw|gateway):?$/i;
const NEGATION_WORD_PATTERN = /^(?:deny|except|exclud(?:e|ed|ing)|not|minus|without)$/i;
const CONNECTIVE_WORD_PATTERN = /^(?:and|hosts?:?)$/i;
const RANGE_WORD_PATTERN = /^(?:-|to|through|thru|\.{2,3}|…)$/i;

function isInsidePrefix(operand: Operand, { family, address, length }: PrefixOperand): boolean {
  const prefix = createPrefix(family, address, length);
  const lastAddress = operand.kind === 'range' ? operand.lastAddress : operand.address;
  return (
    operand.family === family &&
    containsAddress(family, prefix, operand.address) &&
    containsAddress(family, prefix, lastAddress)
  );
}

/** A spreadsheet row often repeats its prefix length as a mask or wildcard column. */
function isRepeatedMask(token: string, previous: Operand | undefined): boolean {
  return (
    previous?.kind === 'prefix' &&
    previous.family.name === 'IPv4' &&
    (token === formatMask(previous.length) || token === formatWildcard(previous.length))
  );
}

/**
 * A lone address is a host only on a line of addresses. Beside a prefix it is a gateway or
 * broadcast column if that prefix holds it, and ambiguous if not.
 */
function resolveOperands(operands: readonly Operand[], hasLabel: boolean): LineReading {
  const resolvedOperands: ResolvedOperand[] = [];
  const firstPrefix = operands.find(operand => operand.kind === 'prefix');
  let nearestPrefix = firstPrefix;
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
    const address = operand.family.format(operand.address);
    const hostSuffix = `/${operand.family.bitCount}`;
    if (isMaskLike(address)) {
      return createFailure(`${address} looks like a mask, but fits no address on this line`);
    }
    if (firstPrefix) {
      return createIncompleteFailure(
        `${address} could be a host or a next hop. Add ${hostSuffix} or remove it`
      );
    }
    if (hasLabel) {
      return createFailure(`${address} has no prefix length. Add one, or ${hostSuffix} for a host`);
    }
    resolvedOperands.push(createHostOperand(operand));
  }
  return createSuccess(resolvedOperands);
}

/** Reads every prefix, range and host in `tokens`. Other tokens are labels. */
export function readListTokens(tokens: readonly string[], notation: MaskNotation): LineReading {
  const operands: Operand[] = [];
  let hasLabel = false;
  let index = 0;
  while (index < tokens.length) {
    const token = tokens[index] ?? '';
    const previous = operands[operands.length - 1];
    if (!isAddressToken(tokens, index)) {
      const isBeforeAddress = isAddressToken(tokens, index + 1);
      if (NEGATION_WORD_PATTERN.test(token)) {
        return createFailure(`"${token}" makes this line ambiguous. List only what to include`);
      }
      if (previous && isBeforeAddress && RANGE_WORD_PATTERN.test(token)) {
        return createFailure('Write a range as first address - last address, with no lengths');
      }
      hasLabel ||= !CONNECTIVE_WORD_PATTERN.test(token);
      index +=
        isBeforeAddress && tokens[index + 2] !== '/' && NEXT_HOP_WORD_PATTERN.test(token) ? 2 : 1;
    } else if (tokens[index + 1] !== '/' && isRepeatedMask(token, previous)) {
      index++;
    } else {
      const match = readOperand(tokens, index, notation);
      if (!match.isValid) {
        return match;
      }
      operands.push(match.value.operand);
      index = match.value.nextIndex;
      if (tokens[index] === '/' && !isAddressToken(tokens, index + 1)) {
        return createFailure('A prefix has one length');
      }
    }
  }
  return operands.length > 0
    ? resolveOperands(operands, hasLabel)
    : createFailure('No address on this line');
}

/** Reads a line of a plain list, a spreadsheet or a JSON array. */
export function readListLine(line: string): LineReading {
  if (/^[\d.:]+$/.test(line) && !isAddressToken([line], 0)) {
    return createIncompleteFailure('Not a complete address');
  }
  if (!/[^\s!-/:-@[-`{-~]|::/.test(line)) {
    return { skipReason: 'Punctuation only' };
  }
  const text = line.replace(LIST_MARKER_PATTERN, '').replace(MASK_LABEL_PATTERN, ' ');
  return readListTokens(splitTokens(text), 'either');
}
