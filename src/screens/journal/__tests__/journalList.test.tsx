import { createEntry } from '@test/fixtures/records';
import { createVersion1Storage, getVersion1Records } from '@test/fixtures/version1Storage';
import { getButton, getCheckbox } from '@test/queries';
import { LAYOUTS } from '@test/windows';
import { act, screen } from '@testing-library/react-native';

import { createRepositories } from '@/services/storage/createRepositories';

import { formatEntries } from '../entryText';
import {
  createJournalServices,
  createTimestamp,
  FLAP_ENTRY,
  getListedTitles,
  getRow,
  getTitleField,
  openJournal,
  SWAP_ENTRY,
} from './journalHelpers';

const getSearchField = () => screen.getByLabelText('Search entries');

describe.each(LAYOUTS)('on a %s', (_layout, window) => {
  it('lists entries newest first by occurredAt, under one heading a day', async () => {
    const entries = [
      createEntry('old', { occurredAt: createTimestamp(2, 8), createdAt: createTimestamp(10, 11) }),
      SWAP_ENTRY,
      FLAP_ENTRY,
      createEntry('early', { occurredAt: createTimestamp(10, 0) }),
    ];
    await openJournal(window, createJournalServices(entries));
    expect(getListedTitles()).toEqual(['Core switch swap', 'Title early', 'BGP flap', 'Title old']);
    const headings = screen.getAllByRole('heading', { name: /day/ });
    expect(headings.map(heading => heading.props.children)).toEqual([
      'Today',
      'Yesterday',
      'Monday, 2 Mar 2026',
    ]);
  });

  it('shows the matching part of the body for a search in any letter case', async () => {
    const { user } = await openJournal(window);
    await user.paste(getSearchField(), 'HOLD TIMER');
    expect(getListedTitles()).toEqual(['BGP flap']);
    expect(getRow(FLAP_ENTRY)).toHaveTextContent(/….{0,30}Hold timer expired/);
  });

  it('combines the search with the tag filter', async () => {
    const { user } = await openJournal(window);
    await user.paste(getSearchField(), 'core');
    expect(getListedTitles()).toHaveLength(2);
    await user.press(getCheckbox('Incident'));
    expect(getListedTitles()).toEqual(['BGP flap']);
  });

  it('shows a saved entry that the filters would hide', async () => {
    const { user } = await openJournal(window);
    await user.paste(getSearchField(), 'core');
    await user.press(getCheckbox('Incident'));
    await user.press(getButton('New Entry'));
    await user.paste(getTitleField(), 'Spare optics');
    await user.press(getButton('Save'));
    expect(getListedTitles()).toContain('Spare optics');
  });

  it('copies only the filtered list', async () => {
    const { user, clipboard } = await openJournal(window);
    await user.press(getCheckbox('Incident'));
    await user.press(getButton('Copy 1 listed entry'));
    expect(clipboard.text).toBe(formatEntries([FLAP_ENTRY]));
  });

  it('says once that entries stay on the device', async () => {
    await openJournal(window);
    expect(screen.getAllByText(/stay on this device.*remove/)).toHaveLength(1);
  });

  it('shows the empty state under a notice after a failed read, until Retry succeeds', async () => {
    const services = createJournalServices();
    services.journalRepo.failReads();
    const { user } = await openJournal(window, services);
    await user.press(getButton('Retry'));
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be read. Nothing was deleted/);
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    services.journalRepo.failReads(false);
    await user.press(getButton('Retry'));
    expect(getListedTitles()).toHaveLength(2);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('offers to clear the filters when nothing matches', async () => {
  const { user } = await openJournal();
  await user.press(getCheckbox('Learning'));
  await user.paste(getSearchField(), 'absent');
  expect(screen.getByText('No entries match')).toBeOnTheScreen();
  await user.press(getButton('Show all entries'));
  expect(getListedTitles()).toHaveLength(2);
});

it('clears the tag filter when its chip is pressed again', async () => {
  const { user } = await openJournal();
  await user.press(getCheckbox('Change'));
  await user.press(getCheckbox('Change'));
  expect(getListedTitles()).toHaveLength(2);
});

it('does not show the empty state during a slow read', async () => {
  const services = createJournalServices();
  const releaseReads = services.journalRepo.reads.hold();
  await openJournal(undefined, services);
  expect(screen.queryByText('No entries yet')).toBeNull();
  await act(async () => releaseReads());
  expect(getListedTitles()).toHaveLength(2);
});

it('lists version 1 data and reports the damaged record among it', async () => {
  const storage = createVersion1Storage();
  storage.values.set('journal:damaged', '{');
  await openJournal(undefined, { ...createJournalServices(), ...createRepositories(storage) });
  const expectedTitles = getVersion1Records(/^journal:/).map(entry => entry.title);
  expect(getListedTitles()).toEqual(expectedTitles.reverse());
  expect(screen.getByRole('alert')).toHaveTextContent(/1 damaged record/);
});
