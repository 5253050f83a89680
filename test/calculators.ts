import { screen } from '@testing-library/react-native';

import { fillFields } from './interactions';
import { getButton } from './queries';

/** Fills one VLSM row for each of `hostCounts`, starting from the initial blank row. */
export async function fillHostCounts(user, hostCounts) {
  for (const [index, hostCount] of hostCounts.entries()) {
    if (index > 0) {
      await user.press(getButton('Add subnet'));
    }
    await fillFields(user, { [`Subnet ${index + 1} hosts`]: String(hostCount) });
  }
}

/** Returns the value of the calculator result named `label`, or null when it is not shown. */
export function queryResult(label) {
  const labelStart = `Copy ${label}, `;
  const values = screen
    .queryAllByLabelText(labelStart, { exact: false })
    .map(result => result.props.accessibilityLabel.slice(labelStart.length));
  if (values.length > 1) {
    throw new Error(`label "${label}" must match one result, matched ${values.length}`);
  }
  return values[0] ?? null;
}

/** Asserts that each result of `expectedValues` is both labeled and drawn with its value. */
export function expectResults(expectedValues) {
  const labels = Object.keys(expectedValues);
  expect(Object.fromEntries(labels.map(label => [label, queryResult(label)]))).toEqual(
    expectedValues
  );
  for (const [label, value] of Object.entries(expectedValues)) {
    expect(screen.getByLabelText(`Copy ${label}, ${value}`)).toHaveTextContent(value, {
      exact: false,
    });
  }
}
