import { expectResults } from '@test/calculators';
import { fillFields } from '@test/interactions';
import { getButton, getButtonByLabelStart } from '@test/queries';
import { screen } from '@testing-library/react-native';

import { openFilledCalculator, parseReport } from './calculatorHelpers';

const FIELD_LABELS = ['Prefix length', 'Subnet mask', 'ACL wildcard'];

const openMask = textsByLabel => openFilledCalculator('Wildcard/Mask', textsByLabel);
const listFieldValues = () => FIELD_LABELS.map(label => screen.getByLabelText(label).props.value);

it.each([
  ['Subnet mask', '255.255.255.192', ['/26', '255.255.255.192', '0.0.0.63']],
  ['ACL wildcard', '0.0.3.255', ['/22', '255.255.252.0', '0.0.3.255']],
  ['Prefix length', '/0', ['/0', '0.0.0.0', '255.255.255.255']],
  ['ACL wildcard', '0.0.0.0', ['/32', '255.255.255.255', '0.0.0.0']],
])('fills the other fields from %s %s', async (label, text, expectedValues) => {
  await openMask({ [label]: text });
  expect(listFieldValues()).toEqual(expectedValues);
});

it('does not rewrite the edited field', async () => {
  await openMask({ 'Prefix length': '24' });
  expect(listFieldValues()).toEqual(['24', '255.255.255.0', '0.0.0.255']);
});

it('follows the field that was edited last', async () => {
  await openMask({ 'Prefix length': '/24', 'Subnet mask': '255.0.0.0' });
  expect(listFieldValues()).toEqual(['/8', '255.0.0.0', '0.255.255.255']);
});

it('explains that a non-contiguous wildcard is valid only in an ACL', async () => {
  await openMask({ 'ACL wildcard': '0.0.254.255' });
  expect(screen.getByRole('alert')).toHaveTextContent('Not a contiguous mask');
  expect(screen.getByText(/valid in an ACL.*no prefix length/)).toBeOnTheScreen();
});

it('empties the other fields while one is invalid', async () => {
  const { user } = await openMask({ 'Prefix length': '/24' });
  await fillFields(user, { 'ACL wildcard': '0.0.254.255' });
  expect(listFieldValues()).toEqual(['', '', '0.0.254.255']);
});

it('shows the bit diagram and the address count', async () => {
  await openMask({ 'Prefix length': '/20' });
  expect(screen.getByRole('img', { name: '20 ones, then 12 zeros' })).toHaveTextContent(/11110000/);
  expectResults({ Addresses: '4,096' });
});

it('lists /0 to /32 in the reference table', async () => {
  await openMask({});
  const rows = screen.getAllByLabelText(/^Use \//);
  expect(rows).toHaveLength(33);
  rows.forEach((row, length) => expect(row).toHaveAccessibleName(new RegExp(`^Use /${length},`)));
});

it('fills every field from a reference row, replacing invalid text', async () => {
  const { user } = await openMask({ 'ACL wildcard': '0.0.254.255' });
  await user.press(getButtonByLabelStart('Use /27,'));
  expect(listFieldValues()).toEqual(['/27', '255.255.255.224', '0.0.0.31']);
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName(/^Use \/27,/);
});

it('copies every form as a labeled block', async () => {
  const { user, clipboard } = await openMask({ 'Prefix length': '20' });
  await user.press(getButton('Copy all results'));
  expect(parseReport(clipboard.text)).toEqual({
    Prefix: '/20',
    Mask: '255.255.240.0',
    Wildcard: '0.0.15.255',
    Addresses: '4096',
  });
});
