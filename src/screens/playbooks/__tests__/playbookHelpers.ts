import { screen } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';
import { getButton, getHeading, matchPrefix, toPlainText } from '@test/screenHelpers';

import { getById } from '@/content/getById';
import { PLAYBOOKS } from '@/content/playbookCatalog';

export const [PLAYBOOK] = PLAYBOOKS;
export const START_STEP = getById(PLAYBOOK.steps, PLAYBOOK.startStepId);

/** Returns the shortest route to a step that satisfies `predicate`, by breadth-first search. */
export function findRoute(predicate, playbook = PLAYBOOK) {
  const queue = [{ playbook, path: [], step: getById(playbook.steps, playbook.startStepId) }];
  for (const route of queue) {
    if (predicate(route.step, route.path)) {
      return route;
    }
    for (const { label, nextStepId } of route.step.options) {
      const path = [...route.path, { step: route.step, label }];
      queue.push({ playbook, path, step: getById(playbook.steps, nextStepId) });
    }
  }
  throw new Error(`predicate matches no step of playbook "${playbook.id}"`);
}

export const THIRD_CHECK_ROUTE = findRoute((step, path) => !step.isConclusion && path.length === 2);
export const CAUSE_ROUTE = findRoute(step => step.fixCommand && step.relatedLinks.length > 0);

export function getPlaybookRow({ title } = PLAYBOOK) {
  return getButton(matchPrefix(`${title}.`));
}

export function getPrompt({ prompt }) {
  return getHeading(toPlainText(prompt));
}

export function queryPathEntries() {
  return screen.queryAllByLabelText(/^Step \d+, /);
}

export async function openPlaybookList(user) {
  await user.press(getButton('Tools'));
  await user.press(getButton(/^Playbooks, /));
}

export async function chooseObservations(user, path) {
  for (const { label } of path) {
    await user.press(screen.getByLabelText(label));
  }
}

/** Opens the playbook from its list, and taps each observation of the route. */
export async function runPlaybook(window, { playbook = PLAYBOOK, path = [] } = {}, services?) {
  const app = await renderApp({ window, services });
  await openPlaybookList(app.user);
  await app.user.press(getPlaybookRow(playbook));
  await chooseObservations(app.user, path);
  return app;
}
