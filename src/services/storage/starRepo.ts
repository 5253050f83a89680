import { cardStarSchema } from '../records';
import type { StarRepo } from '../types';
import { type KeyValueStorage, listKeys, readRecords, serializeRecord } from './recordStorage';
import type { Enqueue } from './serialQueue';

const STAR_KEY_PREFIX = 'star:';

export function createStarRepo(storage: KeyValueStorage, enqueue: Enqueue): StarRepo {
  return {
    load: () =>
      enqueue(async () => {
        const keys = await listKeys(storage, STAR_KEY_PREFIX);
        const { records, unreadableCount } = await readRecords(storage, keys, cardStarSchema);
        return { stars: records, unreadableCount };
      }),

    save: star =>
      enqueue(() => storage.setItem(STAR_KEY_PREFIX + star.cardId, serializeRecord(star))),

    delete: cardId => enqueue(() => storage.removeItem(STAR_KEY_PREFIX + cardId)),
  };
}
