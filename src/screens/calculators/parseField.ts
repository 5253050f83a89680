import { normalizeField } from '@/calculators/normalizeText';
import type { ParseFailure, ParseResult } from '@/calculators/parseResult';

interface ParsedField<Value> {
  value: Value | null;
  failure: ParseFailure | null;
}

/** Parses a field's text. A blank field has neither a value nor a failure. */
export function parseField<Value>(
  text: string,
  parse: (text: string) => ParseResult<Value>
): ParsedField<Value> {
  if (normalizeField(text) === '') {
    return { value: null, failure: null };
  }
  const result = parse(text);
  return result.isValid ? { value: result.value, failure: null } : { value: null, failure: result };
}
