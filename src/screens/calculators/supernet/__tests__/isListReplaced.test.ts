import { isListReplaced } from '../isListReplaced';

const LIST = '10.1.0.0/24\n10.1.2.0/24\n10.1.5.0/24\n10.1.9.0/24';

it.each([
  ['cleared', ''],
  ['pasted over', '172.16.0.0/24\n172.16.4.0/24'],
  ['pasted over with the same first line', '10.1.0.0/24\n10.7.0.0/16\n10.8.0.0/16'],
])('is true when the list is %s', (_edit, nextText) => {
  expect(isListReplaced(LIST, nextText)).toBe(true);
});

it.each([
  ['a digit is typed', `${LIST}\n1`],
  ['more lines are pasted below', `${LIST}\n${LIST}`],
  ['one prefix is replaced', LIST.replace('10.1.2.0/24', '192.168.0.0/16')],
  ['lines are deleted', '10.1.0.0/24\n10.1.9.0/24'],
])('is false when %s', (_edit, nextText) => {
  expect(isListReplaced(LIST, nextText)).toBe(false);
});
