import * as z from 'zod';

import { createDefaultPrefs, type Prefs, prefsSchema } from '../records';
import type { PrefsRepo } from '../types';
import { type KeyValueStorage, parseRecord, serializeRecord } from './recordStorage';
import type { Enqueue } from './serialQueue';

const PREFS_KEY = 'prefs';
const CORRUPT_PREFS_KEY = 'prefs:corrupt';

const prefsWithInstallDateSchema = z.object({ installDate: z.iso.date() });

export function createPrefsRepo(storage: KeyValueStorage, enqueue: Enqueue): PrefsRepo {
  /** A failed read rejects, so defaults never replace prefs that merely could not be read. */
  async function readOrCreatePrefs(): Promise<Prefs> {
    const json = await storage.getItem(PREFS_KEY);
    const storedPrefs = json === null ? null : parseRecord(json, prefsSchema);
    if (json !== null && storedPrefs === null) {
      await storage.setItem(CORRUPT_PREFS_KEY, json);
    }
    const prefs = storedPrefs ?? createDefaultPrefs();
    // A default `installDate` is today's date, so it must be stored or it would move every day.
    if (json === null || parseRecord(json, prefsWithInstallDateSchema) === null) {
      await storage.setItem(PREFS_KEY, serializeRecord(prefs));
    }
    return prefs;
  }

  return {
    load: () => enqueue(readOrCreatePrefs),

    update: change =>
      enqueue(async () => {
        const prefs = await readOrCreatePrefs();
        await storage.setItem(PREFS_KEY, serializeRecord({ ...prefs, ...change(prefs) }));
      }),
  };
}
