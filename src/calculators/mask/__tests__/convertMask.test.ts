import ipaddr from 'ipaddr.js';

import { getValue } from '../../__tests__/addressFixtures';
import { IPV4_PREFIX_LENGTHS } from '../../address/ipv4Mask';
import { getMaskFormats, type MaskFormat, parseMaskFormat } from '../convertMask';

it.each([
  ['/20', '255.255.240.0', '0.0.15.255'],
  ['/0', '0.0.0.0', '255.255.255.255'],
  ['/1', '128.0.0.0', '127.255.255.255'],
  ['/31', '255.255.255.254', '0.0.0.1'],
  ['/32', '255.255.255.255', '0.0.0.0'],
])('converts %s to mask %s and wildcard %s', (prefix, mask, wildcard) => {
  const length = getValue(parseMaskFormat('prefix', prefix));
  expect(getMaskFormats(length)).toEqual({ prefix, mask, wildcard });
});

it.each<MaskFormat>(['prefix', 'mask', 'wildcard'])(
  'parses every %s, with stray whitespace, back to its length',
  format => {
    const lengths = IPV4_PREFIX_LENGTHS.map(length =>
      getValue(parseMaskFormat(format, ` ${getMaskFormats(length)[format]}\n`))
    );
    expect(lengths).toEqual(IPV4_PREFIX_LENGTHS);
  }
);

it('gives the same masks as ipaddr.js', () => {
  expect(IPV4_PREFIX_LENGTHS.map(length => getMaskFormats(length).mask)).toEqual(
    IPV4_PREFIX_LENGTHS.map(length => ipaddr.IPv4.subnetMaskFromPrefixLength(length).toString())
  );
});

it.each<[MaskFormat, string, string | undefined]>([
  ['wildcard', '0.0.254.255', 'This wildcard is valid in an ACL, but it has no prefix length.'],
  ['wildcard', '255.255.255.0', 'This is a mask. Its wildcard is 0.0.0.255.'],
  ['mask', '0.0.0.255', 'This is a wildcard. Its mask is 255.255.255.0.'],
  ['mask', '255.0.255.0', undefined],
])('refuses the %s %s as not contiguous, with hint %j', (format, text, hint) => {
  expect(parseMaskFormat(format, text)).toEqual({
    isValid: false,
    isIncomplete: false,
    message: 'Not a contiguous mask',
    hint,
  });
});

it.each<[MaskFormat, string]>([
  ['prefix', '/'],
  ['mask', '255.255.2'],
  ['mask', '255.255.255.25'],
  ['wildcard', '0.0.15.2'],
])('marks the %s %s as incomplete', (format, text) => {
  expect(parseMaskFormat(format, text)).toMatchObject({ isValid: false, isIncomplete: true });
});
