import { getValue } from '../../__tests__/addressFixtures';
import { parseIpv6 } from '../../address/ipv6';
import { classifyIpv6 } from '../classifyIpv6';

const classifyText = (text: string) => classifyIpv6(getValue(parseIpv6(text)));

it.each([
  ['::', 'Unspecified', undefined],
  ['::1', 'Loopback', undefined],
  ['fe80::1', 'Link-local', undefined],
  ['febf::1', 'Link-local', undefined],
  ['fc00::1', 'Unique-local', undefined],
  ['fdff::1', 'Unique-local', undefined],
  ['ff02::5', 'Multicast', undefined],
  ['2600::1', 'Global unicast', undefined],
  ['2001:db8::1', 'Global unicast', 'Documentation'],
  ['3fff:fff::1', 'Global unicast', 'Documentation'],
  ['2001::1', 'Global unicast', 'Teredo'],
  ['2001:1::1', 'Global unicast', 'IETF protocol assignments'],
  ['::ffff:192.0.2.1', 'Reserved', 'IPv4-mapped'],
  ['64:ff9b::1', 'Reserved', 'NAT64 well-known prefix'],
  ['fec0::1', 'Reserved', 'Site-local, deprecated'],
  ['1fff::1', 'Reserved', undefined],
  ['4000::1', 'Reserved', undefined],
])('gives %s the scope %s and the special range %s', (text, scope, label) => {
  const classification = classifyText(text);
  expect([classification.scope, classification.specialRange?.label]).toEqual([scope, label]);
});

it.each([
  ['ff02::1', 'Link-local'],
  ['ff05::2', 'Site-local'],
  ['ff3e::1', 'Global'],
  ['ff06::1', 'Unassigned'],
  ['2002::1', null],
])('gives %s the multicast scope %s', (text, expected) => {
  expect(classifyText(text).multicastScope).toBe(expected);
});
