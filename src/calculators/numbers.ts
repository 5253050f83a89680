import { normalizeField } from './normalizeText';
import {
  createFailure,
  createIncompleteFailure,
  createSuccess,
  type ParseResult,
} from './parseResult';

const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([, ]\d{3})+)$/;
const PARTIAL_GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([, ]\d{3})*[, ]\d{0,2}$/;

/** Inserts thousands separators. Hermes' `BigInt.toLocaleString` does not. */
export function groupDigits(count: number | bigint): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats `count` with its noun: "1 route", "1,024 routes". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupDigits(count)} ${count === 1 ? singular : plural}`;
}

function readGroupedDigits(digits: string): number {
  return Number(digits.replace(/[, ]/g, ''));
}

/** Parses a decimal integer in `minimum..maximum`, with optional thousands separators. */
export function parseInteger(text: string, minimum: number, maximum: number): ParseResult<number> {
  const digits = normalizeField(text);
  const message = `Enter a whole number from ${groupDigits(minimum)} to ${groupDigits(maximum)}`;
  if (digits === '') {
    return createIncompleteFailure(message);
  }
  if (PARTIAL_GROUPED_INTEGER_PATTERN.test(digits)) {
    const leastCompletion = digits.replace(/\d*$/, lastGroup => lastGroup.padEnd(3, '0'));
    const isIncomplete = readGroupedDigits(leastCompletion) <= maximum;
    return { ...createFailure(message), isIncomplete };
  }
  if (!INTEGER_PATTERN.test(digits)) {
    return createFailure(message);
  }
  const value = readGroupedDigits(digits);
  if (value < minimum) {
    return value === 0 ? createFailure(message) : createIncompleteFailure(message);
  }
  return value > maximum ? createFailure(message) : createSuccess(value);
}
