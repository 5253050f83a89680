import type { JournalDraft } from '@/services/records';
import type { JournalRepo } from '@/services/types';

const DEBOUNCE_MS = 500;

/** Debounces draft writes. `onSettled` reports whether each write reached storage. */
export function createDraftWriter(
  journalRepo: JournalRepo,
  onSettled: (isStored: boolean) => void
) {
  const pendingDrafts = new Map<string, JournalDraft>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function writeDraft(draft: JournalDraft) {
    try {
      await journalRepo.saveDraft(draft);
    } catch {
      // The draft stays pending, so the next flush retries it.
      onSettled(false);
      return;
    }
    if (pendingDrafts.get(draft.id) === draft) {
      pendingDrafts.delete(draft.id);
    }
    onSettled(true);
  }

  async function flush() {
    clearTimeout(timer);
    await Promise.all([...pendingDrafts.values()].map(writeDraft));
  }

  return {
    flush,

    schedule(draft: JournalDraft) {
      pendingDrafts.set(draft.id, draft);
      clearTimeout(timer);
      timer = setTimeout(flush, DEBOUNCE_MS);
    },

    /** Cancels the pending write and deletes the stored draft. */
    async remove(id: string) {
      pendingDrafts.delete(id);
      // If this fails, the draft is offered again after a restart; no text is lost.
      await journalRepo.deleteDraft(id).catch(() => undefined);
    },
  };
}
