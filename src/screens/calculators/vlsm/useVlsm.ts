import { useCallback } from 'react';

import { planVlsm, type SubnetRequest } from '@/calculators/vlsm/planVlsm';
import { parseHostCount, parseParentPrefix } from '@/calculators/vlsm/vlsmInput';
import type { VlsmRow } from '@/store/calculatorStore';

import { parseField, useCalculatorInput } from '../useCalculatorInput';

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

function createBlankRow(rows: readonly VlsmRow[]): VlsmRow {
  return { id: Math.max(0, ...rows.map(row => row.id)) + 1, name: '', hostCountText: '' };
}

export function useVlsm() {
  const [input, updateInput] = useCalculatorInput('vlsm');
  const parentField = parseField(input.parentText, parseParentPrefix);
  const { requests, namesWithoutCount, hasInvalidCount } = readRows(input.rows);
  const canPlan = requests.length > 0 && !hasInvalidCount;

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
    plan: parentField.value && canPlan ? planVlsm(parentField.value.prefix, requests) : null,
    addRow,
    updateRow,
    removeRow,
  };
}
