import { createStore } from 'zustand';

import type { StarRepo } from '@/services/types';

import type { LoadStatus } from './loadStatus';

export interface CardState {
  status: LoadStatus;
  starredIds: ReadonlySet<string>;
  unreadableCount: number;
  searchText: string;
  isStarredOnly: boolean;
  selectedId: string | null;
  load(): Promise<void>;
  /** Shows the change at once. If the write fails, rolls it back and resolves to false. */
  toggleStar(cardId: string): Promise<boolean>;
}

function setMembership(ids: ReadonlySet<string>, id: string, isMember: boolean): Set<string> {
  return new Set(isMember ? [...ids, id] : [...ids].filter(memberId => memberId !== id));
}

export function createCardStore(starRepo: StarRepo) {
  // What storage holds. A rollback returns to it, whatever other toggles are in flight.
  let storedIds: ReadonlySet<string> = new Set();
  const latestWrites = new Map<string, Promise<void>>();

  return createStore<CardState>()((set, get) => {
    const showStar = (cardId: string, isStarred: boolean) =>
      set({ starredIds: setMembership(get().starredIds, cardId, isStarred) });

    return {
      status: 'loading',
      starredIds: storedIds,
      unreadableCount: 0,
      searchText: '',
      isStarredOnly: false,
      selectedId: null,

      async load() {
        try {
          const { stars, unreadableCount } = await starRepo.load();
          storedIds = new Set(stars.map(star => star.cardId));
          set({ starredIds: storedIds, unreadableCount, status: 'ready' });
        } catch {
          set({ status: 'failed' });
        }
      },

      async toggleStar(cardId) {
        const isStarred = !get().starredIds.has(cardId);
        showStar(cardId, isStarred);
        const write = isStarred
          ? starRepo.save({ cardId, starredAt: new Date().toISOString() })
          : starRepo.delete(cardId);
        latestWrites.set(cardId, write);
        try {
          await write;
          storedIds = setMembership(storedIds, cardId, isStarred);
          return true;
        } catch {
          return false;
        } finally {
          // An earlier write must not undo what a later toggle shows.
          if (latestWrites.get(cardId) === write) {
            showStar(cardId, storedIds.has(cardId));
          }
        }
      },
    };
  });
}
