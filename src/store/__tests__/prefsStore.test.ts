import { createVersion1Storage, getVersion1Records } from '@test/fixtures/version1Storage';

import { createRepositories } from '@/services/storage/createRepositories';

import { createPrefsStore } from '../prefsStore';

const [STORED_PREFS] = getVersion1Records(/^prefs$/);

let storage, prefsRepo, store;

const createChange = isSaved => () => ({ savedQuestionIds: isSaved ? ['a'] : [] });
const setBookmark = isSaved =>
  store.getState().update(createChange(isSaved), { rollsBackOnFailure: true });

beforeEach(() => {
  storage = createVersion1Storage();
  ({ prefsRepo } = createRepositories(storage));
  store = createPrefsStore(prefsRepo);
});

describe('after a load', () => {
  beforeEach(async () => {
    await store.getState().load();
    await setBookmark(false);
  });

  it('shows a change before it is stored', () => {
    storage.writes.hold();
    setBookmark(true);
    expect(store.getState().prefs.savedQuestionIds).toEqual(['a']);
  });

  it('keeps a failed change that has no rollback in memory', async () => {
    storage.writes.isFailing = true;
    expect(await store.getState().update(() => ({ lastQuestionId: 'b' }))).toBe(false);
    await setBookmark(true);
    expect(store.getState().prefs).toMatchObject({ lastQuestionId: 'b', savedQuestionIds: [] });
  });

  it.each([[[true, true]], [[true, false]], [[false, true]], [[true, false, false]]])(
    'shows what is stored after overlapping toggles whose failures are %j',
    async failures => {
      const remainingFailures = [...failures];
      storage.shouldFailCall = index => storage.calls[index].isWrite && remainingFailures.shift();
      await Promise.all(failures.map((_isFailing, index) => setBookmark(index % 2 === 0)));
      expect(store.getState().prefs).toEqual(await prefsRepo.load());
    }
  );
});

describe('after a failed read', () => {
  beforeEach(async () => {
    storage.reads.isFailing = true;
    await store.getState().load();
    storage.reads.isFailing = false;
  });

  it('does not store a change that was made from the defaults', async () => {
    expect(await setBookmark(true)).toBe(false);
    expect(storage.getWrittenKeys()).toEqual([]);
  });

  it('shows the stored prefs after a retry', async () => {
    expect(store.getState().status).toBe('failed');
    await store.getState().load();
    expect(store.getState().prefs).toEqual(STORED_PREFS);
  });
});
