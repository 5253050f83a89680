import { createEntry } from '@test/fixtures/records';
import { createVersion1Storage, getVersion1Records } from '@test/fixtures/version1Storage';

import { createDefaultPrefs } from '../../records';
import { createRepositories } from '../createRepositories';

const ENTRIES = getVersion1Records(/^journal:/);
const ENTRY_IDS = ENTRIES.map(entry => entry.id);
const ENTRY_KEY = `journal:${ENTRY_IDS[0]}`;
const [PREFS] = getVersion1Records(/^prefs$/);

let storage, journalRepo, starRepo, prefsRepo;

beforeEach(() => {
  jest.setSystemTime(new Date(2026, 2, 10, 12));
  storage = createVersion1Storage();
  ({ journalRepo, starRepo, prefsRepo } = createRepositories(storage));
});

describe.each([
  ['truncated', '{"id":"a","tit'],
  ['empty', ''],
  ['JSON null', 'null'],
  ['of an unknown tag', JSON.stringify(createEntry('a', { tag: 'Outage' }))],
  ['of an invalid date', JSON.stringify(createEntry('a', { occurredAt: '2026-02-30T00:00:00Z' }))],
])('a record that is %s', (_description, json) => {
  it('is reported and hides no other entry', async () => {
    storage.values.set(ENTRY_KEY, json);
    const expected = { entries: ENTRIES.slice(1), unreadableCount: 1 };
    expect(await journalRepo.load()).toEqual(expect.objectContaining(expected));
  });

  it('stays stored through a load, a save and a deletion', async () => {
    storage.values.set(ENTRY_KEY, json);
    await journalRepo.load();
    await journalRepo.saveEntry(createEntry('new'));
    await journalRepo.deleteEntry(ENTRY_IDS[1]);
    expect(storage.values.get(ENTRY_KEY)).toBe(json);
  });

  it('is reported and hides no other draft or star', async () => {
    storage.values.set('draft:a', json).set('star:a', json);
    expect(await journalRepo.load()).toMatchObject({ drafts: { length: 2 }, unreadableCount: 1 });
    expect(await starRepo.load()).toMatchObject({ stars: { length: 1 }, unreadableCount: 1 });
  });
});

it('loads the rest of the journal when storage cannot return one value', async () => {
  storage.unreadableKeys.add(`draft:${ENTRY_IDS[0]}`);
  expect(await journalRepo.load()).toEqual({
    entries: ENTRIES,
    drafts: getVersion1Records(/^draft:/).slice(1),
    unreadableCount: 1,
  });
});

it.each(['saveEntry', 'saveDraft'])(
  '%s refuses a record that could not be loaded',
  async method => {
    const record = createEntry(ENTRY_IDS[0], { occurredAt: '+010000-01-01T00:00:00.000Z' });
    await expect(journalRepo[method](record)).rejects.toThrow('occurredAt');
    expect(storage.getWrittenKeys()).toEqual([]);
  }
);

describe.each([
  ['is missing', null],
  ['is truncated', '{"ids":["0b'],
  ['has the wrong type', '{"ids":7}'],
  ['omits ids', JSON.stringify({ ids: ENTRY_IDS.slice(0, 1) })],
  ['repeats ids', JSON.stringify({ ids: Array(60).fill(ENTRY_IDS).flat() })],
])('an index that %s', (_description, json) => {
  beforeEach(() => {
    storage.values.delete('journalIndex');
    if (json !== null) {
      storage.values.set('journalIndex', json);
    }
  });

  it('lists each entry once', async () => {
    expect((await journalRepo.load()).entries).toEqual(ENTRIES);
  });

  it('is rebuilt by the next save', async () => {
    await journalRepo.saveEntry(createEntry('new'));
    expect(JSON.parse(storage.values.get('journalIndex')).ids).toEqual([...ENTRY_IDS, 'new']);
  });
});

it('skips an indexed id that has no record, without reporting damage', async () => {
  storage.values.delete(ENTRY_KEY);
  const expected = { entries: ENTRIES.slice(1), unreadableCount: 0 };
  expect(await journalRepo.load()).toEqual(expect.objectContaining(expected));
});

it.each(Object.keys(createDefaultPrefs()))('resets an invalid prefs.%s alone', async field => {
  storage.values.set('prefs', JSON.stringify({ ...PREFS, [field]: 7 }));
  expect(await prefsRepo.load()).toEqual({ ...PREFS, [field]: createDefaultPrefs()[field] });
});

it('stores the replacement of an invalid installDate', async () => {
  storage.values.set('prefs', JSON.stringify({ ...PREFS, installDate: '2026-13-01' }));
  await prefsRepo.load();
  jest.setSystemTime(new Date(2026, 2, 15));
  expect((await prefsRepo.load()).installDate).toBe('2026-03-10');
});

it.each(['', 'null', '[]', '{"installDate":"2026-03-10","savedQ'])(
  'copies the unparsable prefs %j to prefs:corrupt, then writes fresh prefs',
  async json => {
    storage.values.set('prefs', json);
    expect(await prefsRepo.load()).toEqual(createDefaultPrefs());
    expect(storage.values.get('prefs:corrupt')).toBe(json);
    expect(storage.getWrittenKeys()).toEqual(['prefs:corrupt', 'prefs']);
  }
);
