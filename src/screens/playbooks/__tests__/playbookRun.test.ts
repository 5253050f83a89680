import { findRoute } from '@test/playbooks';
import { getButton, getHeading, isTextBefore, toPlainText } from '@test/queries';
import { LAYOUTS, PHONE } from '@test/windows';
import { screen } from '@testing-library/react-native';

import { describeLink } from '@/content/describeLink';
import { PLAYBOOKS } from '@/content/playbookCatalog';

import {
  CAUSE_ROUTE,
  getPrompt,
  queryPathEntries,
  runPlaybook,
  START_STEP,
  THIRD_CHECK_ROUTE,
} from './playbookHelpers';

describe.each(LAYOUTS)('playbook run on a %s', (_, window) => {
  it('starts with the prompt, what to look for and every observation', async () => {
    await runPlaybook(window);
    expect(getPrompt(START_STEP)).toBeOnTheScreen();
    expect(screen.getByText(toPlainText(START_STEP.lookFor))).toBeOnTheScreen();
    for (const { label } of START_STEP.options) {
      expect(getButton(label)).toBeOnTheScreen();
    }
  });

  it('copies the command of the step', async () => {
    const { user, clipboard } = await runPlaybook(window);
    await user.press(getButton('Copy command'));
    expect(clipboard.text).toBe(START_STEP.command);
  });

  it('advances by observation and keeps the path visible', async () => {
    const { path, step } = THIRD_CHECK_ROUTE;
    await runPlaybook(window, THIRD_CHECK_ROUTE);
    expect(getPrompt(step)).toBeOnTheScreen();
    const entries = queryPathEntries();
    path.forEach(({ label }, index) =>
      expect(entries[index]).toHaveTextContent(label, { exact: false })
    );
  });

  it('undoes one step for each Back, until Back is disabled', async () => {
    const { user } = await runPlaybook(window, THIRD_CHECK_ROUTE);
    await user.press(getButton('Back'));
    expect(getPrompt(THIRD_CHECK_ROUTE.path[1].step)).toBeOnTheScreen();
    expect(queryPathEntries()).toHaveLength(1);
    await user.press(getButton('Back'));
    expect(getButton('Back')).toBeDisabled();
  });

  it.each([
    ['Copy command', step => !step.isConclusion && step.disruptionWarning],
    ['Copy fix', step => step.fixCommand && step.disruptionWarning],
  ])('shows the disruption warning above "%s"', async (buttonName, predicate) => {
    const route = findRoute(predicate);
    await runPlaybook(window, route);
    const warning = toPlainText(`Disruptive. ${route.step.disruptionWarning}`);
    expect(isTextBefore(warning, getButton(buttonName))).toBe(true);
  });

  it('concludes with the cause, the fix and its verification', async () => {
    const { conclusion, fix, verification } = CAUSE_ROUTE.step;
    await runPlaybook(window, CAUSE_ROUTE);
    for (const text of ['Likely cause', conclusion, fix, verification]) {
      expect(screen.getByText(toPlainText(text))).toBeOnTheScreen();
    }
  });

  it('copies the fix command', async () => {
    const { user, clipboard } = await runPlaybook(window, CAUSE_ROUTE);
    await user.press(getButton('Copy fix'));
    expect(clipboard.text).toBe(CAUSE_ROUTE.step.fixCommand);
  });

  it('opens a related link and returns to the conclusion', async () => {
    const { user } = await runPlaybook(window, CAUSE_ROUTE);
    const { title, subtitle } = describeLink(CAUSE_ROUTE.step.relatedLinks[0]);
    await user.press(getButton(`${title}, ${subtitle}`));
    expect(getHeading(title)).toBeOnTheScreen();
    await user.press(getButton('Go back'));
    expect(getHeading(CAUSE_ROUTE.step.title)).toBeOnTheScreen();
  });

  it('restarts from a conclusion', async () => {
    const { user } = await runPlaybook(window, CAUSE_ROUTE);
    await user.press(getButton('Restart'));
    expect(getPrompt(START_STEP)).toBeOnTheScreen();
    expect(queryPathEntries()).toEqual([]);
  });

  it.each([
    ['Cancel', 2],
    ['Clear and restart', 0],
  ])('after Restart of a run in progress and "%s", has %i path entries', async (name, count) => {
    const { user } = await runPlaybook(window, THIRD_CHECK_ROUTE);
    await user.press(getButton('Restart'));
    await user.press(getButton(name));
    expect(queryPathEntries()).toHaveLength(count);
  });
});

it.each(PLAYBOOKS)('claims no cause in the unresolved conclusion of $id', async playbook => {
  await runPlaybook(
    PHONE,
    findRoute(({ outcome }) => outcome === 'unresolved', playbook)
  );
  expect(screen.getByText('Not resolved')).toBeOnTheScreen();
  expect(screen.queryByText('Likely cause')).toBeNull();
});
