import { createFailure, type ParseFailure } from '../parseResult';
import { joinPatterns } from './joinPatterns';
import { isAddressToken, isNextHopWord } from './tokens';

const CONNECTIVE_WORD_PATTERN = /^(?:and|or|hosts?:?)$/i;
const RANGE_WORD_PATTERN = /^(?:[-~…→]|\.{2,3}|to|through|thru|till|until)$/i;
/** "No" is also a spreadsheet value, so it negates only as the first word. */
const LEADING_NEGATION_PATTERN = /^(?:no|undo)$/i;
/** Words after which a prefix may not belong in the list. */
const AMBIGUOUS_WORD_PATTERN = joinPatterns(
  [
    /^(?:not|except|minus|without|instead|between|was)$/,
    /^(?:deny|reject|exclud(?:e|ed|ing)|removed?|deleted?):?$/,
  ],
  'i'
);

/** True for a word that leaves a line of addresses a list of hosts. */
export function isConnectiveWord(token: string): boolean {
  return CONNECTIVE_WORD_PATTERN.test(token);
}

/** A next-hop word and the lone address after it form one label. */
export function countLabelTokens(tokens: readonly string[], index: number): number {
  const hasLoneAddress = isAddressToken(tokens, index + 1) && tokens[index + 2] !== '/';
  return hasLoneAddress && isNextHopWord(tokens[index] ?? '') ? 2 : 1;
}

/**
 * Returns the failure when the label at `tokens[index]` makes its line ambiguous.
 * `operandEndIndex` is the index after the previous operand, or -1 when there is none.
 */
export function checkLabel(
  tokens: readonly string[],
  index: number,
  operandEndIndex: number
): ParseFailure | null {
  const label = tokens[index] ?? '';
  const isAfterOperand = operandEndIndex >= 0;
  if (AMBIGUOUS_WORD_PATTERN.test(label) || (index === 0 && LEADING_NEGATION_PATTERN.test(label))) {
    return createFailure(`"${label}" makes this line ambiguous. List only what to include`);
  }
  if (!isAddressToken(tokens, index + 1)) {
    return index === operandEndIndex && label === '/'
      ? createFailure('A prefix has one length')
      : null;
  }
  if (isAfterOperand && RANGE_WORD_PATTERN.test(label)) {
    return createFailure('Write a range as first address - last address, with no lengths');
  }
  // With no operand before it, "gateway" can name a subnet.
  if (isNextHopWord(label) && tokens[index + 2] === '/' && (isAfterOperand || label === 'via')) {
    return createFailure(`The prefix after "${label}" could be a next hop. Remove one of them`);
  }
  return null;
}
