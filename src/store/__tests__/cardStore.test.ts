import { FakeKeyValueStorage } from '@test/FakeKeyValueStorage';
import { createStar } from '@test/fixtures/records';

import { createRepositories } from '@/services/storage/createRepositories';

import { createCardStore } from '../cardStore';

let storage, store, actions;

const isStarred = cardId => store.getState().starredIds.has(cardId);

beforeEach(() => {
  storage = new FakeKeyValueStorage({ 'star:stored': JSON.stringify(createStar('stored')) });
  store = createCardStore(createRepositories(storage).starRepo);
  actions = store.getState();
});

it('rolls back a removal that cannot be stored', async () => {
  await actions.load();
  storage.writes.isFailing = true;
  expect(await actions.toggleStar('stored')).toBe(false);
  expect(isStarred('stored')).toBe(true);
});

it('keeps showing the latest toggle when an earlier write completes', async () => {
  const firstToggle = actions.toggleStar('a');
  actions.toggleStar('a');
  storage.getLatency = callIndex => callIndex * 100;
  await firstToggle;
  expect(isStarred('a')).toBe(false);
});

it.each([[[true, true]], [[true, false]], [[false, true]], [[true, false, false]]])(
  'shows what is stored after overlapping toggles whose failures are %j',
  async failures => {
    storage.shouldFailCall = callIndex => failures[callIndex];
    await Promise.all(failures.map(() => actions.toggleStar('a')));
    expect(isStarred('a')).toBe(storage.values.has('star:a'));
  }
);

it('keeps a star that is added during the load', async () => {
  await Promise.all([actions.load(), actions.toggleStar('a')]);
  expect(store.getState().starredIds).toEqual(new Set(['stored', 'a']));
});

it('keeps the stored stars when one is added after a failed read', async () => {
  storage.shouldFailCall = callIndex => callIndex === 0;
  await actions.load();
  expect(store.getState().status).toBe('failed');
  await actions.toggleStar('a');
  await actions.load();
  expect(store.getState().starredIds).toEqual(new Set(['stored', 'a']));
});
