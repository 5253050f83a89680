import { FakeKeyValueStorage } from '@test/FakeKeyValueStorage';
import { createDraft, createEntry } from '@test/fixtures/records';

import { createRepositories } from '@/services/storage/createRepositories';

import { createJournalStore, selectEditorFields } from '../journalStore';

let storage, journalRepo, store, actions;

async function launchStore() {
  ({ journalRepo } = createRepositories(storage));
  store = createJournalStore(journalRepo);
  actions = store.getState();
  await actions.load();
}

/** Launches on a copy of the storage, so the previous store's pending writes are lost. */
async function restartStore() {
  storage = new FakeKeyValueStorage(Object.fromEntries(storage.values));
  await launchStore();
}

const getBody = id => selectEditorFields(store.getState(), id).body;
const settleWrites = () => jest.advanceTimersByTimeAsync(500);

async function storeDraft(body) {
  actions.editDraft('a', { body });
  await settleWrites();
}

beforeEach(async () => {
  storage = new FakeKeyValueStorage({ 'journal:a': JSON.stringify(createEntry('a')) });
  await launchStore();
});

it('writes a draft once, 500 ms after the last edit', async () => {
  for (const body of ['one', 'two']) {
    actions.editDraft('a', { body });
    await jest.advanceTimersByTimeAsync(499);
  }
  expect(storage.getWrittenKeys()).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(storage.getWrittenKeys()).toEqual(['draft:a']);
});

it('stores a prefill at once and keeps the other draft', async () => {
  actions.editDraft('a', { body: 'Typed' });
  const prefillId = actions.startEntry({ body: 'Prefilled' });
  await jest.advanceTimersByTimeAsync(0);
  await restartStore();
  expect([getBody('a'), getBody(prefillId)]).toEqual(['Typed', 'Prefilled']);
});

it('gives a new entry a version 4 UUID', () => {
  expect(actions.startEntry()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f-]{17}$/);
});

it('deletes a draft that is edited back to the saved text', async () => {
  await storeDraft('Changed');
  await storeDraft('');
  expect((await journalRepo.load()).drafts).toEqual([]);
});

it.each(['saveEntry', 'discardDraft', 'deleteEntry'])(
  '%s cancels the pending write and deletes the stored draft',
  async action => {
    await storeDraft('Stored');
    actions.editDraft('a', { body: 'Pending' });
    await actions[action]('a');
    await settleWrites();
    expect((await journalRepo.load()).drafts).toEqual([]);
  }
);

it('keeps createdAt and sets updatedAt when an entry is saved again', async () => {
  actions.editDraft('a', { body: 'Edited' });
  await actions.saveEntry('a');
  const expected = createEntry('a', { body: 'Edited', updatedAt: new Date().toISOString() });
  expect((await journalRepo.load()).entries).toEqual([expected]);
});

it('keeps an edit that arrives during a save as a draft', async () => {
  actions.editDraft('a', { body: 'Saved' });
  const save = actions.saveEntry('a');
  actions.editDraft('a', { body: 'Saved, and more' });
  await save;
  expect(getBody('a')).toBe('Saved, and more');
});

it('does not mask a saved entry with an older draft that was not deleted', async () => {
  await storeDraft('Older');
  actions.editDraft('a', { title: 'Padded ', body: 'Newer' });
  storage.shouldFailCall = callIndex => storage.calls[callIndex].method === 'removeItem';
  await actions.saveEntry('a');
  await restartStore();
  expect(getBody('a')).toBe('Newer');
  expect(store.getState().drafts).toEqual([]);
});

it('stores the draft when the entry cannot be saved', async () => {
  actions.editDraft('a', { body: 'Unsaved' });
  storage.shouldFailCall = callIndex => storage.calls[callIndex].method === 'setMany';
  await expect(actions.saveEntry('a')).rejects.toThrow('setMany failed');
  await settleWrites();
  await restartStore();
  expect(getBody('a')).toBe('Unsaved');
});

it('keeps the draft in memory over its older stored copy on a reload', async () => {
  await storeDraft('Older');
  actions.editDraft('a', { body: 'Newer' });
  await actions.load();
  expect(store.getState().drafts).toEqual([createDraft('a', { body: 'Newer' })]);
});

it('does not restore a draft that is discarded during a reload', async () => {
  await storeDraft('Discarded');
  const load = actions.load();
  actions.discardDraft('a');
  await load;
  expect(store.getState().drafts).toEqual([]);
});

it('retries a failed draft deletion on the next flush', async () => {
  await storeDraft('Discarded');
  storage.writes.isFailing = true;
  actions.discardDraft('a');
  await settleWrites();
  storage.writes.isFailing = false;
  await actions.flushDrafts();
  expect((await journalRepo.load()).drafts).toEqual([]);
});

describe('when the write of one draft fails', () => {
  beforeEach(async () => {
    storage.shouldFailCall = callIndex => storage.calls[callIndex].keys.includes('draft:a');
    await storeDraft('Unstored');
  });

  it('stores it and clears the warning on the next flush', async () => {
    storage.shouldFailCall = () => false;
    await actions.flushDrafts();
    expect(store.getState().hasDraftWriteFailed).toBe(false);
    expect((await journalRepo.load()).drafts).toMatchObject([{ body: 'Unstored' }]);
  });

  it('keeps the warning when another draft is stored', async () => {
    actions.startEntry({ body: 'Other' });
    await settleWrites();
    expect(store.getState().hasDraftWriteFailed).toBe(true);
  });

  it('keeps the warning when another draft is discarded', () => {
    actions.discardDraft(actions.startEntry());
    expect(store.getState().hasDraftWriteFailed).toBe(true);
  });

  it('clears the warning when it is discarded during a retry', async () => {
    const flush = actions.flushDrafts();
    actions.discardDraft('a');
    await flush;
    expect(store.getState().hasDraftWriteFailed).toBe(false);
  });
});
