import { useCallback, useDeferredValue, useMemo } from 'react';

import { getPrefixKey, type Prefix } from '@/calculators/address/prefix';
import { parsePrefixList } from '@/calculators/prefixList/parsePrefixList';
import { aggregateWithRouteLimit } from '@/calculators/supernet/aggregateWithRouteLimit';

import { useCalculatorInput } from '../useCalculatorInput';
import { analyzePrefixList } from './analyzePrefixList';
import { isListReplaced } from './isListReplaced';

export function useSupernet() {
  const [input, updateInput] = useCalculatorInput('supernet');
  const { checkOverrides } = input;
  // A keystroke is drawn first and the list is parsed after it, so typing never waits for results.
  const parsedText = useDeferredValue(input.inputText);

  const parsedList = useMemo(() => parsePrefixList(parsedText), [parsedText]);
  const analysis = useMemo(
    () => (parsedList.isValid ? analyzePrefixList(parsedList.value, checkOverrides) : null),
    [parsedList, checkOverrides]
  );
  const summary = analysis?.summary;
  const routeLimit = Math.min(input.routeLimit ?? Infinity, summary?.exactPrefixes.length ?? 1);
  const routes = useMemo(
    () =>
      summary ? aggregateWithRouteLimit(summary.family, summary.exactPrefixes, routeLimit) : [],
    [summary, routeLimit]
  );

  // Choices made for one list must not carry over to the next.
  const setInputText = (text: string) =>
    updateInput(
      isListReplaced(input.inputText, text)
        ? { inputText: text, checkOverrides: {}, routeLimit: null }
        : { inputText: text }
    );

  const setChecked = useCallback(
    (prefix: Prefix, isChecked: boolean) =>
      updateInput(current => ({
        checkOverrides: { ...current.checkOverrides, [getPrefixKey(prefix)]: isChecked },
      })),
    [updateInput]
  );

  const setRouteLimit = useCallback(
    (limit: number | null) => updateInput({ routeLimit: limit }),
    [updateInput]
  );

  return {
    input,
    updateInput,
    setInputText,
    setChecked,
    setRouteLimit,
    isBlank: parsedText.trim() === '',
    limitMessage: parsedList.isValid ? null : parsedList.message,
    analysis,
    routeLimit,
    routes,
  };
}
