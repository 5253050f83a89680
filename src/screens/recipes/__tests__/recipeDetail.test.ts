import { emitAppState, selectTab } from '@test/interactions';
import { getButton, getHeading, isTextBefore, toPlainText } from '@test/queries';
import { restartApp } from '@test/renderApp';
import { LAYOUTS, rotateWindow, setWindow } from '@test/windows';
import { screen } from '@testing-library/react-native';

import { describeLink } from '@/content/describeLink';
import { RECIPES } from '@/content/recipeCatalog';

import { getRow, openRecipe } from './recipeHelpers';

const [RECIPE] = RECIPES;
const COPY_TARGETS = [
  ['Copy all', 'snippet'],
  ['Copy verify commands', 'verifyCommands'],
  ['Copy rollback', 'rollback'],
];
const PLACEHOLDER = RECIPE.placeholders.find(({ name }) =>
  COPY_TARGETS.every(([, field]) => RECIPE[field].includes(`<${name}>`))
);
const PLACEHOLDER_COUNT = RECIPE.placeholders.length;
const VALUE = 'value$&1';

function fillText(text) {
  return text.split(`<${PLACEHOLDER.name}>`).join(VALUE);
}

function getField() {
  return screen.getByLabelText(PLACEHOLDER.label);
}

describe.each(LAYOUTS)('recipe detail on a %s', (_, window) => {
  async function openWithValue(value = VALUE) {
    const app = await openRecipe(RECIPE, window);
    await app.user.paste(getField(), value);
    return app;
  }

  it('shows the platform, description and notes', async () => {
    await openRecipe(RECIPE, window);
    for (const text of [RECIPE.platform, RECIPE.description, ...RECIPE.notes.split('\n\n')]) {
      expect(screen.getByText(toPlainText(text))).toBeOnTheScreen();
    }
  });

  it('shows the warning above the snippet', async () => {
    await openRecipe(RECIPE, window);
    expect(isTextBefore(toPlainText(RECIPE.warning), screen.getByText(RECIPE.snippet))).toBe(true);
  });

  it('has an empty field with an example for each placeholder', async () => {
    await openRecipe(RECIPE, window);
    for (const { label, example } of RECIPE.placeholders) {
      expect(screen.getByLabelText(label)).toHaveProp('placeholder', example);
      expect(screen.getByLabelText(label)).toHaveDisplayValue('');
    }
  });

  it('copies the snippet as written when no value is filled', async () => {
    const { user, clipboard } = await openRecipe(RECIPE, window);
    await user.press(getButton('Copy all'));
    expect(clipboard.text).toBe(RECIPE.snippet);
    expect(await screen.findByText('Copied')).toBeOnTheScreen();
  });

  it('shows "Copy failed" when the clipboard rejects', async () => {
    const { user, clipboard } = await openRecipe(RECIPE, window);
    clipboard.writes.isFailing = true;
    await user.press(getButton('Copy all'));
    expect(await screen.findByText('Copy failed')).toBeOnTheScreen();
  });

  it.each(COPY_TARGETS)('shows a value in the text that "%s" copies', async (name, field) => {
    const { user, clipboard } = await openWithValue();
    expect(screen.getByText(fillText(RECIPE[field]))).toBeOnTheScreen();
    await user.press(getButton(name));
    expect(clipboard.text).toBe(fillText(RECIPE[field]));
  });

  it('counts the unfilled values down to none', async () => {
    const { user } = await openWithValue();
    expect(screen.getByText(`${PLACEHOLDER_COUNT - 1} values unfilled`)).toBeOnTheScreen();
    for (const { label, example } of RECIPE.placeholders) {
      await user.paste(screen.getByLabelText(label), example);
    }
    expect(screen.getByText('All values filled')).toBeOnTheScreen();
  });

  it('counts a value of only spaces as unfilled', async () => {
    await openWithValue('  ');
    expect(screen.getByText(`${PLACEHOLDER_COUNT} values unfilled`)).toBeOnTheScreen();
  });

  it('restores the placeholders with Clear', async () => {
    const { user } = await openWithValue();
    await user.press(getButton('Clear'));
    expect(screen.getByText(RECIPE.snippet)).toBeOnTheScreen();
  });

  it('keeps a value on rotation', async () => {
    await openWithValue();
    await setWindow(rotateWindow(window));
    expect(getField()).toHaveDisplayValue(VALUE);
  });

  it('keeps a value in memory only', async () => {
    const { user, services, prefsRepo, journalRepo } = await openWithValue();
    await emitAppState('background');
    expect(JSON.stringify([prefsRepo.prefs, ...journalRepo.drafts.values()])).not.toContain(VALUE);
    await restartApp(services, window);
    await selectTab(user, 'Recipes');
    await user.press(getRow(RECIPE));
    expect(getField()).toHaveDisplayValue('');
  });

  it('opens a related link and returns with the value kept', async () => {
    const { user } = await openWithValue();
    const { title, subtitle } = describeLink(RECIPE.relatedLinks[0]);
    await user.press(getButton(`${title}, ${subtitle}`));
    expect(getHeading(title)).toBeOnTheScreen();
    await user.press(getButton('Go back'));
    expect(getField()).toHaveDisplayValue(VALUE);
  });
});
