import { pressControl } from '@test/interactions';
import { openTab } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { CALCULATORS } from '@/content/calculatorCatalog';

const queryMenuHeading = () =>
  screen.queryByRole('heading', { name: 'Tools', includeHiddenElements: true });

async function openToolsMenu(tabName) {
  const app = await openTab(tabName);
  await pressControl(app.user, 'Tools');
  return app;
}

it.each(['Home', 'Calculators', 'Recipes'])('opens Playbooks from %s and closes', async tabName => {
  const { user } = await openToolsMenu(tabName);
  await pressControl(user, 'Playbooks, Troubleshoot step by step');
  expect(screen.getByRole('heading', { name: 'Playbooks' })).toBeOnTheScreen();
  expect(queryMenuHeading()).not.toBeOnTheScreen();
});

it.each(CALCULATORS)('opens $title and closes', async ({ title, description }) => {
  const { user } = await openToolsMenu('Recipes');
  await pressControl(user, `${title}, ${description}`);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(queryMenuHeading()).not.toBeOnTheScreen();
});

it('returns from a tool to the tab that opened it', async () => {
  const { user } = await openToolsMenu('Recipes');
  await pressControl(user, /^Supernet, /);
  await pressControl(user, 'Go back');
  expect(screen.getByRole('heading', { name: 'Recipes' })).toBeOnTheScreen();
});

it('closes on Close', async () => {
  const { user } = await openToolsMenu('Home');
  await pressControl(user, 'Close');
  expect(queryMenuHeading()).not.toBeOnTheScreen();
});

it.each([
  ['the Android back button', 'requestClose'],
  ['the VoiceOver escape gesture', 'accessibilityEscape'],
])('closes on %s', async (_gesture, eventName) => {
  await openToolsMenu('Home');
  await fireEvent(queryMenuHeading(), eventName);
  expect(queryMenuHeading()).not.toBeOnTheScreen();
});
