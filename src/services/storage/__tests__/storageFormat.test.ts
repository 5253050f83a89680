import { FakeKeyValueStorage } from '@test/FakeKeyValueStorage';
import { createEntry } from '@test/fixtures/records';
import { createVersion1Storage, getVersion1Records } from '@test/fixtures/version1Storage';

import { createRepositories } from '../createRepositories';

const ENTRIES = getVersion1Records(/^journal:/);
const DRAFTS = getVersion1Records(/^draft:/);
const STARS = getVersion1Records(/^star:/);
const [PREFS] = getVersion1Records(/^prefs$/);

let storage, journalRepo, starRepo, prefsRepo;

beforeEach(() => {
  storage = createVersion1Storage();
  ({ journalRepo, starRepo, prefsRepo } = createRepositories(storage));
});

it('loads every version 1 record', async () => {
  expect(await journalRepo.load()).toEqual({
    entries: ENTRIES,
    drafts: DRAFTS,
    unreadableCount: 0,
  });
  expect(await starRepo.load()).toEqual({ stars: STARS, unreadableCount: 0 });
  expect(await prefsRepo.load()).toEqual(PREFS);
});

it('writes nothing while it loads version 1 data', async () => {
  await Promise.all([journalRepo.load(), starRepo.load(), prefsRepo.load()]);
  expect(storage.getWrittenKeys()).toEqual([]);
});

it('writes the version 1 keys and fields, with schemaVersion 1', async () => {
  const freshStorage = new FakeKeyValueStorage();
  const repos = createRepositories(freshStorage);
  const removeVersion = record => JSON.parse(JSON.stringify(record));
  await Promise.all([
    ...ENTRIES.map(removeVersion).map(repos.journalRepo.saveEntry),
    ...DRAFTS.map(removeVersion).map(repos.journalRepo.saveDraft),
    ...STARS.map(removeVersion).map(repos.starRepo.save),
    repos.prefsRepo.update(() => removeVersion(PREFS)),
  ]);
  storage.values.delete('prefs:corrupt');
  const parseValues = ({ values }) =>
    new Map([...values].map(([key, json]) => [key, JSON.parse(json)]));
  expect(parseValues(freshStorage)).toEqual(parseValues(storage));
});

it.each([
  ['new', 'new'],
  ['stored', ENTRIES[0].id],
])('saves a %s entry and the index in one call, and touches no other entry', async (_kind, id) => {
  await journalRepo.saveEntry(createEntry(id));
  const entryCalls = storage.calls.filter(
    call => call.isWrite || call.keys.some(key => key.startsWith('journal:'))
  );
  expect(entryCalls).toMatchObject([
    { method: 'setMany', keys: [`journal:${id}`, 'journalIndex'] },
  ]);
});

it('deletes the record before it updates the index', async () => {
  await journalRepo.deleteEntry(ENTRIES[0].id);
  expect(storage.getWrittenKeys()).toEqual([`journal:${ENTRIES[0].id}`, 'journalIndex']);
});

it.each([200, 201, 1001])('reads %i records of each kind, at most 200 a call', async count => {
  storage.values.clear();
  for (let index = 0; index < count; index++) {
    const json = JSON.stringify({ ...createEntry(`${index}`), ...STARS[0] });
    ['journal', 'draft', 'star'].forEach(kind => storage.values.set(`${kind}:${index}`, json));
  }
  const { entries, drafts } = await journalRepo.load();
  const { stars } = await starRepo.load();
  expect([entries.length, drafts.length, stars.length]).toEqual([count, count, count]);
  expect(Math.max(...storage.calls.map(call => call.keys.length))).toBeLessThanOrEqual(200);
});
