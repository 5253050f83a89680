import { getValue } from '../../__tests__/addressFixtures';
import { parseIpv6Input } from '../ipv6Input';

const LINK_LOCAL_ADDRESS = (0xfe80n << 112n) | 1n;

it.each([
  [' FE80::1\n', null, null],
  ['fe80::1/64', null, 64],
  ['fe80::1 / 0', null, 0],
  ['ipv6 address fe80::1/64', null, 64],
  ['inet6 fe80::1/64', null, 64],
  ['[fe80::1]', null, null],
  ['[fe80::1]:443', null, null],
  ['[fe80::1]/128', null, 128],
  ['[fe80::1%eth0]', 'eth0', null],
  ['fe80::1%12', '12', null],
  ['fe80::1%eth0/64', 'eth0', 64],
  ['fe80::1%eth0/10', 'eth0', 10],
  ['fe80::1%Eth1/10', 'Eth1/10', null],
  ['fe80::1%GigabitEthernet0/0/1', 'GigabitEthernet0/0/1', null],
  ['fe80::1%ge-0/0/1.0', 'ge-0/0/1.0', null],
  ['fe80::1%Gi0/1/64', 'Gi0/1', 64],
])('reads %j with zone %s and length %s', (text, zone, prefixLength) => {
  expect(getValue(parseIpv6Input(text))).toEqual({
    address: LINK_LOCAL_ADDRESS,
    zone,
    prefixLength,
  });
});

it.each(['', 'fe80:', '[fe80:', '[fe80::1', 'fe80::1%', 'fe80::1/', 'fe80::1%Gi0/'])(
  'marks %j as incomplete',
  text => {
    expect(parseIpv6Input(text)).toMatchObject({ isValid: false, isIncomplete: true });
  }
);

it.each([
  ['fe80::1/129', 'Prefix length must be 0 to 128'],
  ['fe80::1/64/64', 'An address has one prefix length'],
  ['2001:db8/32', 'An address has eight groups, or :: for the missing ones'],
  ['[2001:db8]', 'An address has eight groups, or :: for the missing ones'],
  ['[xyz', 'Use hex digits and colons only'],
  ['[fe80::1]x', 'Only a port or a prefix length can follow the bracket'],
  ['fe80::1%/64', 'Add the zone after %'],
  ['fe80::1%en0 prefixlen 64', 'A zone is one interface name or number'],
])('refuses %j with "%s"', (text, message) => {
  expect(parseIpv6Input(text)).toEqual({ isValid: false, isIncomplete: false, message });
});
