import type { PlaybookProgress } from '@/content/playbookProgress';
import { removeBackticks } from '@/content/removeBackticks';
import type { Step } from '@/content/schemas';

import { OUTCOMES } from './outcomes';

function appendCommand(text: string, command: string | null): string {
  const commandLines = command?.split('\n').map(line => `   ${line}`) ?? [];
  return [removeBackticks(text), ...commandLines].join('\n');
}

function formatNumberedStep(index: number, { title, command }: Step, observation: string): string {
  return appendCommand(`${index + 1}. ${title}: ${observation}`, command);
}

/** Formats the path with its commands, and where it ended, as the body of a journal entry. */
export function formatRunLog({ path, currentStep }: PlaybookProgress): string {
  const checks = path.map(({ step, observation }, index) =>
    formatNumberedStep(index, step, observation)
  );
  if (!currentStep.isConclusion) {
    return [...checks, formatNumberedStep(path.length, currentStep, 'not checked yet')].join('\n');
  }
  const { outcomeLabel, fixLabel, verificationLabel } = OUTCOMES[currentStep.outcome];
  return [
    checks.join('\n'),
    `${outcomeLabel}: ${currentStep.title}\n${removeBackticks(currentStep.conclusion)}`,
    appendCommand(`${fixLabel}: ${currentStep.fix}`, currentStep.fixCommand),
    appendCommand(`${verificationLabel}: ${currentStep.verification}`, currentStep.command),
  ].join('\n\n');
}
