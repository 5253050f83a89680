import { expectResults, fillHostCounts } from '@test/calculators';
import { fillFields, selectTab } from '@test/interactions';
import { findRoute, followRoute } from '@test/playbooks';
import {
  getButton,
  getButtonByLabelStart,
  getCheckbox,
  getRadio,
  toPlainText,
} from '@test/queries';
import { openCalculator, openTab, renderApp, restartApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { colors } from '@/config/theme';
import { CARDS } from '@/content/cardCatalog';
import { QUESTIONS } from '@/content/questionCatalog';

afterEach(() => jest.restoreAllMocks());

it('acceptance check 1: a fresh install shows the empty journal', async () => {
  await openTab('Journal');
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

it('acceptance check 2: 192.168.10.77 /26 gives every subnet result', async () => {
  const { user } = await openCalculator('IPv4 Subnet');
  await fillFields(user, { Address: '192.168.10.77', 'Prefix or mask': '/26' });
  expectResults({
    Network: '192.168.10.64',
    Broadcast: '192.168.10.127',
    'First host': '192.168.10.65',
    'Last host': '192.168.10.126',
    'Usable hosts': '62',
    Mask: '255.255.255.192',
    Wildcard: '0.0.0.63',
    Class: 'C',
    'Private (RFC 1918)': 'Yes',
  });
});

it('acceptance check 3: a /31 has 2 usable hosts', async () => {
  const { user } = await openCalculator('IPv4 Subnet');
  await fillFields(user, { Address: '10.0.0.0', 'Prefix or mask': '/31' });
  expectResults({ 'Usable hosts': '2' });
});

it('acceptance check 4: 100, 50 and 20 hosts split a /24 into a /25, a /26 and a /27', async () => {
  const { user } = await openCalculator('VLSM Splitter');
  await fillFields(user, { 'Parent prefix': '10.1.0.0/24' });
  await fillHostCounts(user, [100, 50, 20]);
  expect(getButtonByLabelStart('Copy Subnet 1,')).toHaveTextContent(/10\.1\.0\.0\/25/);
  expect(getButtonByLabelStart('Copy Subnet 2,')).toHaveTextContent(/10\.1\.0\.128\/26/);
  expect(getButtonByLabelStart('Copy Subnet 3,')).toHaveTextContent(/10\.1\.0\.192\/27/);
});

it('acceptance check 5: four adjacent /24s summarize to a /22', async () => {
  const { user } = await openCalculator('Supernet');
  await fillFields(user, {
    Prefixes: '172.16.0.0/24\n172.16.1.0/24\n172.16.2.0/24\n172.16.3.0/24',
  });
  expectResults({ 'Smallest covering supernet': '172.16.0.0/22' });
});

it('acceptance check 6: a MAC address gives its interface ID and link-local address', async () => {
  const { user } = await openCalculator('IPv6 Helper');
  await fillFields(user, { 'MAC address (optional)': '00:1A:2B:3C:4D:5E' });
  expectResults({
    'EUI-64 interface ID': '021a:2bff:fe3c:4d5e',
    'Link-local address': 'fe80::21a:2bff:fe3c:4d5e',
  });
});

it('acceptance check 7: GRE on a 1500-byte link gives MTU 1476 and MSS 1436', async () => {
  const { user } = await openCalculator('MTU/MSS');
  await fillFields(user, { 'Link MTU': '1500' });
  await user.press(getRadio('GRE'));
  expectResults({ 'Effective MTU': '1476', 'MSS clamp': '1436' });
});

it('acceptance check 8: typing /20 fills the mask and the wildcard', async () => {
  const { user } = await openCalculator('Wildcard/Mask');
  await user.type(screen.getByLabelText('Prefix length'), '/20');
  expect(screen.getByLabelText('Subnet mask')).toHaveDisplayValue('255.255.240.0');
  expect(screen.getByLabelText('ACL wildcard')).toHaveDisplayValue('0.0.15.255');
});

it('acceptance check 9: a wrong option turns red and reveals the answer, with no score', async () => {
  const [{ stem, correctIndex, explanation }] = QUESTIONS;
  const getOption = index => getButtonByLabelStart(`${'ABCD'[index]}: `);
  const wrongIndex = (correctIndex + 1) % 4;
  const explanationStart = toPlainText(explanation.split('\n\n')[0]);
  const { user } = await openTab('Questions');
  await user.press(getButtonByLabelStart(toPlainText(stem)));
  expect(screen.queryByText(explanationStart)).not.toBeOnTheScreen();

  await user.press(getOption(wrongIndex));

  expect(getOption(wrongIndex)).toHaveStyle({ borderColor: colors.danger });
  expect(getOption(wrongIndex)).toHaveAccessibleName(/ Wrong\./);
  expect(getOption(correctIndex)).toHaveStyle({ borderColor: colors.success });
  expect(getOption(correctIndex)).toHaveAccessibleName(/ Correct\./);
  expect(screen.getByText(explanationStart)).toBeOnTheScreen();
  const scorePattern = /\bscore\b|^\d+ ?%|\d+ (correct|right|wrong)\b|^(pass|fail)(ed)?$/i;
  expect(screen.queryAllByText(scorePattern, { includeHiddenElements: true })).toHaveLength(0);
});

it('acceptance check 10: an incident survives a restart, is found by search and is deleted', async () => {
  const firstLaunch = await openTab('Journal');
  await firstLaunch.user.press(getButton('New Entry'));
  await fillFields(firstLaunch.user, { Title: 'Core outage', Details: 'Replaced the transceiver' });
  await firstLaunch.user.press(getRadio('Incident'));
  await firstLaunch.user.press(getButton('Save'));

  const { user, journalRepo } = await restartApp(firstLaunch.services);
  await selectTab(user, 'Journal');
  expect(getButtonByLabelStart('Core outage, Incident')).toBeOnTheScreen();

  await fillFields(user, { 'Search entries': 'firewall' });
  expect(screen.queryByText('Core outage')).not.toBeOnTheScreen();
  await fillFields(user, { 'Search entries': 'transceiver' });
  await user.press(getButtonByLabelStart('Core outage, Incident'));

  await user.press(getButton('Delete'));
  expect(journalRepo.entries.size).toBe(1);
  await user.press(getButton('Delete entry'));
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  expect(journalRepo.entries.size).toBe(0);
});

it('acceptance check 11: "Starred only" lists only the starred card', async () => {
  const starLabel = `Star: ${CARDS[2].title}`;
  const { user } = await openTab('Cards');
  await user.press(getCheckbox(starLabel));
  await user.press(getCheckbox('Starred only'));
  // Each archive row has one star toggle.
  expect(getCheckbox(/^Star: /)).toHaveAccessibleName(starLabel);
  expect(screen.getByText(CARDS[2].title)).toBeOnTheScreen();
});

it('acceptance check 12: offline, a concluded playbook is logged to the journal', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const { playbook, path } = findRoute(step => step.isConclusion);
  const { user, journalRepo } = await renderApp();
  await followRoute(user, { playbook, path });
  await user.press(getButton('Log to journal'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue(playbook.title);
  expect(getRadio('Incident')).toBeChecked();
  const body = screen.getByLabelText('Details').props.value;
  path.forEach(({ label }) => expect(body).toContain(label));

  await user.press(getButton('Save'));
  expect([...journalRepo.entries.values()]).toMatchObject([
    { title: playbook.title, tag: 'Incident', body },
  ]);
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});
