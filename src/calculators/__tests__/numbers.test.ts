import { formatQuantity, groupDigits, parseInteger } from '../numbers';
import { getValue } from './addressFixtures';

describe('groupDigits', () => {
  it.each([
    [0, '0'],
    [999, '999'],
    [1000, '1,000'],
    [18446744073709551616n, '18,446,744,073,709,551,616'],
  ])('formats %p as %s', (count, expected) => {
    expect(groupDigits(count)).toBe(expected);
  });
});

describe('formatQuantity', () => {
  it('uses the singular for 1', () => {
    expect(formatQuantity(1, 'route')).toBe('1 route');
  });

  it('uses the given plural for other counts', () => {
    expect(formatQuantity(1024, 'prefix', 'prefixes')).toBe('1,024 prefixes');
  });
});

describe('parseInteger', () => {
  it.each(['1500', ' 1500\n', '1,500', '1 500', '１５００'])('reads %j as 1500', text => {
    expect(getValue(parseInteger(text, 576, 9216))).toBe(1500);
  });

  it.each(['', '15', '575', '1,', '9,2'])('marks %j as incomplete', text => {
    expect(parseInteger(text, 576, 9216)).toMatchObject({ isValid: false, isIncomplete: true });
  });

  it.each(['0', '9217', '9,3', '15,', '-600', '1.500', '1e3', '0x600', '1,5000'])(
    'refuses %j and names the range',
    text => {
      expect(parseInteger(text, 576, 9216)).toEqual({
        isValid: false,
        isIncomplete: false,
        message: 'Enter a whole number from 576 to 9,216',
      });
    }
  );
});
