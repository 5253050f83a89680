import { getValue } from '../../__tests__/addressFixtures';
import { parseHostCount, parseParentPrefix } from '../vlsmInput';

it.each([
  ['10.1.0.0 255.255.255.0', false],
  ['10.1.0.77/24', true],
])('reads the parent %s with hasClearedHostBits %s', (text, hasClearedHostBits) => {
  expect(getValue(parseParentPrefix(text))).toEqual({
    prefix: { network: 0x0a010000, length: 24 },
    hasClearedHostBits,
  });
});

it('marks a parent with no length as incomplete', () => {
  expect(parseParentPrefix('10.1.0.0')).toMatchObject({ isValid: false, isIncomplete: true });
});

it.each([1, 2 ** 31])('accepts a host count of %d', hostCount => {
  expect(getValue(parseHostCount(String(hostCount)))).toBe(hostCount);
});

it.each(['0', '-1', '2.5', '2147483649'])('refuses a host count of %s', text => {
  expect(parseHostCount(text)).toMatchObject({ isValid: false, isIncomplete: false });
});
