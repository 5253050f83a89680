import { groupDigits } from '../numbers';
import type { Address } from './addressFamily';

const MAX_GROUPED_COUNT = 2 ** 32;
const MAX_MULTIPLIER = 9999n;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function formatPowerOfTwo(exponent: number): string {
  return `2${String(exponent).replace(/\d/g, digit => SUPERSCRIPT_DIGITS.charAt(Number(digit)))}`;
}

/** Formats `count` for display: grouped digits up to 2^32, a multiple of a power of two above. */
export function formatAddressCount(count: Address): string {
  if (count <= MAX_GROUPED_COUNT) {
    return groupDigits(count);
  }
  const bits = count.toString(2);
  const trailingZeroCount = bits.length - 1 - bits.lastIndexOf('1');
  const multiplier = BigInt(count) >> BigInt(trailingZeroCount);
  if (multiplier === 1n) {
    return formatPowerOfTwo(trailingZeroCount);
  }
  if (multiplier <= MAX_MULTIPLIER) {
    return `${multiplier} × ${formatPowerOfTwo(trailingZeroCount)}`;
  }
  const exponent = Math.floor(Math.log2(Number(count)) + 0.005);
  const mantissa = (Number(count) / 2 ** exponent).toFixed(2);
  const power = formatPowerOfTwo(exponent);
  return mantissa === '1.00' ? `≈ ${power}` : `≈ ${mantissa} × ${power}`;
}
