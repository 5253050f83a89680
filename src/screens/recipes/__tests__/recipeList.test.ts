import { getButton, getHeading, isTextBefore, queryButton } from '@test/queries';
import { openTab } from '@test/renderApp';
import { LAYOUTS, PHONE, rotateWindow, setWindow, TABLET } from '@test/windows';
import { screen } from '@testing-library/react-native';

import { RECIPES } from '@/content/recipeCatalog';

import { getRow, openRecipe, queryRow } from './recipeHelpers';

const [FIRST, SECOND] = RECIPES;
const LAST = RECIPES.at(-1);

function getSearchField() {
  return screen.getByLabelText('Search recipes and commands');
}

describe.each(LAYOUTS)('recipe list on a %s', (_, window) => {
  it('puts one heading above the recipes of each category', async () => {
    await openTab('Recipes', { window });
    const recipe = RECIPES.find(({ category }) => category !== FIRST.category);
    expect(getHeading(FIRST.category)).toBeOnTheScreen();
    expect(isTextBefore(SECOND.title, getHeading(recipe.category))).toBe(true);
    expect(isTextBefore(recipe.title, getHeading(recipe.category))).toBe(false);
  });

  it('lists only matching recipes, under their category', async () => {
    const { user } = await openTab('Recipes', { window });
    await user.paste(getSearchField(), LAST.tags.join(' '));
    expect(getRow(LAST)).toBeOnTheScreen();
    expect(getHeading(LAST.category)).toBeOnTheScreen();
    expect(queryRow(FIRST)).toBeNull();
  });

  it('offers all recipes when the search has no match', async () => {
    const { user } = await openTab('Recipes', { window });
    await user.paste(getSearchField(), 'zzzz');
    expect(screen.getByText('No recipes match')).toBeOnTheScreen();
    await user.press(getButton('Show all recipes'));
    expect(getRow(FIRST)).toBeOnTheScreen();
  });
});

it('replaces the list with the recipe on a phone, until Go back', async () => {
  const { user } = await openRecipe(SECOND, PHONE);
  expect(queryRow(SECOND)).toBeNull();
  await user.press(getButton('Go back'));
  expect(getRow(SECOND)).toBeOnTheScreen();
});

it('keeps the selected row beside its recipe when a tablet rotates', async () => {
  await openRecipe(SECOND, TABLET);
  await setWindow(rotateWindow(TABLET));
  expect(getRow(SECOND)).toBeSelected();
  expect(getHeading(SECOND.title)).toBeOnTheScreen();
});

it('keeps the values of each recipe separate in the split view', async () => {
  const getField = ({ placeholders }) => screen.getByLabelText(placeholders[0].label);
  const { user } = await openRecipe(FIRST, TABLET);
  await user.paste(getField(FIRST), 'first value');
  await user.press(getRow(SECOND));
  expect(queryButton('Clear')).toBeNull();
  await user.paste(getField(SECOND), 'second value');
  await user.press(getRow(FIRST));
  expect(getField(FIRST)).toHaveDisplayValue('first value');
});
