import { useCallback } from 'react';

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
