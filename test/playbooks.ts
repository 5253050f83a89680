import { getById } from '@/content/getById';
import { PLAYBOOKS } from '@/content/playbookCatalog';

import { getButton, getButtonByLabelStart } from './queries';

/** Returns the shortest route to a step that satisfies `predicate`, by breadth-first search. */
export function findRoute(predicate, playbook = PLAYBOOKS[0]) {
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

export function getPlaybookRow({ title }) {
  return getButtonByLabelStart(`${title}.`);
}

export async function openPlaybookList(user) {
  await user.press(getButton('Tools'));
  await user.press(getButton('Playbooks, Troubleshoot step by step'));
}

export async function chooseObservations(user, path) {
  for (const { label } of path) {
    await user.press(getButton(label));
  }
}

/** Opens `playbook` through the Tools menu and chooses each observation of `path`. */
export async function followRoute(user, { playbook, path = [] }) {
  await openPlaybookList(user);
  await user.press(getPlaybookRow(playbook));
  await chooseObservations(user, path);
}
