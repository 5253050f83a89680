import fc from 'fast-check';
import ipaddr from 'ipaddr.js';

import { getValue, sparseIpv6Arbitrary } from '../../__tests__/addressFixtures';
import { formatIpv6, getIpv6Groups, parseIpv6 } from '../ipv6';

it.each([
  ['2001:db8:0:0:5:0:0:9', '2001:db8::5:0:0:9', 'the first of two equal runs'],
  ['2001:0:0:1:0:0:0:1', '2001:0:0:1::1', 'the longest run'],
  ['2001:db8:0:1:1:1:1:1', '2001:db8:0:1:1:1:1:1', 'no single zero group'],
  ['1:2:3:4:5:6:7::', '1:2:3:4:5:6:7:0', 'no single zero group'],
  ['2001:0DB8:0000:0000:0000:0000:0000:00A0', '2001:db8::a0', 'lowercase, no leading zeros'],
  ['0:0:0:0:0:0:0:0', '::', 'all groups'],
  ['0:0:0:0:0:0:0:1', '::1', 'a leading run'],
  ['fe80:0:0:0:0:0:0:0', 'fe80::', 'a trailing run'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.1', 'IPv4-mapped stays dotted'],
  ['::ffff:c000:201', '::ffff:192.0.2.1', 'IPv4-mapped becomes dotted'],
  ['64:ff9b::192.0.2.1', '64:ff9b::c000:201', 'another dotted tail becomes hex'],
])('compresses %s to %s (%s)', (text, expected) => {
  expect(formatIpv6(getValue(parseIpv6(text)))).toBe(expected);
});

it('expands to eight groups of four digits', () => {
  const groups = getIpv6Groups(getValue(parseIpv6('2001:db8::1')));
  expect(groups.join(':')).toBe('2001:0db8:0000:0000:0000:0000:0000:0001');
});

it.each([
  ['2001:db8::g', 'Use hex digits and colons only'],
  ['2001:db800::', 'A group has at most four hex digits'],
  ['1::2::3', 'Use :: only once'],
  ['1:::2', 'Use :: only once'],
  [':1', 'An address cannot start with a single colon'],
  ['1:2:3:4:5:6:7:8:', 'An address has at most eight groups'],
  ['1:2:3:4::5:6:7:8', 'An address has at most eight groups'],
  ['1:2:3:4:5:6:7:1.2', 'An address has at most eight groups'],
  ['1:2:3:192.0.2.1', 'An address has eight groups, or :: for the missing ones'],
  ['192.0.2.1', 'Not an IPv6 address: it has no colon'],
  ['::192.0.2.1:', 'An IPv4 part can only come last'],
  ['::ffff:192.0.2.256', 'Each octet must be 0 to 255'],
  ['g::192.', 'Use hex digits and colons only'],
])('refuses %s with "%s"', (text, message) => {
  expect(parseIpv6(text)).toEqual({ isValid: false, isIncomplete: false, message });
});

it.each(['', ':', '2001:db8', '2001:db8:', '2001::1:', '::ffff:192.0.'])(
  'marks %j as incomplete',
  text => {
    expect(parseIpv6(text)).toMatchObject({ isValid: false, isIncomplete: true });
  }
);

it('reports no final error while a valid address is typed', () => {
  fc.assert(
    fc.property(sparseIpv6Arbitrary, fc.nat(39), (address, typedCount) => {
      const result = parseIpv6(formatIpv6(address).slice(0, typedCount));
      expect(result.isValid || result.isIncomplete).toBe(true);
    }),
    { numRuns: 1000 }
  );
});

it('parses the compressed and the full form back to the address', () => {
  fc.assert(
    fc.property(sparseIpv6Arbitrary, address => {
      expect(getValue(parseIpv6(formatIpv6(address)))).toBe(address);
      expect(getValue(parseIpv6(getIpv6Groups(address).join(':')))).toBe(address);
    })
  );
});

it('compresses as ipaddr.js does, apart from IPv4-mapped addresses', () => {
  fc.assert(
    fc.property(sparseIpv6Arbitrary, address => {
      const reference = ipaddr.IPv6.parse(getIpv6Groups(address).join(':'));
      fc.pre(!reference.isIPv4MappedAddress());
      expect(formatIpv6(address)).toBe(reference.toRFC5952String());
    }),
    { numRuns: 1000 }
  );
});

it('parses to the same groups as ipaddr.js', () => {
  // ipaddr.js rewrites an IPv4-compatible address (::a.b.c.d) as IPv4-mapped.
  const textArbitrary = fc.ipV6().filter(text => !/^::[\d.]+$/.test(text));
  fc.assert(
    fc.property(textArbitrary, text => {
      const groups = getIpv6Groups(getValue(parseIpv6(text)));
      expect(groups.map(group => Number.parseInt(group, 16))).toEqual(
        ipaddr.IPv6.parse(text).parts
      );
    }),
    { numRuns: 1000 }
  );
});
