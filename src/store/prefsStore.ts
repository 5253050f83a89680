import { createStore } from 'zustand';

import { createDefaultPrefs, type Prefs } from '@/services/records';
import type { PrefsChange, PrefsRepo } from '@/services/types';

import type { LoadStatus } from './loadStatus';

export interface PrefsState {
  status: LoadStatus;
  prefs: Prefs;
  load(): Promise<void>;
  /** Applies `change` in memory at once, then stores it. Resolves to false if the write fails. */
  update(change: PrefsChange, rollback?: PrefsChange): Promise<boolean>;
}

export function createPrefsStore(prefsRepo: PrefsRepo) {
  return createStore<PrefsState>()((set, get) => {
    const applyChange = (change: PrefsChange) =>
      set(({ prefs }) => ({ prefs: { ...prefs, ...change(prefs) } }));

    return {
      status: 'loading',
      prefs: createDefaultPrefs(),

      async load() {
        try {
          set({ prefs: await prefsRepo.load(), status: 'ready' });
        } catch {
          set({ status: 'failed' });
        }
      },

      async update(change, rollback) {
        applyChange(change);
        // After a failed read the screen shows defaults, and a change made from those is not stored.
        const isStored =
          get().status === 'ready' &&
          (await prefsRepo.update(change).then(
            () => true,
            () => false
          ));
        if (!isStored && rollback) {
          applyChange(rollback);
        }
        return isStored;
      },
    };
  });
}
