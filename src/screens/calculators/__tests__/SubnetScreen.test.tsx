import { expectResults, queryResult } from '@test/calculators';
import { fillFields } from '@test/interactions';
import { getButton } from '@test/queries';
import { screen } from '@testing-library/react-native';

import { openFilledCalculator, parseReport } from './calculatorHelpers';

function openSubnet(addressText, lengthText = '') {
  return openFilledCalculator('IPv4 Subnet', {
    'Prefix or mask': lengthText,
    Address: addressText,
  });
}

it.each([
  ['10.0.0.77', '26'],
  ['10.0.0.77', '255.255.255.192'],
  ['10.0.0.77/26', ''],
  ['10.0.0.77 255.255.255.192', ''],
])('reads address "%s" with length "%s"', async (addressText, lengthText) => {
  await openSubnet(addressText, lengthText);
  expectResults({ Subnet: '10.0.0.64/26' });
});

it('shows the length of the address field in place of an older one', async () => {
  await openSubnet('10.0.0.77/26', '/8');
  expect(screen.getByLabelText('Prefix or mask')).toHaveDisplayValue('/26');
  expectResults({ Subnet: '10.0.0.64/26' });
});

it('removes the result when the length is cleared', async () => {
  const { user } = await openSubnet('10.0.0.77', '/26');
  await user.clear(screen.getByLabelText('Prefix or mask'));
  expect(queryResult('Subnet')).toBeNull();
});

it('rejects a wildcard in the mask field with a hint', async () => {
  await openSubnet('10.0.0.77', '0.0.0.255');
  expect(screen.getByRole('alert')).toHaveTextContent('Not a contiguous mask');
  expect(screen.getByText(/wildcard.*255\.255\.255\.0/)).toBeOnTheScreen();
});

it('rejects leading zeros', async () => {
  await openSubnet('10.01.0.1', '/24');
  expect(screen.getByRole('alert')).toHaveTextContent(/Leading zeros/);
});

it.each([
  [31, { 'First host': '192.0.2.6', 'Last host': '192.0.2.7', 'Usable hosts': '2' }],
  [32, { 'First host': '192.0.2.7', 'Last host': '192.0.2.7', 'Usable hosts': '1' }],
])('says that a /%i has no broadcast address', async (length, expectedValues) => {
  await openSubnet(`192.0.2.7/${length}`);
  expect(screen.getByText(`None in a /${length}`)).toBeOnTheScreen();
  expect(queryResult('Broadcast')).toBeNull();
  expectResults(expectedValues);
});

it.each([
  ['10.0.0.1/0', ''],
  ['10.0.0.1', '0'],
])('calculates a /0 from address "%s" with length "%s"', async (addressText, lengthText) => {
  await openSubnet(addressText, lengthText);
  expectResults({ Mask: '0.0.0.0', 'Usable hosts': '4,294,967,294' });
});

it('updates the private flag at the edge of RFC 1918 space', async () => {
  const { user } = await openSubnet('172.31.255.255', '/24');
  expectResults({ 'Private (RFC 1918)': 'Yes' });
  await fillFields(user, { Address: '172.32.0.1' });
  expectResults({ 'Private (RFC 1918)': 'No' });
});

it('names a special-purpose range beside the private flag', async () => {
  await openSubnet('100.64.0.1/10');
  expect(queryResult('Special purpose')).toContain('CGNAT');
  expectResults({ 'Private (RFC 1918)': 'No' });
});

it('draws the bits of the address', async () => {
  await openSubnet('192.168.10.77/26');
  expect(screen.getByRole('img', { name: '26 network bits and 6 host bits' })).toHaveTextContent(
    /11000000.*10101000.*00001010.*01001101/
  );
});

it('copies every result as a labeled block', async () => {
  const { user, clipboard } = await openSubnet('172.16.5.4/20');
  await user.press(getButton('Copy all results'));
  expect(parseReport(clipboard.text)).toMatchObject({
    Address: '172.16.5.4',
    Subnet: '172.16.0.0/20',
    Network: '172.16.0.0',
    Broadcast: '172.16.15.255',
    'First host': '172.16.0.1',
    'Last host': '172.16.15.254',
    'Usable hosts': '4094',
    Mask: '255.255.240.0',
    Wildcard: '0.0.15.255',
    Class: 'B',
    'Private (RFC 1918)': 'Yes',
  });
});
