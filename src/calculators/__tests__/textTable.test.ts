import { formatTextTable } from '../textTable';

it('aligns columns and leaves no trailing spaces', () => {
  expect(formatTextTable([['a', 'long'], ['wide', 'b'], ['c']])).toBe('a     long\nwide  b\nc');
});
