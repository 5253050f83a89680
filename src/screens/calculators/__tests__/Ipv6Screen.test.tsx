import { expectResults, queryResult } from '@test/calculators';
import { fillFields } from '@test/interactions';
import { getButton } from '@test/queries';
import { screen } from '@testing-library/react-native';

import { openFilledCalculator, parseReport } from './calculatorHelpers';

const MAC_LABEL = 'MAC address (optional)';

function openIpv6(addressText, macText = '') {
  return openFilledCalculator('IPv6 Helper', { Address: addressText, [MAC_LABEL]: macText });
}

it.each([
  ['2001:db8::5:0:0:9', { 'Full form': '2001:0db8:0000:0000:0005:0000:0000:0009' }],
  ['2001:db8:0:1:1:1:1:1', { Compressed: '2001:db8:0:1:1:1:1:1' }],
  ['::FFFF:192.0.2.1', { Compressed: '::ffff:192.0.2.1' }],
  ['[fe80::1%eth0]', { Compressed: 'fe80::1', Zone: 'eth0', Scope: 'Link-local' }],
  ['2001:db8:1:2::9/48', { Network: '2001:db8:1::/48', Scope: 'Global unicast' }],
  ['::', { Compressed: '::', Scope: 'Unspecified' }],
  ['::1', { Scope: 'Loopback' }],
  ['fd00::1', { Scope: 'Unique-local' }],
  ['ff05::2', { Scope: 'Multicast', 'Multicast scope': 'Site-local' }],
  ['4000::1', { Scope: 'Reserved' }],
])('shows for %s the results %j', async (addressText, expectedValues) => {
  await openIpv6(addressText);
  expectResults(expectedValues);
});

it('names a special-purpose range', async () => {
  await openIpv6('2001:db8::1');
  expect(queryResult('Special purpose')).toContain('Documentation');
});

it('removes the network when the prefix length is removed', async () => {
  const { user } = await openIpv6('2001:db8::1/64');
  await fillFields(user, { Address: '2001:db8::1' });
  expect(queryResult('Network')).toBeNull();
});

it.each(['52:54:00:ab:cd:ef', '52-54-00-AB-CD-EF', '5254.00ab.cdef'])(
  'derives the link-local address from MAC %s alone',
  async macText => {
    await openIpv6('', macText);
    expectResults({ 'Link-local address': 'fe80::5054:ff:feab:cdef' });
  }
);

it('accepts the all-zero MAC', async () => {
  await openIpv6('', '0000.0000.0000');
  expectResults({ 'EUI-64 interface ID': '0200:00ff:fe00:0000' });
});

it('removes only the EUI-64 results when the MAC becomes invalid', async () => {
  const { user } = await openIpv6('2001:db8::1', '5254.00ab.cdef');
  await fillFields(user, { [MAC_LABEL]: '5254.00ab.cdeg' });
  expect(screen.getByRole('alert')).toHaveTextContent(/hex digits/);
  expect(queryResult('Link-local address')).toBeNull();
  expectResults({ Compressed: '2001:db8::1' });
});

it('keeps the EUI-64 results beside an invalid address', async () => {
  await openIpv6('2001:zz::1', '5254.00ab.cdef');
  expectResults({ 'EUI-64 interface ID': '5054:00ff:feab:cdef' });
});

it('copies the address and MAC results as one labeled block', async () => {
  const { user, clipboard } = await openIpv6('fd00:0::1', '5254.00ab.cdef');
  await user.press(getButton('Copy all results'));
  expect(parseReport(clipboard.text)).toMatchObject({
    Compressed: 'fd00::1',
    'Full form': 'fd00:0000:0000:0000:0000:0000:0000:0001',
    Scope: 'Unique-local',
    'EUI-64 interface ID': '5054:00ff:feab:cdef',
    'Link-local address': 'fe80::5054:ff:feab:cdef',
  });
});
