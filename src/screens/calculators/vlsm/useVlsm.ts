import { useCallback, useDeferredValue, useMemo } from 'react';

import { planVlsm, type SubnetRequest } from '@/calculators/vlsm/planVlsm';
import { parseHostCount, parseParentPrefix } from '@/calculators/vlsm/vlsmInput';
import type { CalculatorInputs, VlsmRow } from '@/store/calculatorStore';

import { parseField } from '../parseField';
import { useCalculatorInput } from '../useCalculatorInput';

/** Splits `rows` into requests and the rows that cannot be planned. A blank row is neither. */
function readRows(rows: readonly VlsmRow[]) {
  const requests: SubnetRequest[] = [];
  const namesWithoutCount: string[] = [];
  let hasInvalidCount = false;
  rows.forEach(({ id, name: nameText, hostCountText }, index) => {
    const name = nameText.trim();
    const { value: hostCount, failure } = parseField(hostCountText, parseHostCount);
    if (hostCount !== null) {
      requests.push({ id, name: name || `Subnet ${index + 1}`, hostCount });
    } else if (failure) {
      hasInvalidCount = true;
    } else if (name !== '') {
      namesWithoutCount.push(name);
    }
  });
  return { requests, namesWithoutCount, hasInvalidCount };
}

function buildPlan({ parentText, rows }: CalculatorInputs['vlsm']) {
  const parent = parseField(parentText, parseParentPrefix).value;
  const { requests, namesWithoutCount, hasInvalidCount } = readRows(rows);
  const canPlan = parent !== null && requests.length > 0 && !hasInvalidCount;
  return { plan: canPlan ? planVlsm(parent.prefix, requests) : null, namesWithoutCount };
}

function createBlankRow(rows: readonly VlsmRow[]): VlsmRow {
  return { id: Math.max(0, ...rows.map(row => row.id)) + 1, name: '', hostCountText: '' };
}

export function useVlsm() {
  const [input, updateInput] = useCalculatorInput('vlsm');
  const parentField = parseField(input.parentText, parseParentPrefix);
  // One digit can move all 64 blocks, so a keystroke is drawn first and the plan after it.
  const plannedInput = useDeferredValue(input);
  const { plan, namesWithoutCount } = useMemo(() => buildPlan(plannedInput), [plannedInput]);

  const addRow = () => updateInput(({ rows }) => ({ rows: [...rows, createBlankRow(rows)] }));
  const updateRow = useCallback(
    (id: number, change: Partial<VlsmRow>) =>
      updateInput(({ rows }) => ({
        rows: rows.map(row => (row.id === id ? { ...row, ...change } : row)),
      })),
    [updateInput]
  );
  const removeRow = useCallback(
    (id: number) =>
      updateInput(({ rows }) => ({
        rows: rows.length === 1 ? [createBlankRow(rows)] : rows.filter(row => row.id !== id),
      })),
    [updateInput]
  );

  return {
    input,
    updateInput,
    parentField,
    namesWithoutCount,
    hasInput:
      input.parentText !== '' || input.rows.some(row => row.name + row.hostCountText !== ''),
    plan,
    addRow,
    updateRow,
    removeRow,
  };
}
