import { PLAYBOOKS } from '../playbookCatalog';

/** Every playbook step, with an id that also names its playbook. */
export const STEPS = PLAYBOOKS.flatMap(({ id: playbookId, steps }) =>
  steps.map(step => ({ ...step, playbookId, id: `${playbookId}/${step.id}` }))
);

/** Returns the ids of the items that satisfy `predicate`, so that a failure names them. */
export function findIds(items, predicate) {
  return items.filter(predicate).map(({ id }) => id);
}

export function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

export function countBy(items, getKey) {
  const counts = {};
  for (const key of items.map(getKey)) {
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

export function getMaxLineLength(text) {
  return Math.max(...text.split('\n').map(line => line.length));
}
