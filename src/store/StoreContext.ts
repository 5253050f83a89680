import { createContext, useContext } from 'react';
import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { Services } from '@/services/types';

import { createCalculatorStore } from './calculatorStore';
import { createCardStore } from './cardStore';
import { createJournalStore } from './journalStore';
import { createPrefsStore } from './prefsStore';
import { createQuestionStore } from './questionStore';
import { createRecipeStore } from './recipeStore';

export function createStores(services: Services) {
  return {
    calculatorStore: createCalculatorStore(),
    cardStore: createCardStore(services.starRepo),
    journalStore: createJournalStore(services.journalRepo),
    prefsStore: createPrefsStore(services.prefsRepo),
    questionStore: createQuestionStore(),
    recipeStore: createRecipeStore(),
  };
}

export type Stores = ReturnType<typeof createStores>;

export const StoreContext = createContext<{ services: Services; stores: Stores } | null>(null);

function useStoreContext() {
  const context = useContext(StoreContext);
  if (!context) {
    throw new Error('StoreContext must be provided by App, received null');
  }
  return context;
}

export function useServices(): Services {
  return useStoreContext().services;
}

/** Returns the stores without subscribing to them, for use in event handlers. */
export function useStores(): Stores {
  return useStoreContext().stores;
}

function createStoreHook<Store extends StoreApi<object>>(selectStore: (stores: Stores) => Store) {
  return function useSelectedState<Value>(selector: (state: ExtractState<Store>) => Value): Value {
    return useStore(selectStore(useStores()), selector);
  };
}

export const useCalculatorStore = createStoreHook(stores => stores.calculatorStore);
export const useCardStore = createStoreHook(stores => stores.cardStore);
export const useJournalStore = createStoreHook(stores => stores.journalStore);
export const usePrefsStore = createStoreHook(stores => stores.prefsStore);
export const useQuestionStore = createStoreHook(stores => stores.questionStore);
export const useRecipeStore = createStoreHook(stores => stores.recipeStore);
