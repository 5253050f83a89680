import { getById } from './getById';
import type { CheckStep, Playbook, Step } from './schemas';

export interface CompletedCheck {
  step: CheckStep;
  observation: string;
}

export interface PlaybookProgress {
  playbook: Playbook;
  path: CompletedCheck[];
  currentStep: Step;
}

/** Follows `observations` from the start step, and stops at one that the playbook does not offer. */
export function replayObservations(
  playbook: Playbook,
  observations: readonly string[]
): PlaybookProgress {
  const path: CompletedCheck[] = [];
  let currentStep = getById(playbook.steps, playbook.startStepId);
  for (const observation of observations) {
    const option = currentStep.options.find(({ label }) => label === observation);
    if (currentStep.isConclusion || !option) {
      break;
    }
    path.push({ step: currentStep, observation });
    currentStep = getById(playbook.steps, option.nextStepId);
  }
  return { playbook, path, currentStep };
}
