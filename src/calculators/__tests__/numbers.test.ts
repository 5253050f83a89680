import { groupDigits } from '../numbers';

it('groups the digits of a BigInt', () => {
  expect(groupDigits(18446744073709551616n)).toBe('18,446,744,073,709,551,616');
});
