import type { Repositories } from '../types';
import { createJournalRepo } from './journalRepo';
import { createPrefsRepo } from './prefsRepo';
import type { KeyValueStorage } from './recordStorage';
import { createSerialQueue } from './serialQueue';
import { createStarRepo } from './starRepo';

export const DATABASE_NAME = 'backplane';

/** The repositories share one queue because native storage calls have no guaranteed order. */
export function createRepositories(storage: KeyValueStorage): Repositories {
  const enqueue = createSerialQueue();
  return {
    journalRepo: createJournalRepo(storage, enqueue),
    starRepo: createStarRepo(storage, enqueue),
    prefsRepo: createPrefsRepo(storage, enqueue),
  };
}
