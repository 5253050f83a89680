import { matchPrefix } from '@test/queries';
import { openTab } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

function getRowPattern({ title, platform }) {
  return matchPrefix(`${title}, ${platform}`);
}

export function getRow(recipe) {
  return screen.getByLabelText(getRowPattern(recipe));
}

export function queryRow(recipe) {
  return screen.queryByLabelText(getRowPattern(recipe));
}

export async function openRecipe(recipe, window) {
  const app = await openTab('Recipes', { window });
  await app.user.press(getRow(recipe));
  return app;
}
