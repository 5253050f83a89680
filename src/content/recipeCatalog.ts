import recipes from './recipes/recipes.json';
import type { Recipe } from './schemas';
import { createWordSearch } from './search';

/** Recipes of one category are adjacent. */
export const RECIPES = recipes as readonly Recipe[];

export const searchRecipes = createWordSearch(RECIPES, ({ title, category, tags, snippet }) => [
  title,
  category,
  ...tags,
  snippet,
]);
