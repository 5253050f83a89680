import { getValue } from '../../__tests__/addressFixtures';
import { parseAddressWithLength, parseLengthOrMask } from '../ipv4Input';

describe('parseAddressWithLength', () => {
  it.each([
    '10.0.0.1/24',
    ' 10.0.0.1 / 24\n',
    '10.0.0.1 24',
    '10.0.0.1 255.255.255.0',
    '10.0.0.1\t255.255.255.0',
    '10.0.0.1/255.255.255.0',
    'IP ADDRESS 10.0.0.1 255.255.255.0',
    'inet 10.0.0.1  netmask 255.255.255.0',
  ])('reads %j as 10.0.0.1 with length 24', text => {
    expect(getValue(parseAddressWithLength(text))).toEqual({
      address: 0x0a000001,
      prefixLength: 24,
    });
  });

  it('gives a lone address no length', () => {
    expect(getValue(parseAddressWithLength('10.0.0.1')).prefixLength).toBeNull();
  });

  it.each(['', '10.0.', '10.0.0.1/', '10.0.0.1 255', '10.0.0.1 255.255.'])(
    'marks %j as incomplete',
    text => {
      expect(parseAddressWithLength(text)).toMatchObject({ isValid: false, isIncomplete: true });
    }
  );

  it.each([
    ['10.0.0/24', 'An address has four octets'],
    ['10.0.0.1/33', 'Prefix length must be 0 to 32'],
    ['10.0.0.1 0.0.0.255', 'Not a contiguous mask'],
    ['10.0.0.1/24/8', 'Enter one address and one prefix length or mask'],
    ['10.0.0.1/24\n10.0.1.1/24', 'Enter one address and one prefix length or mask'],
    ['2001:db8:1:2:3:4:5:6/64', 'Enter an IPv4 address, not IPv6'],
  ])('refuses %j with "%s"', (text, message) => {
    expect(parseAddressWithLength(text)).toMatchObject({ message, isIncomplete: false });
  });
});

describe('parseLengthOrMask', () => {
  it.each(['26', '/26', ' / 26 ', '255.255.255.192'])('reads %j as 26', text => {
    expect(getValue(parseLengthOrMask(text))).toBe(26);
  });

  it('refuses a wildcard and hints at its mask', () => {
    expect(parseLengthOrMask('0.0.0.63')).toEqual({
      isValid: false,
      isIncomplete: false,
      message: 'Not a contiguous mask',
      hint: 'This is a wildcard. Its mask is 255.255.255.192.',
    });
  });

  it.each(['', '/', '255', '255.255.255.1'])('marks %j as incomplete', text => {
    expect(parseLengthOrMask(text)).toMatchObject({ isValid: false, isIncomplete: true });
  });

  it.each(['33', '-1', '255.0.255', '255.255.255.3'])('refuses %j as final', text => {
    expect(parseLengthOrMask(text)).toMatchObject({ isValid: false, isIncomplete: false });
  });
});
