import { describeStates } from '@test/accessibility/describeStates';
import { fillFields, selectTab } from '@test/interactions';
import { chooseObservations, findRoute, followRoute } from '@test/playbooks';
import {
  getButton,
  getButtonByLabelStart,
  getCheckbox,
  getHeading,
  getRadio,
  toPlainText,
} from '@test/queries';
import { screen } from '@testing-library/react-native';

import { CARDS } from '@/content/cardCatalog';
import { PLAYBOOKS } from '@/content/playbookCatalog';
import { QUESTIONS, TRACKS } from '@/content/questionCatalog';
import { RECIPES } from '@/content/recipeCatalog';

const UNMATCHED_TEXT = 'zzzzzz';

async function launchOnTab(launchApp, tabName) {
  const app = await launchApp();
  await selectTab(app.user, tabName);
  return app;
}

function createCardScenario(bodyPattern) {
  return async ({ launchApp, audit }) => {
    const { title } = CARDS.find(({ body }) => bodyPattern.test(body));
    const { user } = await launchOnTab(launchApp, 'Cards');
    await fillFields(user, { 'Search the archive': title });
    await user.press(getButtonByLabelStart(`${title}, `));
    expect(getHeading('Concept card')).toBeOnTheScreen();
    audit();
  };
}

function createPlaybookScenario(isTarget) {
  return async ({ launchApp, audit }) => {
    const playbook = PLAYBOOKS.find(({ steps }) => steps.some(isTarget));
    const { user } = await launchApp();
    await followRoute(user, findRoute(isTarget, playbook));
    audit();
  };
}

describeStates({
  'Home and the Tools sheet': async ({ launchApp, audit }) => {
    const { user } = await launchApp();
    audit();
    await user.press(getButton('Tools'));
    audit();
  },

  'each tab after a failed read': async ({ launchApp, audit }) => {
    const { user } = await launchApp(({ journalRepo, starRepo, prefsRepo }) =>
      [journalRepo, starRepo, prefsRepo].forEach(repo => repo.failReads())
    );
    for (const tabName of ['Home', 'Questions', 'Cards', 'Journal']) {
      await selectTab(user, tabName);
      expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
      audit();
    }
  },

  'Questions: each track, the topic sheet and no match': async ({ launchApp, audit }) => {
    const { user } = await launchOnTab(launchApp, 'Questions');
    await user.press(getButton(/^Topic: /));
    audit();
    await user.press(getButton('Close'));
    for (const { label } of TRACKS) {
      await user.press(getRadio(label));
      audit();
    }
    await fillFields(user, { 'Search questions': UNMATCHED_TEXT });
    audit();
  },

  'Question Detail: unanswered and answered': async ({ launchApp, audit }) => {
    const { stem, correctIndex } = QUESTIONS.find(({ exhibit }) => exhibit !== null);
    const plainStem = toPlainText(stem);
    const { user } = await launchOnTab(launchApp, 'Questions');
    await fillFields(user, { 'Search questions': plainStem });
    await user.press(getButtonByLabelStart(plainStem));
    audit();
    await user.press(getButtonByLabelStart(correctIndex === 0 ? 'B: ' : 'A: '));
    audit();
  },

  'Recipes: no match, filled and Recipe Detail': async ({ launchApp, audit }) => {
    const { user } = await launchOnTab(launchApp, 'Recipes');
    await fillFields(user, { 'Search recipes and commands': UNMATCHED_TEXT });
    audit();
    await user.press(getButton('Show all recipes'));
    await user.press(getButtonByLabelStart(RECIPES[1].title));
    audit();
  },

  'Cards: filled, none starred and one starred': async ({ launchApp, audit }) => {
    const { user } = await launchOnTab(launchApp, 'Cards');
    await user.press(getCheckbox('Starred only'));
    audit();
    await user.press(getCheckbox('Starred only'));
    await user.press(getCheckbox(`Star: ${CARDS[2].title}`));
    audit();
  },

  'Card Detail with a table': createCardScenario(/^\|/m),
  'Card Detail with a code block': createCardScenario(/^```/m),
  'Card Detail with a list': createCardScenario(/^(-|1\.) /m),

  'a playbook run, its restart dialog and its resume links': async ({ launchApp, audit }) => {
    const [playbook] = PLAYBOOKS;
    const isLaterCheck = step => !step.isConclusion && step.id !== playbook.startStepId;
    const { user } = await launchApp();
    await followRoute(user, { playbook });
    audit();
    await chooseObservations(user, findRoute(isLaterCheck, playbook).path);
    await user.press(getButton('Restart'));
    audit();
    await user.press(getButton('Cancel'));
    await user.press(getButton('Go back'));
    audit();
    await user.press(getButton('Go back'));
    audit();
  },

  'a playbook step with a warning': createPlaybookScenario(step => Boolean(step.disruptionWarning)),
  'a conclusion with a cause': createPlaybookScenario(step => step.outcome === 'cause'),
  'an unresolved conclusion': createPlaybookScenario(step => step.outcome === 'unresolved'),
  'a conclusion with no fault': createPlaybookScenario(step => step.outcome === 'noFault'),
});
