import type { JournalDraft } from '@/services/records';
import type { JournalRepo } from '@/services/types';

const DEBOUNCE_MS = 500;

interface DraftWrite {
  id: string;
  draft: JournalDraft | null;
}

/** Debounces draft writes. `onSettled` reports whether no draft is left with a failed write. */
export function createDraftWriter(
  journalRepo: JournalRepo,
  onSettled: (isStored: boolean) => void
) {
  /** The latest write of each id that storage has not confirmed. A null `draft` is a deletion. */
  const pendingWrites = new Map<string, DraftWrite>();
  const failedIds = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runWrite(write: DraftWrite) {
    const { id, draft } = write;
    const isStored = await (
      draft ? journalRepo.saveDraft(draft) : journalRepo.deleteDraft(id)
    ).then(
      () => true,
      () => false
    );
    if (pendingWrites.get(id) !== write) {
      return;
    }
    // A failed write stays pending, so the next flush retries it.
    if (isStored) {
      pendingWrites.delete(id);
    }
    if (draft) {
      reportOutcome(id, isStored);
    }
  }

  function reportOutcome(id: string, isStored: boolean) {
    if (isStored) {
      failedIds.delete(id);
    } else {
      failedIds.add(id);
    }
    onSettled(failedIds.size === 0);
  }

  async function flush() {
    clearTimeout(timer);
    await Promise.all([...pendingWrites.values()].map(runWrite));
  }

  return {
    flush,

    /** True while the stored draft of `id` may be older than the one in memory. */
    hasPendingWrite: (id: string) => pendingWrites.has(id),

    schedule(draft: JournalDraft) {
      pendingWrites.set(draft.id, { id: draft.id, draft });
      clearTimeout(timer);
      timer = setTimeout(flush, DEBOUNCE_MS);
    },

    /** Cancels the pending write and deletes the stored draft. */
    async remove(id: string) {
      const deletion = { id, draft: null };
      pendingWrites.set(id, deletion);
      reportOutcome(id, true);
      await runWrite(deletion);
    },
  };
}
