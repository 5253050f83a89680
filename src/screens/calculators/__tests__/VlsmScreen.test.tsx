import { fillHostCounts, queryResult } from '@test/calculators';
import { fillFields } from '@test/interactions';
import { getButton } from '@test/queries';
import { fireEvent, screen } from '@testing-library/react-native';

import { openFilledCalculator } from './calculatorHelpers';

async function openPlan(parentText, hostCounts) {
  const app = await openFilledCalculator('VLSM Splitter', { 'Parent prefix': parentText });
  await fillHostCounts(app.user, hostCounts);
  return app;
}

/** Returns "name, prefix" for each allocated subnet, in screen order. */
function listAllocations() {
  return screen
    .queryAllByLabelText(/^Copy .*, hosts /)
    .map(row => /^Copy (.*), hosts /.exec(row.props.accessibilityLabel)[1]);
}

it('shows the name, prefix, range, usable count, waste and mask of a subnet', async () => {
  const { user } = await openPlan('10.1.0.0/24', [100]);
  await fillFields(user, { 'Subnet 1 name': 'Users' });
  for (const text of [
    'Users',
    '10.1.0.0/25',
    '10.1.0.1 – 10.1.0.126',
    /126 usable.*26 waste.*255\.255\.255\.128/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('lists the largest subnet first and keeps input order on ties', async () => {
  await openPlan('10.1.0.0/24', [10, 15, 10]);
  expect(listAllocations()).toEqual([
    'Subnet 2, 10.1.0.0/27',
    'Subnet 1, 10.1.0.32/28',
    'Subnet 3, 10.1.0.48/28',
  ]);
});

it('describes the allocation map', async () => {
  await openPlan('10.1.0.0/24', [100, 20]);
  expect(screen.getByRole('img', { name: /160 of 256 allocated/ })).toBeOnTheScreen();
});

it('copies the free blocks, one a line', async () => {
  const { user, clipboard } = await openPlan('10.1.0.0/24', [100, 20]);
  expect(screen.getByText('10.1.0.160/27')).toBeOnTheScreen();
  await user.press(getButton('Copy all free blocks'));
  expect(clipboard.text).toBe('10.1.0.160/27\n10.1.0.192/26');
});

it('replans when a row is removed', async () => {
  const { user } = await openPlan('10.1.0.0/24', [100, 20]);
  await user.press(getButton('Remove subnet 1'));
  expect(screen.getByLabelText('Subnet 1 hosts')).toHaveDisplayValue('20');
  expect(listAllocations()).toEqual(['Subnet 1, 10.1.0.0/27']);
});

it('leaves a blank row when the only row is removed', async () => {
  const { user } = await openPlan('10.1.0.0/24', [100]);
  await user.press(getButton('Remove subnet 1'));
  expect(screen.getByLabelText('Subnet 1 hosts')).toHaveDisplayValue('');
  expect(listAllocations()).toEqual([]);
});

it('keeps the plan when a blank row is added', async () => {
  const { user } = await openPlan('10.1.0.0/24', [100]);
  await user.press(getButton('Add subnet'));
  expect(listAllocations()).toEqual(['Subnet 1, 10.1.0.0/25']);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('says that a named row without a count is not in the plan', async () => {
  const { user } = await openPlan('10.1.0.0/24', [100, '']);
  await fillFields(user, { 'Subnet 2 name': 'Cameras' });
  expect(screen.getByRole('alert')).toHaveTextContent(/not in this plan: Cameras/);
});

describe('when the rows exceed the parent', () => {
  beforeEach(() => openPlan('10.1.0.0/24', [10, 100, 100, 50]));

  it('keeps the placed rows visible', () => {
    expect(listAllocations()).toEqual(['Subnet 2, 10.1.0.0/25', 'Subnet 3, 10.1.0.128/25']);
  });

  it('flags the first row that does not fit and shows later rows as not placed', () => {
    expect(screen.getByText('Subnet 4').parent).toHaveTextContent(/Does not fit/);
    expect(screen.getByText('Subnet 1').parent).toHaveTextContent(/Not placed/);
  });

  it('names the parent size that would hold every row', () => {
    expect(screen.getByText(/A \/23 would hold them all/)).toBeOnTheScreen();
  });
});

it('clears host bits in the parent with a note', async () => {
  await openPlan('10.1.0.77/24', [100]);
  expect(screen.getByText(/Host bits cleared.*10\.1\.0\.0\/24/)).toBeOnTheScreen();
  expect(listAllocations()).toEqual(['Subnet 1, 10.1.0.0/25']);
});

it('places 2^31 hosts in a /0', async () => {
  await openPlan('0.0.0.0/0', [2 ** 31]);
  expect(queryResult('Subnet 1')).toMatch(/^0\.0\.0\.0\/0, .* 4,294,967,294 usable/);
});

it.each(['0', '1.5', '-3', String(2 ** 31 + 1)])('shows no plan for host count %s', async count => {
  await openPlan('10.1.0.0/24', [100, count]);
  expect(screen.getByRole('alert')).toHaveTextContent(/whole number from 1 to 2,147,483,648/);
  expect(listAllocations()).toEqual([]);
});

it('explains the limit at 64 rows, until a row is removed', async () => {
  await openPlan('10.1.0.0/24', []);
  const addButton = screen.getByLabelText('Add subnet');
  for (let rowCount = 1; rowCount < 64; rowCount++) {
    await fireEvent.press(addButton);
  }
  expect(screen.getByText(/up to 64 subnets/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add subnet')).not.toBeOnTheScreen();
  await fireEvent.press(screen.getByLabelText('Remove subnet 64'));
  expect(screen.getByLabelText('Add subnet')).toBeOnTheScreen();
});

it('copies a space-aligned table in which no line starts with a name', async () => {
  const { user, clipboard } = await openPlan('10.1.0.0/24', [100]);
  await fillFields(user, { 'Subnet 1 name': '=SUM(A1)' });
  await user.press(getButton('Copy table'));
  const [headerLine, subnetLine] = clipboard.text.split('\n');
  expect(subnetLine).toMatch(/^10\.1\.0\.0\/25 +=SUM\(A1\) +255\.255\.255\.128 /);
  expect(subnetLine.indexOf('=SUM')).toBe(headerLine.indexOf('Name'));
});

it('includes the parent in "Copy all"', async () => {
  const { user, clipboard } = await openPlan('10.1.0.0/24', [100]);
  await user.press(getButton('Copy all results'));
  expect(clipboard.text).toMatch(/^Parent: 10\.1\.0\.0\/24\n[^]*^10\.1\.0\.0\/25 /m);
});
