export interface ParseSuccess<Value> {
  isValid: true;
  value: Value;
}

export interface ParseFailure {
  isValid: false;
  /** The cause, in the user's words. */
  message: string;
  /** True when appending characters could still make the input valid. */
  isIncomplete: boolean;
  hint?: string;
}

export type ParseResult<Value> = ParseSuccess<Value> | ParseFailure;

export function createSuccess<Value>(value: Value): ParseSuccess<Value> {
  return { isValid: true, value };
}

export function createFailure(message: string): ParseFailure {
  return { isValid: false, message, isIncomplete: false };
}

export function createIncompleteFailure(message: string): ParseFailure {
  return { isValid: false, message, isIncomplete: true };
}
