import { PLAYBOOKS } from '@/content/playbookCatalog';

import { formatRunLog } from '../formatRunLog';

const [playbook] = PLAYBOOKS;
const currentStep = playbook.steps.find(step => step.fixCommand !== null && step.command !== null);

it.each(['fixCommand', 'command'])('logs each line of the %s of a conclusion', field => {
  const log = formatRunLog({ playbook, path: [], currentStep });
  expect(log).toContain(currentStep[field].replaceAll('\n', '\n   '));
});
