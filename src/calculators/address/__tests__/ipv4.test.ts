import fc from 'fast-check';
import ipaddr from 'ipaddr.js';

import { getValue } from '../../__tests__/addressFixtures';
import { formatIpv4, ipv4, parseIpv4 } from '../ipv4';

const addressArbitrary = fc.nat(0xffffffff);

it.each([
  ['0.0.0.0', 0],
  ['128.0.0.0', 2 ** 31],
  ['255.255.255.255', 2 ** 32 - 1],
])('parses %s as the unsigned integer %d', (text, expected) => {
  expect(getValue(parseIpv4(text))).toBe(expected);
});

it.each([
  ['10.0.0.256', 'Each octet must be 0 to 255'],
  ['300', 'Each octet must be 0 to 255'],
  ['10.0.0.01', 'Leading zeros are not allowed'],
  ['10.0.0.a', 'Use digits and dots only'],
  ['10..0', 'An address has four octets'],
  ['10.0.0.1.', 'An address has four octets'],
])('refuses %s with "%s"', (text, message) => {
  expect(parseIpv4(text)).toEqual({ isValid: false, isIncomplete: false, message });
});

it.each(['', '10', '10.0.0', '10.0.0.'])('marks %j as incomplete', text => {
  expect(parseIpv4(text)).toMatchObject({ isValid: false, isIncomplete: true });
});

it('throws for a prefix length outside 0..32', () => {
  expect(() => ipv4.getBlockSize(33)).toThrow('prefixLength must be in 0..32, received 33');
});

it('parses every formatted address back to its value', () => {
  fc.assert(
    fc.property(addressArbitrary, address => {
      expect(getValue(parseIpv4(formatIpv4(address)))).toBe(address);
    })
  );
});

it('accepts the same dotted decimal texts as ipaddr.js', () => {
  const octetArbitrary = fc.oneof(
    { arbitrary: fc.nat(280).map(String), weight: 9 },
    fc.constantFrom('', '00', '010', '1a')
  );
  fc.assert(
    fc.property(fc.array(octetArbitrary, { minLength: 3, maxLength: 5 }), octets => {
      const text = octets.join('.');
      expect(parseIpv4(text).isValid).toBe(ipaddr.IPv4.isValidFourPartDecimal(text));
    }),
    { numRuns: 1000 }
  );
});
