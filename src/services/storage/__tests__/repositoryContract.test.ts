import { FakeKeyValueStorage } from '@test/FakeKeyValueStorage';
import { createFakeServices } from '@test/fakeServices';
import { createDraft, createEntry, createStar } from '@test/fixtures/records';

import { createRepositories } from '../createRepositories';

function createFakeSubject() {
  const services = createFakeServices();
  return { ...services, getGates: repo => repo };
}

function createRealSubject() {
  const storage = new FakeKeyValueStorage();
  return { ...createRepositories(storage), getGates: () => storage };
}

const addBookmark = id => prefs => ({ savedQuestionIds: [...prefs.savedQuestionIds, id] });

const WRITES = [
  ['journalRepo', 'saveEntry', createEntry('b')],
  ['journalRepo', 'deleteEntry', 'a'],
  ['journalRepo', 'saveDraft', createDraft('b')],
  ['journalRepo', 'deleteDraft', 'a'],
  ['starRepo', 'save', createStar('b')],
  ['starRepo', 'delete', 'a'],
  ['prefsRepo', 'update', addBookmark('b')],
];

describe.each([
  ['Map fakes', createFakeSubject],
  ['real repositories', createRealSubject],
])('%s', (_name, createSubject) => {
  let subject, journalRepo, starRepo, prefsRepo;

  beforeEach(() => {
    jest.setSystemTime(new Date(2026, 2, 10, 23, 59));
    subject = createSubject();
    ({ journalRepo, starRepo, prefsRepo } = subject);
  });

  it('starts with no entry, draft or star', async () => {
    expect(await journalRepo.load()).toEqual({ entries: [], drafts: [], unreadableCount: 0 });
    expect(await starRepo.load()).toEqual({ stars: [], unreadableCount: 0 });
  });

  it('keeps the local date of the first load as installDate', async () => {
    await prefsRepo.load();
    jest.setSystemTime(new Date(2026, 2, 15));
    expect((await prefsRepo.load()).installDate).toBe('2026-03-10');
  });

  it('returns the text of an entry unchanged', async () => {
    const entry = createEntry('a', { title: '東京 🔥', body: ' "a"\\\r\n\0'.padEnd(20_000) });
    await journalRepo.saveEntry(entry);
    expect((await journalRepo.load()).entries).toEqual([entry]);
  });

  it('stores a draft that Save would refuse', async () => {
    const draft = createDraft('a', { title: '', body: 'x'.repeat(20_001) });
    await journalRepo.saveDraft(draft);
    expect((await journalRepo.load()).drafts).toEqual([draft]);
  });

  it('applies overlapping prefs updates in call order', async () => {
    await Promise.all(['a', 'b', 'c'].map(id => prefsRepo.update(addBookmark(id))));
    expect((await prefsRepo.load()).savedQuestionIds).toEqual(['a', 'b', 'c']);
  });

  it.each(['journalRepo', 'starRepo', 'prefsRepo'])('%s.load rejects a failed read', async name => {
    subject.getGates(subject[name]).reads.isFailing = true;
    await expect(subject[name].load()).rejects.toThrow('isFailing');
  });

  describe('with stored records', () => {
    beforeEach(async () => {
      await journalRepo.saveEntry(createEntry('a'));
      await journalRepo.saveDraft(createDraft('a'));
      await starRepo.save(createStar('a'));
      await prefsRepo.update(addBookmark('a'));
    });

    it('replaces an entry that is saved again', async () => {
      const entry = createEntry('a', { body: 'Edited' });
      await journalRepo.saveEntry(entry);
      expect((await journalRepo.load()).entries).toEqual([entry]);
    });

    it('deletes only the named entry', async () => {
      await journalRepo.saveEntry(createEntry('b'));
      await journalRepo.deleteEntry('a');
      expect((await journalRepo.load()).entries).toEqual([createEntry('b')]);
    });

    it('keeps the entry when its draft is deleted', async () => {
      await journalRepo.deleteDraft('a');
      expect(await journalRepo.load()).toMatchObject({ entries: [createEntry('a')], drafts: [] });
    });

    it('ignores the deletion of an unknown id', async () => {
      const expected = await journalRepo.load();
      await journalRepo.deleteEntry('unknown');
      await journalRepo.deleteDraft('unknown');
      expect(await journalRepo.load()).toEqual(expected);
    });

    it('deletes only the named star', async () => {
      await starRepo.save(createStar('b'));
      await starRepo.delete('a');
      expect((await starRepo.load()).stars).toEqual([createStar('b')]);
    });

    it('keeps the prefs fields that an update does not name', async () => {
      const previousPrefs = await prefsRepo.load();
      await prefsRepo.update(() => ({ lastQuestionId: 'b' }));
      expect(await prefsRepo.load()).toEqual({ ...previousPrefs, lastQuestionId: 'b' });
    });

    it.each(WRITES)('%s.%s rejects a failed write, unapplied', async (name, method, argument) => {
      const repo = subject[name];
      const expected = await repo.load();
      subject.getGates(repo).writes.isFailing = true;
      await expect(repo[method](argument)).rejects.toThrow('isFailing');
      expect(await repo.load()).toEqual(expected);
    });

    it.each(WRITES)('%s.%s waits for a slow write', async (name, method, argument) => {
      const releaseWrites = subject.getGates(subject[name]).writes.hold();
      const onResolved = jest.fn();
      const write = subject[name][method](argument).then(onResolved);
      await jest.advanceTimersByTimeAsync(60_000);
      expect(onResolved).not.toHaveBeenCalled();
      releaseWrites();
      await write;
      expect(onResolved).toHaveBeenCalled();
    });
  });
});
