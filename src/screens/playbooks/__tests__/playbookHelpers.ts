import { findRoute, followRoute } from '@test/playbooks';
import { getHeading, toPlainText } from '@test/queries';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { getById } from '@/content/getById';
import { PLAYBOOKS } from '@/content/playbookCatalog';

export const [PLAYBOOK] = PLAYBOOKS;
export const START_STEP = getById(PLAYBOOK.steps, PLAYBOOK.startStepId);

export const THIRD_CHECK_ROUTE = findRoute((step, path) => !step.isConclusion && path.length === 2);
export const CAUSE_ROUTE = findRoute(step => step.fixCommand && step.relatedLinks.length > 0);

export function getPrompt({ prompt }) {
  return getHeading(toPlainText(prompt));
}

export function queryPathEntries() {
  return screen.queryAllByLabelText(/^Step \d+, /);
}

/** Renders the app and follows the route. */
export async function runPlaybook(window, { playbook = PLAYBOOK, path = [] } = {}, services?) {
  const app = await renderApp({ window, services });
  await followRoute(app.user, { playbook, path });
  return app;
}
