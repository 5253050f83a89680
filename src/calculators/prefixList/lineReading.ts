import type { Address, AddressFamily } from '../address/addressFamily';
import { createSuccess, type ParseResult } from '../parseResult';

export const SEVERAL_PREFIXES_MESSAGE =
  'This line has more than one prefix. Put each on its own line';

interface OperandBase {
  family: AddressFamily;
  /** As written: host bits may be set. */
  address: Address;
}

export interface PrefixOperand extends OperandBase {
  kind: 'prefix';
  length: number;
}

interface RangeOperand extends OperandBase {
  kind: 'range';
  lastAddress: Address;
}

/** An address with no length. The line's keyword or the table's kind decides what it means. */
export interface LoneOperand extends OperandBase {
  kind: 'lone';
}

export type ResolvedOperand = PrefixOperand | RangeOperand;
export type Operand = ResolvedOperand | LoneOperand;

interface SkippedReading {
  skipReason: string;
}

/** What one non-blank line holds: operands, nothing to read, or a failure. */
export type LineReading = ParseResult<ResolvedOperand[]> | SkippedReading;

export function createPrefixOperand(
  { family, address }: OperandBase,
  length: number
): PrefixOperand {
  return { kind: 'prefix', family, address, length };
}

export function createHostOperand(operand: OperandBase): PrefixOperand {
  return createPrefixOperand(operand, operand.family.bitCount);
}

export function createReading(operand: ResolvedOperand): LineReading {
  return createSuccess([operand]);
}

export function createSkippedReading(skipReason: string): SkippedReading {
  return { skipReason };
}
