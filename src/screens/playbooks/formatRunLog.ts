import type { PlaybookProgress } from '@/content/playbookProgress';
import { removeBackticks } from '@/content/removeBackticks';
import type { Step } from '@/content/schemas';

import { OUTCOMES } from './outcomes';

function formatNumberedStep(index: number, { title, command }: Step, observation: string): string {
  const commandLines = command?.split('\n').map(line => `   ${line}`) ?? [];
  return [`${index + 1}. ${title}: ${observation}`, ...commandLines].join('\n');
}

/** Formats the path with its commands, and where it ended, as the body of a journal entry. */
export function formatRunLog({ path, currentStep }: PlaybookProgress): string {
  const checks = path.map(({ step, observation }, index) =>
    formatNumberedStep(index, step, observation)
  );
  if (!currentStep.isConclusion) {
    return [...checks, formatNumberedStep(path.length, currentStep, 'not checked yet')].join('\n');
  }
  const { outcomeLabel, fixLabel } = OUTCOMES[currentStep.outcome];
  return [
    checks.join('\n'),
    `${outcomeLabel}: ${currentStep.title}\n${removeBackticks(currentStep.conclusion)}`,
    `${fixLabel}: ${removeBackticks(currentStep.fix)}`,
  ].join('\n\n');
}
