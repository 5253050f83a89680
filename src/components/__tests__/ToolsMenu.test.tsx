import { fireOnHandlerOwner } from '@test/interactions';
import { getPlaybookRow, openPlaybookList } from '@test/playbooks';
import { getButton, getHeading } from '@test/queries';
import { openTab } from '@test/renderApp';
import { LAYOUTS, PHONE } from '@test/windows';
import { screen } from '@testing-library/react-native';

import { CALCULATORS } from '@/content/calculatorCatalog';
import { PLAYBOOKS } from '@/content/playbookCatalog';

const queryMenuHeading = () =>
  screen.queryByRole('heading', { name: 'Tools', includeHiddenElements: true });

async function openToolsMenu(tabName, window = PHONE) {
  const app = await openTab(tabName, { window });
  await app.user.press(getButton('Tools'));
  return app;
}

describe.each(LAYOUTS)('on a %s', (_, window) => {
  it.each(['Home', 'Calculators', 'Recipes'])(
    'opens the playbook list from %s and closes',
    async tabName => {
      const { user } = await openTab(tabName, { window });
      await openPlaybookList(user);
      expect(getHeading('Playbooks')).toBeOnTheScreen();
      PLAYBOOKS.forEach(playbook => expect(getPlaybookRow(playbook)).toBeOnTheScreen());
      expect(queryMenuHeading()).not.toBeOnTheScreen();
    }
  );

  it.each(CALCULATORS)('opens $title and closes', async ({ title, description }) => {
    const { user } = await openToolsMenu('Recipes', window);
    await user.press(getButton(`${title}, ${description}`));
    expect(getHeading(title)).toBeOnTheScreen();
    expect(queryMenuHeading()).not.toBeOnTheScreen();
  });
});

it('returns from a tool to the tab that opened it', async () => {
  const { user } = await openToolsMenu('Recipes');
  await user.press(getButton(/^Supernet, /));
  await user.press(getButton('Go back'));
  expect(getHeading('Recipes')).toBeOnTheScreen();
});

it('closes on Close', async () => {
  const { user } = await openToolsMenu('Home');
  await user.press(getButton('Close'));
  expect(queryMenuHeading()).not.toBeOnTheScreen();
});

it.each([
  ['the Android back button', 'onRequestClose'],
  ['the VoiceOver escape gesture', 'onAccessibilityEscape'],
])('closes on %s', async (_gesture, handlerName) => {
  await openToolsMenu('Home');
  await fireOnHandlerOwner(queryMenuHeading(), handlerName);
  expect(queryMenuHeading()).not.toBeOnTheScreen();
});
