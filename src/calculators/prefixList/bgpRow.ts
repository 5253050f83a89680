import { createFailure } from '../parseResult';
import { joinPatterns } from './joinPatterns';
import { createSkippedReading, type LineReading, type LoneOperand } from './lineReading';
import { getClassfulNetworkLength, readClassfulNetwork } from './operand';
import { AMBIGUOUS_ADDRESS_MESSAGE } from './tableDestination';
import { isAddressToken } from './tokens';

/** Status codes whose last letter touches the network, as in "*>i10.2.0.0/16". */
const JOINED_STATUS_PATTERN = joinPatterns([
  /^[^\d:]{0,7}[a-zA-Z](?=\d+\.\d)/,
  // IPv6: the path type is in the third column, and can itself be a hex digit.
  /^[VIN]?[^\d:acef]{0,2}[aceg-zI](?=[\da-fA-F]{4}:)/,
  /^[VIN]?[^\d:acef]{0,2}[eg-zI](?=\d*:[\d:a-fA-F])/,
]);
const ATTRIBUTE_PATTERN = /^(?:\d+|[ie?I-])$/;

export function separateBgpStatus(line: string): string {
  return line.replace(JOINED_STATUS_PATTERN, '$& ');
}

/**
 * Reads an address with no length at `tokens[0]`. Before a next hop it is a classful network.
 * Before the attributes it is the next hop of another path to the previous network.
 */
export function readLoneBgpAddress(operand: LoneOperand, tokens: readonly string[]): LineReading {
  const isClassfulNetwork = getClassfulNetworkLength(operand) !== null;
  const isBeforeAddress = isAddressToken(tokens, 1);
  if (isClassfulNetwork && isBeforeAddress) {
    return readClassfulNetwork(operand);
  }
  // An IPv6 network always has a length, and a long next hop fills a line of its own.
  const isNextHop =
    operand.family.name === 'IPv6' ||
    ATTRIBUTE_PATTERN.test(tokens[1] ?? '') ||
    (!isClassfulNetwork && !isBeforeAddress && tokens.length > 1);
  return isNextHop ? createSkippedReading('Next hop') : createFailure(AMBIGUOUS_ADDRESS_MESSAGE);
}
