import { getById } from '../getById';
import { PLAYBOOKS } from '../playbookCatalog';
import { replayObservations } from '../playbookProgress';
import { findDuplicates, findIds, STEPS } from './contentHelpers';

/** Returns each path from the start step. A path ends at a step with no option, or at a repeat. */
function listPaths({ steps, startStepId }) {
  const extendPath = (path, stepId) => {
    const step = getById(steps, stepId);
    const nextIds = path.includes(step) ? [] : step.options.map(option => option.nextStepId);
    return nextIds.length === 0
      ? [[...path, step]]
      : [...new Set(nextIds)].flatMap(nextId => extendPath([...path, step], nextId));
  };
  return extendPath([], startStepId);
}

describe.each(PLAYBOOKS)('$id', playbook => {
  const { steps } = playbook;

  it('has unique step ids', () => {
    expect(findDuplicates(steps.map(({ id }) => id))).toEqual([]);
  });

  it('points each observation at an existing step', () => {
    const nextIds = steps.flatMap(({ options }) => options.map(option => option.nextStepId));
    expect(nextIds.filter(nextId => !steps.some(({ id }) => id === nextId))).toEqual([]);
  });

  it('reaches each step from the start step', () => {
    const reachableSteps = new Set(listPaths(playbook).flat());
    expect(findIds(steps, step => !reachableSteps.has(step))).toEqual([]);
  });

  it('has no cycle', () => {
    expect(listPaths(playbook).flatMap(path => findDuplicates(path.map(({ id }) => id)))).toEqual(
      []
    );
  });

  it('ends each path in a conclusion', () => {
    const lastSteps = listPaths(playbook).map(path => path.at(-1));
    expect(findIds(lastSteps, step => !step.isConclusion)).toEqual([]);
  });

  it('has a conclusion for an unresolved fault', () => {
    expect(steps.map(({ outcome }) => outcome)).toContain('unresolved');
  });
});

it('has unique observation labels in each step, since a stored run refers to them', () => {
  const hasDuplicateLabel = ({ options }) =>
    findDuplicates(options.map(({ label }) => label)).length > 0;
  expect(findIds(STEPS, hasDuplicateLabel)).toEqual([]);
});

it('has a disruption warning for every debug or clear command', () => {
  const disruptiveSteps = STEPS.filter(({ command, fixCommand }) =>
    [command, fixCommand].some(text => /^\s*(do )?(debug|clear)\b/m.test(text ?? ''))
  );
  expect(disruptiveSteps).not.toHaveLength(0);
  expect(findIds(disruptiveSteps, step => step.disruptionWarning === null)).toEqual([]);
});

it('replays a stored run only up to an observation that the playbook no longer offers', () => {
  const [playbook] = PLAYBOOKS;
  const { label, nextStepId } = getById(playbook.steps, playbook.startStepId).options[0];
  const { path, currentStep } = replayObservations(playbook, [label, 'Removed', label]);
  expect(path.map(({ observation }) => observation)).toEqual([label]);
  expect(currentStep.id).toBe(nextStepId);
});
