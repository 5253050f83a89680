import { FakeKeyValueStorage } from '@test/FakeKeyValueStorage';
import { createDraft, createEntry, createStar } from '@test/fixtures/records';
import { createVersion1Storage, getVersion1Records } from '@test/fixtures/version1Storage';
import fc from 'fast-check';

import { createRepositories } from '../createRepositories';

const [{ id: STORED_ID }] = getVersion1Records(/^journal:/);
const [{ cardId: STARRED_ID }] = getVersion1Records(/^star:/);

const OPERATIONS = {
  'journalRepo.load': repos => repos.journalRepo.load(),
  'saveEntry of a new entry': repos => repos.journalRepo.saveEntry(createEntry('new')),
  'saveEntry of a stored entry': repos => repos.journalRepo.saveEntry(createEntry(STORED_ID)),
  deleteEntry: repos => repos.journalRepo.deleteEntry(STORED_ID),
  saveDraft: repos => repos.journalRepo.saveDraft(createDraft(STORED_ID)),
  deleteDraft: repos => repos.journalRepo.deleteDraft(STORED_ID),
  'starRepo.load': repos => repos.starRepo.load(),
  'starRepo.save': repos => repos.starRepo.save(createStar('new')),
  'starRepo.delete': repos => repos.starRepo.delete(STARRED_ID),
  'prefsRepo.load': repos => repos.prefsRepo.load(),
  'prefsRepo.update': repos => repos.prefsRepo.update(() => ({ lastQuestionId: 'new' })),
};

const INITIAL_STATES = {
  'intact storage': {},
  'a corrupt index and corrupt prefs': { journalIndex: '{"ids":[', prefs: '{"id":' },
};

const FAILURE_MODES = {
  'each call fails in turn': failingIndex => callIndex => callIndex === failingIndex,
  'storage stops at each call in turn': failingIndex => callIndex => callIndex >= failingIndex,
};

/** Loads a copy of `storage`, as the next launch would. */
async function loadAfterRestart(storage) {
  const copy = new FakeKeyValueStorage(Object.fromEntries(storage.values));
  const repos = Object.values(createRepositories(copy));
  return [...(await Promise.all(repos.map(repo => repo.load()))), copy.values.get('prefs:corrupt')];
}

describe.each(Object.entries(INITIAL_STATES))('with %s', (_stateName, overrides) => {
  async function runOperation(operation, shouldFailCall) {
    const storage = createVersion1Storage();
    Object.entries(overrides).forEach(([key, value]) => storage.values.set(key, value));
    storage.shouldFailCall = shouldFailCall;
    const dataBefore = await loadAfterRestart(storage);
    const [result] = await Promise.allSettled([operation(createRepositories(storage))]);
    const outcome = { result, data: await loadAfterRestart(storage) };
    return { outcome, dataBefore, callCount: storage.calls.length };
  }

  describe.each(Object.entries(FAILURE_MODES))('when %s', (_modeName, createPredicate) => {
    it.each(Object.keys(OPERATIONS))('%s completes, or rejects with no change', async name => {
      const success = await runOperation(OPERATIONS[name], () => false);
      const rejection = {
        result: { status: 'rejected', reason: expect.any(Error) },
        data: success.dataBefore,
      };
      expect(success.outcome.result.status).toBe('fulfilled');
      for (let callIndex = 0; callIndex < success.callCount; callIndex++) {
        const { outcome } = await runOperation(OPERATIONS[name], createPredicate(callIndex));
        expect(outcome).toEqual(outcome.result.status === 'rejected' ? rejection : success.outcome);
      }
    });
  });
});

it.each([
  ['saveEntry of a new entry', 'journalIndex'],
  ['deleteEntry', 'journalIndex'],
  ['prefsRepo.load', 'prefs'],
  ['prefsRepo.update', 'prefs'],
])('%s writes nothing after a failed read of %s', async (name, key) => {
  const storage = createVersion1Storage();
  storage.unreadableKeys.add(key);
  await expect(OPERATIONS[name](createRepositories(storage))).rejects.toThrow('getItem failed');
  expect(storage.getWrittenKeys()).toEqual([]);
});

it('runs the next operation after one rejects', async () => {
  const storage = new FakeKeyValueStorage();
  storage.shouldFailCall = callIndex => callIndex === 0;
  const { journalRepo } = createRepositories(storage);
  await Promise.allSettled(['a', 'b'].map(id => journalRepo.saveEntry(createEntry(id))));
  expect((await journalRepo.load()).entries).toEqual([createEntry('b')]);
});

it('runs the operations of all repositories through one queue', async () => {
  const storage = new FakeKeyValueStorage();
  const { journalRepo, starRepo, prefsRepo } = createRepositories(storage);
  storage.writes.hold();
  starRepo.save(createStar('a'));
  journalRepo.load();
  prefsRepo.load();
  await jest.advanceTimersByTimeAsync(0);
  expect(storage.calls).toHaveLength(1);
});

it('applies overlapping saves and deletions in call order at any latency', async () => {
  const writeArbitrary = fc.record({ id: fc.constantFrom('a', 'b', 'c'), isSave: fc.boolean() });
  const latencyArbitrary = fc.array(fc.nat(20), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(writeArbitrary, { minLength: 2 }),
      latencyArbitrary,
      async (writes, latencies) => {
        const storage = new FakeKeyValueStorage();
        storage.getLatency = callIndex => latencies[callIndex % latencies.length];
        const { journalRepo } = createRepositories(storage);
        const expected = new Map();
        await Promise.all(
          writes.map(({ id, isSave }, index) => {
            if (!isSave) {
              expected.delete(id);
              return journalRepo.deleteEntry(id);
            }
            expected.set(id, createEntry(id, { body: `Revision ${index}` }));
            return journalRepo.saveEntry(expected.get(id));
          })
        );
        expect((await journalRepo.load()).entries).toEqual([...expected.values()]);
        expect(JSON.parse(storage.values.get('journalIndex')).ids).toEqual([...expected.keys()]);
      }
    )
  );
});
