import { createStore } from 'zustand';

import { createDefaultPrefs, type Prefs } from '@/services/records';
import type { PrefsChange, PrefsRepo } from '@/services/types';

import type { LoadStatus } from './loadStatus';

export interface PrefsState {
  status: LoadStatus;
  prefs: Prefs;
  load(): Promise<void>;
  /**
   * Applies `change` in memory at once, then stores it. Resolves to false if the write fails.
   * The change then stays in memory, unless `rollsBackOnFailure` is set.
   */
  update(change: PrefsChange, options?: { rollsBackOnFailure: boolean }): Promise<boolean>;
}

function applyChange(prefs: Prefs, change: PrefsChange): Prefs {
  return { ...prefs, ...change(prefs) };
}

export function createPrefsStore(prefsRepo: PrefsRepo) {
  // The screen shows `pendingChanges` applied to `settledPrefs`. A rollback replays them without
  // the failed change, because an inverse change is wrong when two failed toggles overlap.
  let settledPrefs = createDefaultPrefs();
  const pendingChanges: PrefsChange[] = [];

  return createStore<PrefsState>()((set, get) => ({
    status: 'loading',
    prefs: settledPrefs,

    async load() {
      try {
        settledPrefs = await prefsRepo.load();
        set({ prefs: pendingChanges.reduce(applyChange, settledPrefs), status: 'ready' });
      } catch {
        set({ status: 'failed' });
      }
    },

    async update(change, options) {
      pendingChanges.push(change);
      set({ prefs: applyChange(get().prefs, change) });
      // After a failed read the screen shows defaults, and a change made from those is not stored.
      const isStored =
        get().status === 'ready' &&
        (await prefsRepo.update(change).then(
          () => true,
          () => false
        ));
      pendingChanges.splice(pendingChanges.indexOf(change), 1);
      if (isStored || !options?.rollsBackOnFailure) {
        settledPrefs = applyChange(settledPrefs, change);
      } else {
        set({ prefs: pendingChanges.reduce(applyChange, settledPrefs) });
      }
      return isStored;
    },
  }));
}
