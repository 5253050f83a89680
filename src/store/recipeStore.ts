import { createStore } from 'zustand';

import type { PlaceholderValues } from '@/content/placeholders';

export interface RecipeState {
  searchText: string;
  selectedId: string | null;
  /** Never written to storage: some values are secrets. */
  valuesByRecipeId: Readonly<Record<string, PlaceholderValues>>;
  setValue(recipeId: string, name: string, value: string): void;
  clearValues(recipeId: string): void;
}

export function createRecipeStore() {
  return createStore<RecipeState>()((set, get) => {
    const setValues = (recipeId: string, values: PlaceholderValues) =>
      set({ valuesByRecipeId: { ...get().valuesByRecipeId, [recipeId]: values } });

    return {
      searchText: '',
      selectedId: null,
      valuesByRecipeId: {},
      setValue: (recipeId, name, value) =>
        setValues(recipeId, { ...get().valuesByRecipeId[recipeId], [name]: value }),
      clearValues: recipeId => setValues(recipeId, {}),
    };
  });
}
