import { useCallback, useMemo } from 'react';

import type { QuestionFilters } from '@/services/records';
import { usePrefsStore, useQuestionStore, useStores } from '@/store/StoreContext';

import { filterQuestions, NO_FILTERS, normalizeFilters } from './questionFilters';

/** Returns the filtered questions, which both the list and Previous and Next follow. */
export function useQuestionList() {
  const { prefsStore, questionStore } = useStores();
  const storedFilters = usePrefsStore(state => state.prefs.lastQuestionFilters);
  const savedIds = usePrefsStore(state => state.prefs.savedQuestionIds);
  const searchText = useQuestionStore(state => state.searchText);
  const retainedId = useQuestionStore(state => state.retainedId);

  const filters = useMemo(() => normalizeFilters(storedFilters), [storedFilters]);
  const questions = useMemo(
    () =>
      filterQuestions(
        filters,
        searchText,
        retainedId === null ? savedIds : [...savedIds, retainedId]
      ),
    [filters, searchText, savedIds, retainedId]
  );

  const setSearchText = (text: string) => questionStore.setState({ searchText: text });
  const updateFilters = useCallback(
    (change: Partial<QuestionFilters>) => {
      const { prefs, update } = prefsStore.getState();
      const lastQuestionFilters = normalizeFilters({
        ...normalizeFilters(prefs.lastQuestionFilters),
        ...change,
      });
      questionStore.setState({ retainedId: null });
      update(() => ({ lastQuestionFilters }));
    },
    [prefsStore, questionStore]
  );
  const resetFilters = () => {
    setSearchText('');
    updateFilters(NO_FILTERS);
  };

  return { questions, filters, searchText, savedIds, setSearchText, updateFilters, resetFilters };
}

export type QuestionListState = ReturnType<typeof useQuestionList>;
