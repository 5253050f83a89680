import type { Address, AddressFamily } from '../address/addressFamily';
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
import { getTokenFamily, isAddressToken } from './tokens';

/** How the dotted value after an address is written. */
export type MaskNotation = 'mask' | 'wildcard' | 'either';

interface OperandMatch {
  operand: Operand;
  nextIndex: number;
}

const ALL_ZEROS = '0.0.0.0';
const ALL_ONES = '255.255.255.255';

/** True for a dotted value in 0.0.0.0/8 or 240.0.0.0/4, where no host or network lives. */
export function isMaskLike(token: string): boolean {
  return /^(?:0|24\d|25[0-5])\.\d+\./.test(token);
}

function parseDottedLength(address: Address, text: string, notation: MaskNotation) {
  if (notation === 'mask') {
    return parseMask(text);
  }
  if (address === 0 && (text === ALL_ZEROS || text === ALL_ONES)) {
    return createSuccess(0);
  }
  if (notation === 'wildcard') {
    return text === ALL_ONES
      ? createFailure(`${ALL_ONES} could be a mask or a wildcard. Write /32 or /0`)
      : parseWildcard(text);
  }
  if (text === ALL_ZEROS) {
    return createFailure(`${ALL_ZEROS} could be a mask or a wildcard. Write /0 or /32`);
  }
  return Number.parseInt(text, 10) < 128 ? parseWildcard(text) : parseMask(text);
}

/** In a list, a value such as 224.0.0.0 is both a valid mask and a valid address. */
function isAddressOrMask(token: string): boolean {
  return !isMaskLike(token) && (parseMask(token).isValid || parseWildcard(token).isValid);
}

function readRangeEnd(family: AddressFamily, address: Address, text: string): ParseResult<Operand> {
  const lastAddress = family.parse(text);
  if (!lastAddress.isValid) {
    return { ...lastAddress, message: `End of the range: ${lastAddress.message}` };
  }
  if (text.startsWith('255.') && text !== ALL_ONES) {
    return createFailure(`${text} could be a mask or the end of a range. Remove the dash`);
  }
  return lastAddress.value < address
    ? createIncompleteFailure('The range ends before it starts')
    : createSuccess({ kind: 'range', family, address, lastAddress: lastAddress.value });
}

/** Reads the address at `tokens[index]` with the length, mask or range end that follows it. */
export function readOperand(
  tokens: readonly string[],
  index: number,
  notation: MaskNotation
): ParseResult<OperandMatch> {
  const token = tokens[index] ?? '';
  const family = getTokenFamily(token);
  const parsedAddress = family.parse(token);
  if (!parsedAddress.isValid) {
    return index === tokens.length - 1 ? parsedAddress : createFailure(parsedAddress.message);
  }
  const address = parsedAddress.value;
  const lone: LoneOperand = { kind: 'lone', family, address };
  const matchLength = (length: ParseResult<number>, nextIndex: number) =>
    length.isValid
      ? createSuccess({ operand: createPrefixOperand(lone, length.value), nextIndex })
      : length;

  const second = tokens[index + 1] ?? '';
  const third = tokens[index + 2] ?? '';
  if (second === '/') {
    const isDotted = family === ipv4 && third.includes('.');
    const length = isDotted
      ? parseDottedLength(address, third, notation)
      : parsePrefixLength(family, third);
    return matchLength(length, index + 3);
  }
  if (second === '-' || (second === 'to' && isAddressToken(tokens, index + 2))) {
    const range = readRangeEnd(family, address, third);
    return range.isValid ? createSuccess({ operand: range.value, nextIndex: index + 3 }) : range;
  }
  if (family === ipv4 && isAddressToken(tokens, index + 1) && third !== '/') {
    if (notation !== 'either' || isMaskLike(second)) {
      return matchLength(parseDottedLength(address, second, notation), index + 2);
    }
    if (isAddressOrMask(second)) {
      return createFailure(`${second} could be an address or a mask. Write a prefix length`);
    }
  }
  return createSuccess({ operand: lone, nextIndex: index + 1 });
}

/** Gives a lone address its classful length, as `network` and a BGP table do. */
export function readClassfulNetwork(operand: LoneOperand): LineReading {
  const { address } = operand;
  if (typeof address === 'number') {
    const length = address === 0 ? 0 : getClassfulLength(address);
    if (length !== null && ipv4.clearHostBits(address, length) === address) {
      return createReading(createPrefixOperand(operand, length));
    }
  }
  return createIncompleteFailure('Not a classful network. Add a prefix length or a mask');
}
