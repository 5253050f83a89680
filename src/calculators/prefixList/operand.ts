import { ipv4 } from '../address/ipv4';
import { getClassfulLength } from '../address/ipv4Class';
import { parseMask, parseWildcard } from '../address/ipv4Mask';
import { parsePrefixLength } from '../address/prefix';
import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseResult,
} from '../parseResult';
import {
  createPrefixOperand,
  createReading,
  type LineReading,
  type LoneOperand,
  type Operand,
} from './lineReading';
import { ALL_ZEROS, getTokenFamily, isAddressToken, isMaskLike } from './tokens';

/** How the dotted value after an address is written. */
export type MaskNotation = 'mask' | 'wildcard' | 'either';

interface OperandMatch {
  operand: Operand;
  /** The index of the first token after the operand. */
  nextIndex: number;
}

const ALL_ONES = '255.255.255.255';

/** A mask starts with a one bit and a wildcard with a zero bit, /0 and /32 aside. */
export function inferNotation(dottedText: string): MaskNotation {
  return Number.parseInt(dottedText, 10) >= 128 ? 'mask' : 'wildcard';
}

/** True for a value that is a mask even when a slash follows it, as in "255.255.255.0 (/24)". */
export function isCertainMask(token: string): boolean {
  return token.startsWith('255.') && token !== ALL_ONES;
}

export function hasHostBits({ family, address }: Operand, length: number): boolean {
  return family.clearHostBits(address, length) !== address;
}

function parseDottedLength(
  { address }: LoneOperand,
  text: string,
  notation: MaskNotation
): ParseResult<number> {
  if (notation === 'either' && address === 0 && (text === ALL_ZEROS || text === ALL_ONES)) {
    return createSuccess(0);
  }
  const isAmbiguous =
    (notation === 'either' && text === ALL_ZEROS) ||
    (notation === 'wildcard' && text === ALL_ONES && address !== 0);
  if (isAmbiguous) {
    return createFailure(`${text} could be a mask or a wildcard. Write /0 or /32`);
  }
  const resolvedNotation = notation === 'either' ? inferNotation(text) : notation;
  return resolvedNotation === 'mask' ? parseMask(text) : parseWildcard(text);
}

function parseLength(start: LoneOperand, text: string, notation: MaskNotation) {
  return start.family === ipv4 && text.includes('.')
    ? parseDottedLength(start, text, notation)
    : parsePrefixLength(start.family, text);
}

function matchPrefix(
  start: LoneOperand,
  length: ParseResult<number>,
  nextIndex: number
): ParseResult<OperandMatch> {
  return length.isValid
    ? createSuccess({ operand: createPrefixOperand(start, length.value), nextIndex })
    : length;
}

function matchRange(
  start: LoneOperand,
  endText: string,
  nextIndex: number
): ParseResult<OperandMatch> {
  const end = start.family.parse(endText);
  if (!end.isValid) {
    return { ...end, message: `End of the range: ${end.message}` };
  }
  // A range to the last address, such as 224.0.0.0 - 255.255.255.255, starts on a /8 boundary.
  if (isCertainMask(endText) || (endText === ALL_ONES && hasHostBits(start, 8))) {
    return createFailure(`${endText} could be a mask or the end of a range. Remove the dash`);
  }
  if (end.value < start.address) {
    return createIncompleteFailure('The range ends before it starts');
  }
  return createSuccess({ operand: { ...start, kind: 'range', lastAddress: end.value }, nextIndex });
}

/** Reads the address at `tokens[index]` with the length, mask or range end that follows it. */
export function readOperand(
  tokens: readonly string[],
  index: number,
  notation: MaskNotation
): ParseResult<OperandMatch> {
  const token = tokens[index] ?? '';
  const family = getTokenFamily(token);
  const address = family.parse(token);
  if (!address.isValid) {
    // Only the last token can be completed by further input.
    return index === tokens.length - 1 ? address : createFailure(address.message);
  }
  const start: LoneOperand = { kind: 'lone', family, address: address.value };
  const second = tokens[index + 1] ?? '';
  const third = tokens[index + 2] ?? '';
  if (second === '/') {
    return matchPrefix(start, parseLength(start, third, notation), index + 3);
  }
  if (second === '-' || (second === 'to' && isAddressToken(tokens, index + 2))) {
    return matchRange(start, third, index + 3);
  }
  const canBeMask = isAddressToken(tokens, index + 1) && (third !== '/' || isCertainMask(second));
  if (family === ipv4 && canBeMask) {
    if (notation !== 'either' || isMaskLike(second)) {
      return matchPrefix(start, parseDottedLength(start, second, notation), index + 2);
    }
    // A value such as 224.0.0.0 is both a valid mask and a valid address.
    if (parseMask(second).isValid || parseWildcard(second).isValid) {
      return createFailure(`${second} could be an address or a mask. Write a prefix length`);
    }
  }
  return createSuccess({ operand: start, nextIndex: index + 1 });
}

/** Returns the classful length of `operand`, or null when it is not a classful network. */
export function getClassfulNetworkLength(operand: LoneOperand): number | null {
  if (typeof operand.address !== 'number') {
    return null;
  }
  const length = operand.address === 0 ? 0 : getClassfulLength(operand.address);
  return length === null || hasHostBits(operand, length) ? null : length;
}

/** Gives a lone address its classful length, as `network` and a BGP table do. */
export function readClassfulNetwork(operand: LoneOperand): LineReading {
  const length = getClassfulNetworkLength(operand);
  return length === null
    ? createIncompleteFailure('Not a classful network. Add a prefix length or a mask')
    : createReading(createPrefixOperand(operand, length));
}
