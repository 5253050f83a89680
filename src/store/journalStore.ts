import { createStore } from 'zustand';

import type { JournalDraft, JournalEntry, JournalTag } from '@/services/records';
import type { JournalRepo } from '@/services/types';

import { createDraftWriter } from './draftWriter';
import { createBlankDraft, type DraftFields, hasSameFields } from './journalDrafts';
import type { LoadStatus } from './loadStatus';

interface JournalData {
  status: LoadStatus;
  /** Newest first by `occurredAt`. */
  entries: readonly JournalEntry[];
  unreadableCount: number;
  /** Unsaved text. An editor is dirty exactly when its id has a draft. */
  drafts: readonly JournalDraft[];
  /** The starting fields of each new entry. An untouched one is not a draft. */
  blankDrafts: readonly JournalDraft[];
  hasDraftWriteFailed: boolean;
  /** The entries that are being saved or deleted. */
  busyIds: readonly string[];
  searchText: string;
  tagFilter: JournalTag | null;
  selectedId: string | null;
  lastSavedId: string | null;
  /** An exit from a dirty editor that waits for the user's answer. */
  pendingExit: { entryId: string; proceed(): void } | null;
}

export interface JournalState extends JournalData {
  load(): Promise<void>;
  /** Returns the id of a new entry. A `prefill` is unsaved text and is stored at once. */
  startEntry(prefill?: Partial<DraftFields>): string;
  editDraft(id: string, change: Partial<DraftFields>): void;
  discardDraft(id: string): void;
  flushDrafts(): Promise<void>;
  /** Like `deleteEntry`, rejects when the write fails and then changes nothing. */
  saveEntry(id: string): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  /** Runs `proceed` now if the editor of `entryId` is clean, or after the user confirms. */
  requestExit(entryId: string | null, proceed: () => void): void;
}

function findItem<Item extends { id: string }>(items: readonly Item[], id: string | null) {
  return items.find(item => item.id === id);
}

function removeItem<Item extends { id: string }>(items: readonly Item[], id: string): Item[] {
  return items.filter(item => item.id !== id);
}

/** Timestamps are UTC ISO strings, so they order as text. */
function compareNewestFirst(left: JournalEntry, right: JournalEntry): number {
  const field = left.occurredAt === right.occurredAt ? 'createdAt' : 'occurredAt';
  return Number(left[field] < right[field]) - Number(left[field] > right[field]);
}

function trimTitle(draft: JournalDraft): JournalDraft {
  return { ...draft, title: draft.title.trim() };
}

function selectBaseline(state: JournalData, id: string): JournalDraft | undefined {
  return findItem(state.entries, id) ?? findItem(state.blankDrafts, id);
}

/** Returns what the editor of `id` shows, or undefined once it is deleted or discarded. */
export function selectEditorFields(state: JournalData, id: string): JournalDraft | undefined {
  return findItem(state.drafts, id) ?? selectBaseline(state, id);
}

export function selectIsDirty(state: JournalData, id: string | null): boolean {
  return findItem(state.drafts, id) !== undefined;
}

const INITIAL_DATA: JournalData = {
  status: 'loading',
  entries: [],
  unreadableCount: 0,
  drafts: [],
  blankDrafts: [],
  hasDraftWriteFailed: false,
  busyIds: [],
  searchText: '',
  tagFilter: null,
  selectedId: null,
  lastSavedId: null,
  pendingExit: null,
};

export function createJournalStore(journalRepo: JournalRepo) {
  return createStore<JournalState>()((set, get) => {
    const draftWriter = createDraftWriter(journalRepo, isStored =>
      set({ hasDraftWriteFailed: !isStored })
    );

    function getEditorFields(id: string): JournalDraft {
      const fields = selectEditorFields(get(), id);
      if (!fields) {
        throw new RangeError(`id must name an entry or a draft, received "${id}"`);
      }
      const { title, body, tag, occurredAt } = fields;
      return { id, title, body, tag, occurredAt };
    }

    async function runWhileBusy(id: string, write: () => Promise<void>) {
      set({ busyIds: [...get().busyIds, id] });
      try {
        await write();
      } finally {
        set({ busyIds: get().busyIds.filter(busyId => busyId !== id) });
      }
    }

    return {
      ...INITIAL_DATA,

      async load() {
        try {
          const { entries, drafts: storedDrafts, unreadableCount } = await journalRepo.load();
          // A draft in memory is newer than its stored copy. One that equals its entry was saved.
          const restoredDrafts = storedDrafts.filter(draft => {
            const entry = findItem(entries, draft.id);
            const isStale = selectIsDirty(get(), draft.id) || draftWriter.hasPendingWrite(draft.id);
            return !isStale && !(entry && hasSameFields(entry, trimTitle(draft)));
          });
          const drafts = [...get().drafts, ...restoredDrafts];
          entries.sort(compareNewestFirst);
          set({ entries, drafts, unreadableCount, status: 'ready' });
        } catch {
          set({ status: 'failed' });
        }
      },

      startEntry(prefill) {
        const blankDraft = createBlankDraft();
        set({ blankDrafts: [...get().blankDrafts, blankDraft] });
        if (prefill) {
          get().editDraft(blankDraft.id, prefill);
          draftWriter.flush();
        }
        return blankDraft.id;
      },

      editDraft(id, change) {
        const draft = { ...getEditorFields(id), ...change };
        const baseline = selectBaseline(get(), id);
        if (baseline && hasSameFields(baseline, draft)) {
          get().discardDraft(id);
          return;
        }
        set({ drafts: [draft, ...removeItem(get().drafts, id)] });
        draftWriter.schedule(draft);
      },

      discardDraft(id) {
        set({ drafts: removeItem(get().drafts, id) });
        draftWriter.remove(id);
      },

      flushDrafts: draftWriter.flush,

      saveEntry: id =>
        runWhileBusy(id, async () => {
          const fields = getEditorFields(id);
          const updatedAt = new Date().toISOString();
          const createdAt = findItem(get().entries, id)?.createdAt ?? updatedAt;
          const entry = { ...trimTitle(fields), createdAt, updatedAt };
          // If the app ends before the draft is deleted, an older draft would mask the saved text.
          draftWriter.flush();
          await journalRepo.saveEntry(entry);
          set({
            entries: [entry, ...removeItem(get().entries, id)].sort(compareNewestFirst),
            blankDrafts: removeItem(get().blankDrafts, id),
            // A filter could hide the entry that was just saved.
            searchText: '',
            tagFilter: null,
            lastSavedId: id,
          });
          // An edit that arrived during the write, such as a late autocorrection, stays a draft.
          if (hasSameFields(entry, trimTitle(getEditorFields(id)))) {
            get().discardDraft(id);
          }
        }),

      deleteEntry: id =>
        runWhileBusy(id, async () => {
          await journalRepo.deleteEntry(id);
          set({ entries: removeItem(get().entries, id) });
          get().discardDraft(id);
        }),

      requestExit(entryId, proceed) {
        if (entryId === null || !selectIsDirty(get(), entryId)) {
          proceed();
        } else if (!get().busyIds.includes(entryId)) {
          set({ pendingExit: { entryId, proceed } });
        }
      },
    };
  });
}
