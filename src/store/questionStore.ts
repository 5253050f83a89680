import { createStore } from 'zustand';

export interface QuestionState {
  searchText: string;
  /** The question in the split view's detail pane. */
  selectedId: string | null;
  /** A question that was unsaved while open. The Saved filter keeps it until the reader leaves. */
  retainedId: string | null;
}

export function createQuestionStore() {
  return createStore<QuestionState>()(() => ({
    searchText: '',
    selectedId: null,
    retainedId: null,
  }));
}
