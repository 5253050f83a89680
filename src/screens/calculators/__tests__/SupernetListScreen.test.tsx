import { expectResults } from '@test/calculators';
import { getButton, getCheckbox } from '@test/queries';
import { screen } from '@testing-library/react-native';

import { createHostRoutes, openSupernet } from './calculatorHelpers';

const LINES = createHostRoutes(8);
const EXCESS_PREFIXES = [1, 3, 5, 7, 9, 11, 13, 15].map(octet => `10.0.0.${octet}/32`);

async function openFullList(lines, buttonLabel) {
  const app = await openSupernet(lines);
  await app.user.press(getButton(buttonLabel));
  return app;
}

describe.each([
  ['Show all 8 prefixes', 'Copy checked', LINES],
  ['Show all 8 extra prefixes', 'Copy all', EXCESS_PREFIXES],
  ['Show all 8 routes', 'Copy all', LINES],
])('%s', (buttonLabel, copyLabel, expectedPrefixes) => {
  it('reveals the rows that the preview omits', async () => {
    const { user } = await openSupernet(LINES);
    expect(screen.queryByText(expectedPrefixes.at(-1))).not.toBeOnTheScreen();
    await user.press(getButton(buttonLabel));
    expectedPrefixes.forEach(prefix => expect(screen.getByText(prefix)).toBeOnTheScreen());
  });

  it('copies every row, one a line', async () => {
    const { user, clipboard } = await openFullList(LINES, buttonLabel);
    await user.press(getButton(copyLabel));
    expect(clipboard.text).toBe(expectedPrefixes.join('\n'));
  });
});

it.each([
  ['Copy all extra prefixes', EXCESS_PREFIXES],
  ['Copy all routes', LINES],
])('"%s" on a preview includes the omitted rows', async (copyLabel, expectedPrefixes) => {
  const { user, clipboard } = await openSupernet(LINES);
  await user.press(getButton(copyLabel));
  expect(clipboard.text).toBe(expectedPrefixes.join('\n'));
});

it('renders only part of a 256-row list', async () => {
  await openFullList(createHostRoutes(256), 'Show all 256 routes');
  expect(screen.getAllByLabelText(/^Copy 10\./).length).toBeLessThan(64);
});

it('copies every row of a partly rendered list', async () => {
  const lines = createHostRoutes(256);
  const { user, clipboard } = await openFullList(lines, 'Show all 256 routes');
  await user.press(getButton('Copy all'));
  expect(clipboard.text).toBe(lines.join('\n'));
});

it('applies an unchecked row to the result after going back', async () => {
  const { user } = await openFullList(LINES, 'Show all 8 prefixes');
  await user.press(getCheckbox(/^10\.0\.0\.14\/32/));
  await user.press(getButton('Go back'));
  expectResults({ 'In your list': '7' });
  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(/10\.0\.0\.14\/32/);
});

it('leaves an unchecked row out of "Copy checked"', async () => {
  const { user, clipboard } = await openFullList(LINES, 'Show all 8 prefixes');
  await user.press(getCheckbox(/^10\.0\.0\.0\/32/));
  await user.press(getButton('Copy checked'));
  expect(clipboard.text).toBe(LINES.slice(1).join('\n'));
});

it('lists every invalid line with its number and cause', async () => {
  const lines = [301, 302, 303, 304, 305].map(octet => `10.0.${octet}.0/24`);
  await openFullList(lines, 'Show all 5 invalid lines');
  expect(screen.getByText('Line 5 10.0.305.0/24')).toBeOnTheScreen();
  expect(screen.getAllByText(/0 to 255/)).toHaveLength(5);
});

it('lists every skipped line with its number', async () => {
  await openFullList(
    ['! branches', ...LINES, 'access-list 1 deny 10.9.0.0 0.0.0.255'],
    '2 lines skipped'
  );
  expect(screen.getByText('Line 1 ! branches')).toBeOnTheScreen();
  expect(screen.getByText(/^Line 10 access-list 1 deny/)).toBeOnTheScreen();
});
