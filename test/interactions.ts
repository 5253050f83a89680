import { screen } from '@testing-library/react-native';

import { replayObservations } from '@/content/playbookProgress';

import { getButton, matchPrefix } from './screenHelpers';

/** Returns the button whose label starts with `labelStart`. */
export function getButtonByLabelStart(labelStart) {
  return getButton(matchPrefix(labelStart));
}

export async function pressControl(user, name, role = 'button') {
  await user.press(screen.getByRole(role, { name }));
}

/** Replaces the text of each field. `textsByLabel` is applied in key order. */
export async function fillFields(user, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.paste(screen.getByLabelText(label), text);
  }
}

/** Fills one VLSM row for each of `hostCounts`, starting from the initial blank row. */
export async function fillHostCounts(user, hostCounts) {
  for (const [index, hostCount] of hostCounts.entries()) {
    if (index > 0) {
      await pressControl(user, 'Add subnet');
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

/** Returns the shortest list of observations that leads to a step that satisfies `isTarget`. */
export function findObservations(playbook, isTarget) {
  const queue = [[]];
  const visitedSteps = new Set();
  for (const observations of queue) {
    const { currentStep } = replayObservations(playbook, observations);
    if (isTarget(currentStep)) {
      return observations;
    }
    if (!visitedSteps.has(currentStep)) {
      visitedSteps.add(currentStep);
      queue.push(...currentStep.options.map(({ label }) => [...observations, label]));
    }
  }
  throw new Error(`playbook "${playbook.id}" has no reachable step that satisfies isTarget`);
}

/** Opens `playbook` through the Tools menu and chooses each of `observations`. */
export async function runPlaybook(user, playbook, observations = []) {
  await pressControl(user, 'Tools');
  await pressControl(user, 'Playbooks, Troubleshoot step by step');
  await user.press(getButtonByLabelStart(playbook.title));
  for (const observation of observations) {
    await pressControl(user, observation);
  }
}
