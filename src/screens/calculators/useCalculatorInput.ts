import { useCallback } from 'react';

import { normalizeField } from '@/calculators/normalizeText';
import type { ParseFailure, ParseResult } from '@/calculators/parseResult';
import type { CalculatorInputs } from '@/store/calculatorStore';
import { useCalculatorStore, useStores } from '@/store/StoreContext';

type InputChange<Input> = Partial<Input> | ((input: Input) => Partial<Input>);

/** Returns one calculator's input and a stable function that merges a change into it. */
export function useCalculatorInput<Id extends keyof CalculatorInputs>(id: Id) {
  const { calculatorStore } = useStores();
  const input = useCalculatorStore(state => state[id]);
  const updateInput = useCallback(
    (change: InputChange<CalculatorInputs[Id]>) =>
      calculatorStore.setState(state => ({
        [id]: { ...state[id], ...(typeof change === 'function' ? change(state[id]) : change) },
      })),
    [calculatorStore, id]
  );
  return [input, updateInput] as const;
}

export interface ParsedField<Value> {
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
