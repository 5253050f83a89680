import { createFailure } from '../parseResult';
import {
  createReading,
  type LineReading,
  type LoneOperand,
  type ResolvedOperand,
  SEVERAL_PREFIXES_MESSAGE,
} from './lineReading';
import { hasHostBits, readOperand } from './operand';
import { ALL_ZEROS, containsPrefix, isAddressToken, isPrefixStart } from './tokens';

export const AMBIGUOUS_ADDRESS_MESSAGE =
  'Could be a destination or a next hop. Add a prefix length';
export const NAMED_DESTINATION_MESSAGE = 'The destination is a name. Replace it with its address';
export const TRUNCATED_ROW_MESSAGE = 'This row looks cut off. Paste all of it or remove it';

/** Masks of /1 to /3, which `isPrefixStart` cannot tell from addresses. */
const SHORT_MASK_PATTERN = /^(?:128|192|224)\.0\.0\.0$/;

/** True when `tokens[1]` belongs to the destination and is not its next hop. */
function hasLengthOrRangeEnd(tokens: readonly string[]): boolean {
  const [first, second = ''] = tokens;
  return (
    isPrefixStart(tokens, 0) ||
    SHORT_MASK_PATTERN.test(second) ||
    (first === ALL_ZEROS && second === ALL_ZEROS) ||
    (second === '-' && isAddressToken(tokens, 2))
  );
}

/** A router prints no host bits, so the length in "10.1.0.0/2" has lost its last digit. */
function hasTruncatedLength(operand: ResolvedOperand): boolean {
  return (
    operand.kind === 'prefix' &&
    operand.length * 10 <= operand.family.bitCount &&
    hasHostBits(operand, operand.length)
  );
}

/** Reads the destination at `tokens[0]`. Later addresses are next hops and attributes. */
export function readDestination(
  tokens: readonly string[],
  readLoneAddress: (operand: LoneOperand) => LineReading
): LineReading {
  if (tokens[0]?.startsWith('255.') && !isPrefixStart(tokens, 0)) {
    return createFailure(NAMED_DESTINATION_MESSAGE);
  }
  const match = readOperand(hasLengthOrRangeEnd(tokens) ? tokens : tokens.slice(0, 1), 0, 'mask');
  if (!match.isValid) {
    return createFailure(match.message);
  }
  const { operand, nextIndex } = match.value;
  if (containsPrefix(tokens.slice(nextIndex))) {
    return createFailure(SEVERAL_PREFIXES_MESSAGE);
  }
  if (operand.kind === 'lone') {
    return readLoneAddress(operand);
  }
  if (nextIndex === tokens.length && hasTruncatedLength(operand)) {
    return createFailure(TRUNCATED_ROW_MESSAGE);
  }
  return createReading(operand);
}
