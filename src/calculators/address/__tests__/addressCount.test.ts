import { formatAddressCount } from '../addressCount';

it.each([
  [0, '0'],
  [2 ** 32, '4,294,967,296'],
  [6n, '6'],
  [2n ** 82n, '2⁸²'],
  [2n ** 128n, '2¹²⁸'],
  [3n * 2n ** 80n, '3 × 2⁸⁰'],
  [3n * 2n ** 80n + 1n, '≈ 1.50 × 2⁸¹'],
  [2n ** 128n - 1n, '≈ 2¹²⁸'],
])('formats %p as %s', (count, expected) => {
  expect(formatAddressCount(count)).toBe(expected);
});
