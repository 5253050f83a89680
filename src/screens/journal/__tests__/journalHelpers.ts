import { createFakeServices } from '@test/fakeServices';
import { createEntry } from '@test/fixtures/records';
import { selectTab } from '@test/interactions';
import { getButton, getButtonByLabelStart, queryButton } from '@test/queries';
import { openTab, restartApp } from '@test/renderApp';
import { PHONE } from '@test/windows';
import { screen } from '@testing-library/react-native';

/** Returns a local time in March 2026. `openJournal` sets the clock to noon on the 10th. */
export const createTimestamp = (day, hours, minutes = 0) =>
  new Date(2026, 2, day, hours, minutes).toISOString();

export const SWAP_ENTRY = createEntry('swap', {
  title: 'Core switch swap',
  body: 'Moved the uplinks',
  tag: 'Change',
  occurredAt: createTimestamp(10, 9, 5),
});

export const FLAP_ENTRY = createEntry('flap', {
  title: 'BGP flap',
  body: `${'Checked the logs. '.repeat(30)}Hold timer expired on the core router`,
  tag: 'Incident',
  occurredAt: createTimestamp(9, 23, 30),
});

export const getTitleField = () => screen.getByLabelText('Title');
export const getBodyField = () => screen.getByLabelText('Details');
export const queryDraftRow = () => queryButton(/, Unsaved draft · /);
export const queryDiscardDialog = () => screen.queryByText('Discard changes?');
export const getRow = ({ title, tag }) => getButtonByLabelStart(`${title}, ${tag}, `);

export function getListedTitles() {
  return screen
    .queryAllByRole('button', { name: /, (Change|Incident|Learning|Note), \d\d:\d\d\./ })
    .map(row => (row.props.accessibilityLabel ?? row.props['aria-label']).split(', ')[0]);
}

export function createJournalServices(entries = [FLAP_ENTRY, SWAP_ENTRY]) {
  const services = createFakeServices();
  entries.forEach(entry => services.journalRepo.entries.set(entry.id, entry));
  return services;
}

export function openJournal(window = PHONE, services = createJournalServices()) {
  jest.setSystemTime(new Date(createTimestamp(10, 12)));
  return openTab('Journal', { window, services });
}

export async function openNewEntry(window = PHONE) {
  const app = await openJournal(window, createJournalServices([]));
  await app.user.press(getButton('New Entry'));
  return app;
}

export async function openSwapEntry(window = PHONE) {
  const app = await openJournal(window);
  await app.user.press(getRow(SWAP_ENTRY));
  return app;
}

export async function openDirtyEditor(window = PHONE) {
  const app = await openSwapEntry(window);
  await app.user.paste(getBodyField(), 'Unsaved text');
  return app;
}

/** Drops pending timers first, as the end of the process does. */
export async function restartOnJournal(services, window = PHONE) {
  jest.clearAllTimers();
  const app = await restartApp(services, window);
  await selectTab(app.user, 'Journal');
  return app;
}
