import * as z from 'zod';

import { journalDraftSchema, journalEntrySchema } from '../records';
import type { JournalRepo } from '../types';
import {
  type KeyValueStorage,
  listKeys,
  parseRecord,
  readRecords,
  serializeRecord,
} from './recordStorage';
import type { Enqueue } from './serialQueue';

const INDEX_KEY = 'journalIndex';
const ENTRY_KEY_PREFIX = 'journal:';
const DRAFT_KEY_PREFIX = 'draft:';

const indexSchema = z.object({ ids: z.array(z.string()) });

export function createJournalRepo(storage: KeyValueStorage, enqueue: Enqueue): JournalRepo {
  /** The record keys supply any id that the index lost, so a corrupt index hides no entry. */
  async function readEntryIds(): Promise<string[]> {
    const json = await storage.getItem(INDEX_KEY);
    const index = json === null ? null : parseRecord(json, indexSchema);
    const keys = await listKeys(storage, ENTRY_KEY_PREFIX);
    const recordIds = keys.map(key => key.slice(ENTRY_KEY_PREFIX.length));
    return [...new Set([...(index?.ids ?? []), ...recordIds])];
  }

  // Writes are validated, so a record that `load` would reject never replaces a readable one.
  return {
    load: () =>
      enqueue(async () => {
        const entryKeys = (await readEntryIds()).map(id => ENTRY_KEY_PREFIX + id);
        const entries = await readRecords(storage, entryKeys, journalEntrySchema);
        const draftKeys = await listKeys(storage, DRAFT_KEY_PREFIX);
        const drafts = await readRecords(storage, draftKeys, journalDraftSchema);
        return {
          entries: entries.records,
          drafts: drafts.records,
          unreadableCount: entries.unreadableCount + drafts.unreadableCount,
        };
      }),

    saveEntry: entry =>
      enqueue(async () => {
        const ids = await readEntryIds();
        // `setMany` is one transaction, so the record and the index cannot disagree.
        await storage.setMany({
          [ENTRY_KEY_PREFIX + entry.id]: serializeRecord(journalEntrySchema.parse(entry)),
          [INDEX_KEY]: serializeRecord({ ids: ids.includes(entry.id) ? ids : [...ids, entry.id] }),
        });
      }),

    deleteEntry: id =>
      enqueue(async () => {
        const ids = (await readEntryIds()).filter(indexedId => indexedId !== id);
        await storage.removeItem(ENTRY_KEY_PREFIX + id);
        // The entry is deleted even if this write fails: `load` skips an id with no record.
        await storage.setItem(INDEX_KEY, serializeRecord({ ids })).catch(() => undefined);
      }),

    saveDraft: draft =>
      enqueue(() =>
        storage.setItem(
          DRAFT_KEY_PREFIX + draft.id,
          serializeRecord(journalDraftSchema.parse(draft))
        )
      ),

    deleteDraft: id => enqueue(() => storage.removeItem(DRAFT_KEY_PREFIX + id)),
  };
}
