import { expectResults, queryResult } from '@test/calculators';
import { fillFields } from '@test/interactions';
import { getButton, getCheckbox, getRadio } from '@test/queries';
import { openCalculator } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { parseReport } from './calculatorHelpers';

async function openProfile(profileLabel) {
  const app = await openCalculator('MTU/MSS');
  await app.user.press(getRadio(profileLabel));
  return app;
}

it.each([
  ['GRE', 24],
  ['IPsec', 73],
  ['DMVPN', 97],
  ['VXLAN', 50],
  ['PPPoE', 8],
  ['MPLS', 8],
])('defaults %s to %i bytes of overhead on a 1500-byte link', async (label, overheadBytes) => {
  await openProfile(label);
  expect(getRadio(label)).toBeChecked();
  expectResults({
    Overhead: String(overheadBytes),
    'Effective MTU': String(1500 - overheadBytes),
    'MSS clamp': String(1460 - overheadBytes),
    'MSS for IPv6': String(1440 - overheadBytes),
  });
});

it.each([
  ['GRE', 'Tunnel key', 'checkbox', '1472'],
  ['IPsec', 'NAT-T', 'checkbox', '1419'],
  ['IPsec', 'AES-GCM', 'radio', '1443'],
  ['DMVPN', 'Transport mode', 'radio', '1423'],
  ['DMVPN', 'Tunnel key', 'checkbox', '1399'],
  ['DMVPN', 'NAT-T', 'checkbox', '1395'],
  ['DMVPN', 'AES-CBC, SHA-256', 'radio', '1399'],
])('recalculates %s with "%s"', async (profileLabel, optionLabel, role, expectedMtu) => {
  const { user } = await openProfile(profileLabel);
  await user.press(screen.getByRole(role, { name: optionLabel }));
  expect(screen.getByRole(role, { name: optionLabel })).toBeChecked();
  expectResults({ 'Effective MTU': expectedMtu });
});

it('keeps the options of each profile separate', async () => {
  const { user } = await openProfile('GRE');
  await user.press(getCheckbox('Tunnel key'));
  await user.press(getRadio('DMVPN'));
  expectResults({ Overhead: '97' });
  await user.press(getRadio('GRE'));
  expectResults({ 'Effective MTU': '1472' });
});

it('counts 4 bytes for each MPLS label, starting at 2 labels', async () => {
  const { user } = await openProfile('MPLS');
  expect(screen.getByLabelText('Label count')).toHaveDisplayValue('2');
  expect(screen.getByText('4 bytes per label')).toBeOnTheScreen();
  await user.press(getButton('Decrease label count'));
  expectResults({ 'Effective MTU': '1496' });
});

it('draws the headers that make up the overhead', async () => {
  await openProfile('GRE');
  expect(screen.getByRole('img')).toHaveAccessibleName(/IPv4 20 bytes, GRE 4 bytes.*Payload 1436/);
});

it.each([
  ['576', '512'],
  ['9216', '9152'],
  ['575', null],
])('gives link MTU %s the MSS %s', async (linkMtuText, expectedMss) => {
  const { user } = await openProfile('GRE');
  await fillFields(user, { 'Link MTU': linkMtuText });
  expect(queryResult('MSS clamp')).toBe(expectedMss);
});

it('warns only when the effective MTU is below 1280', async () => {
  const { user } = await openProfile('GRE');
  await fillFields(user, { 'Link MTU': '1304' });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  await fillFields(user, { 'Link MTU': '1303' });
  expect(screen.getByRole('alert')).toHaveTextContent(/below 1280.*IPv6/);
  expect(queryResult('MSS for IPv6')).toBeNull();
});

it.each([
  ['VXLAN', '1550'],
  ['MPLS', '1508'],
  ['GRE', null],
])('gives %s the underlay MTU %s', async (profileLabel, expectedMtu) => {
  await openProfile(profileLabel);
  expect(queryResult('Underlay MTU for no clamp')).toBe(expectedMtu);
});

it('shows the customary DMVPN values only while they fit', async () => {
  const { user } = await openProfile('DMVPN');
  expectResults({ 'Customary MTU': '1400', 'Customary MSS': '1360' });
  await user.press(getCheckbox('NAT-T'));
  expect(queryResult('Customary MTU')).toBeNull();
});

it('copies the configuration for the current options', async () => {
  const { user, clipboard } = await openProfile('GRE');
  await user.press(getCheckbox('Tunnel key'));
  await user.press(getButton('Copy Configuration'));
  expect(clipboard.text).toBe('interface <TUNNEL>\n ip mtu 1472\n ip tcp adjust-mss 1432');
});

it('copies the input and the results as a labeled block', async () => {
  const { user, clipboard } = await openProfile('PPPoE');
  await user.press(getButton('Copy all results'));
  expect(parseReport(clipboard.text)).toMatchObject({
    'Link MTU': '1500',
    Profile: 'PPPoE',
    Overhead: '8',
    'Effective MTU': '1492',
    'MSS clamp': '1452',
  });
});
