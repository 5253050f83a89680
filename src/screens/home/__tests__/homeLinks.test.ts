import { createServicesWithPrefs } from '@test/fakeServices';
import { getButton, getButtonByLabelStart, getHeading, toPlainText } from '@test/queries';
import { renderApp } from '@test/renderApp';
import { LAYOUTS } from '@test/windows';
import { fireEvent, screen } from '@testing-library/react-native';

import { CALCULATORS } from '@/content/calculatorCatalog';
import { CARDS } from '@/content/cardCatalog';
import { getById } from '@/content/getById';
import { PLAYBOOKS } from '@/content/playbookCatalog';
import { QUESTIONS } from '@/content/questionCatalog';

const [PLAYBOOK] = PLAYBOOKS;
const [OBSERVATION] = getById(PLAYBOOK.steps, PLAYBOOK.startStepId).options;

describe.each(LAYOUTS)('Home on a %s', (_, window) => {
  function openHome(prefs = {}) {
    return renderApp({ window, services: createServicesWithPrefs(prefs) });
  }

  it('previews today’s card and opens it', async () => {
    const { user } = await openHome();
    await user.press(screen.getByText(CARDS[0].previewText));
    expect(getHeading('Concept card')).toBeOnTheScreen();
    expect(getHeading(CARDS[0].title)).toBeOnTheScreen();
  });

  it('pushes one screen on a double tap', async () => {
    const { user } = await openHome();
    const preview = getButton(/^Today’s concept/);
    await fireEvent.press(preview);
    await fireEvent.press(preview);
    await user.press(getButton('Go back'));
    expect(getHeading('Backplane')).toBeOnTheScreen();
  });

  it.each(CALCULATORS)('opens $title from its shortcut', async ({ title }) => {
    const { user } = await openHome();
    await user.press(getButtonByLabelStart(title));
    expect(getHeading(title)).toBeOnTheScreen();
  });

  it('opens the playbook list when no run is in progress', async () => {
    const { user } = await openHome();
    await user.press(getButton(/^Troubleshooting playbooks/));
    expect(getHeading('Playbooks')).toBeOnTheScreen();
  });

  it('resumes the playbook run in progress', async () => {
    const playbookRuns = [{ playbookId: PLAYBOOK.id, observations: [OBSERVATION.label] }];
    const { user } = await openHome({ playbookRuns });
    await user.press(getButton(`${PLAYBOOK.title}, Resume at step 2`));
    const { prompt } = getById(PLAYBOOK.steps, OBSERVATION.nextStepId);
    expect(getHeading(toPlainText(prompt))).toBeOnTheScreen();
  });

  it('opens the question list before any question was opened', async () => {
    const { user } = await openHome();
    await user.press(getButton(/^Start studying/));
    expect(getHeading('Questions')).toBeOnTheScreen();
  });

  it('continues studying at the last question', async () => {
    const { user } = await openHome({ lastQuestionId: QUESTIONS[50].id });
    await user.press(getButton(/^Continue studying/));
    expect(getHeading(toPlainText(QUESTIONS[50].stem))).toBeOnTheScreen();
  });

  it('ignores a stored question and playbook that the content does not have', async () => {
    const playbookRuns = [{ playbookId: 'removed', observations: ['Removed'] }];
    await openHome({ lastQuestionId: 'removed-001', playbookRuns });
    expect(getButton(/^Start studying/)).toBeOnTheScreen();
    expect(getButton(/^Troubleshooting playbooks/)).toBeOnTheScreen();
  });
});
