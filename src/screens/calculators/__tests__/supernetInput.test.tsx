import { expectResults, queryResult } from '@test/calculators';
import { fillFields } from '@test/interactions';
import { getButton } from '@test/queries';
import { screen } from '@testing-library/react-native';

import { createHostRoutes, openSupernet, parseReport } from './calculatorHelpers';

const SUPERNET_LABEL = 'Smallest covering supernet';
const OUTLIER_LINES = ['10.0.0.0/24', '10.0.1.0/24', '10.0.16.0/24'];
const ROUTE_TABLE_LINES = [
  'Gateway of last resort is 192.0.2.1 to network 0.0.0.0',
  'S*    0.0.0.0/0 [1/0] via 192.0.2.1',
  'O        10.4.0.0/24 [110/2] via 192.0.2.1, 00:10:02, GigabitEthernet1',
  'O        10.4.1.0/24 [110/2] via 192.0.2.1, 00:10:02, GigabitEthernet1',
];

const getCheckbox = cidr => screen.getByRole('checkbox', { name: new RegExp(`^${cidr},`) });

describe('limits', () => {
  it('asks for a second prefix', async () => {
    await openSupernet(['10.0.0.0/24']);
    expect(screen.getByText(/^1 prefix .* at least 2/)).toBeOnTheScreen();
    expect(queryResult(SUPERNET_LABEL)).toBeNull();
  });

  it('refuses 257 prefixes with the count and the limit, and keeps the text', async () => {
    const lines = createHostRoutes(257);
    await openSupernet(lines);
    expect(screen.getByRole('alert')).toHaveTextContent(/257 prefixes.*256/);
    expect(screen.getByLabelText('Prefixes').props.value).toBe(lines.join('\n'));
    expect(queryResult(SUPERNET_LABEL)).toBeNull();
  });

  it('accepts 257 prefixes once one is unchecked', async () => {
    const { user } = await openSupernet(createHostRoutes(257));
    await user.press(getCheckbox('10.0.0.0/32'));
    expectResults({ [SUPERNET_LABEL]: '10.0.0.0/22', 'In your list': '256' });
  });

  it('counts the prefixes of an expanded range', async () => {
    await openSupernet([...createHostRoutes(255), '10.0.3.1 - 10.0.3.3']);
    expect(screen.getByRole('alert')).toHaveTextContent(/257 prefixes/);
  });

  it('refuses more than 500,000 characters with the count and the limit, and keeps the text', async () => {
    await openSupernet(['10.0.0.0/24', '10.0.1.0/24'.padEnd(499_989)]);
    expect(screen.getByRole('alert')).toHaveTextContent(/500,001.*500,000/);
    expect(screen.getByLabelText('Prefixes').props.value).toHaveLength(500_001);
    expect(queryResult(SUPERNET_LABEL)).toBeNull();
  });
});

describe('invalid lines', () => {
  const LINES = ['10.0.0.0/24', '', '10.0.300.0/24', '10.0.1.0/24'];

  it('lists each with its line number and cause', async () => {
    await openSupernet(LINES);
    expect(screen.getByRole('alert')).toHaveTextContent(/Line 3 10\.0\.300\.0\/24.*0 to 255/);
  });

  it('says that the result covers the valid lines only', async () => {
    await openSupernet(LINES);
    expectResults({ 'Supernet of the 2 valid lines only': '10.0.0.0/23' });
  });

  it('counts them in the copied block', async () => {
    const { user, clipboard } = await openSupernet(LINES);
    await user.press(getButton('Copy all results'));
    expect(parseReport(clipboard.text)).toMatchObject({ 'Invalid lines, not covered': '1' });
  });

  it('includes a line of the other address family', async () => {
    await openSupernet(['10.0.0.0/24', '2001:db8::/32']);
    expect(screen.getByRole('alert')).toHaveTextContent(/Line 2 .*IPv[46]/);
  });

  it('keeps the result while the next line is half typed', async () => {
    const { user } = await openSupernet(['10.0.0.0/24', '10.0.1.0/24', '']);
    await user.type(screen.getByLabelText('Prefixes'), '10.0.', { skipBlur: true });
    expect(screen.getByText(/Line 3 is unfinished/)).toBeOnTheScreen();
    expectResults({ 'Supernet of the 2 valid lines only': '10.0.0.0/23' });
  });
});

describe('how the list was read', () => {
  it('notes cleared host bits, duplicates and nested prefixes', async () => {
    await openSupernet(['10.0.0.9/24', '10.0.0.0/24', '10.0.0.128/25']);
    const rows = screen.getAllByRole('checkbox');
    expect(rows[0]).toHaveTextContent(/Line 1.*Host bits cleared from 10\.0\.0\.9/);
    expect(rows[1]).toHaveTextContent(/Line 2.*Duplicate of line 1/);
    expect(rows[2]).toHaveTextContent(/Line 3.*inside line 1/);
  });

  it('leaves a prefix out while it is unchecked', async () => {
    const { user } = await openSupernet(OUTLIER_LINES);
    await user.press(getCheckbox('10.0.16.0/24'));
    expect(getCheckbox('10.0.16.0/24')).not.toBeChecked();
    expectResults({ [SUPERNET_LABEL]: '10.0.0.0/23' });
    await user.press(getCheckbox('10.0.16.0/24'));
    expectResults({ [SUPERNET_LABEL]: '10.0.0.0/19' });
  });

  it('keeps a prefix unchecked when its line number changes', async () => {
    const { user } = await openSupernet(OUTLIER_LINES);
    await user.press(getCheckbox('10.0.16.0/24'));
    await fillFields(user, { Prefixes: ['10.0.2.0/24', ...OUTLIER_LINES].join('\n') });
    expectResults({ [SUPERNET_LABEL]: '10.0.0.0/22' });
  });

  it('resets the checkboxes on Clear', async () => {
    const { user } = await openSupernet(OUTLIER_LINES);
    await user.press(getCheckbox('10.0.16.0/24'));
    await user.press(getButton('Clear'));
    expect(screen.getByLabelText('Prefixes')).toHaveDisplayValue('');
    await fillFields(user, { Prefixes: OUTLIER_LINES.join('\n') });
    expect(getCheckbox('10.0.16.0/24')).toBeChecked();
  });

  it('summarizes a route table without its default route and next hops', async () => {
    await openSupernet(ROUTE_TABLE_LINES);
    expect(getCheckbox('0.0.0.0/0')).not.toBeChecked();
    expect(screen.getByText('1 line skipped')).toBeOnTheScreen();
    expectResults({ [SUPERNET_LABEL]: '10.4.0.0/23' });
  });

  it('includes the default route of a table once it is checked', async () => {
    const { user } = await openSupernet(ROUTE_TABLE_LINES);
    await user.press(getCheckbox('0.0.0.0/0'));
    expectResults({ [SUPERNET_LABEL]: '0.0.0.0/0' });
  });
});

describe('outlier', () => {
  it('names a prefix that widens the supernet by 4 bits', async () => {
    await openSupernet(OUTLIER_LINES);
    expect(screen.getByRole('alert')).toHaveTextContent(/10\.0\.16\.0\/24 widens .* 4 bits/);
  });

  it('ignores a prefix that widens the supernet by 3 bits', async () => {
    await openSupernet(['10.0.0.0/24', '10.0.1.0/24', '10.0.8.0/24']);
    expectResults({ [SUPERNET_LABEL]: '10.0.0.0/20' });
    expect(screen.queryByText('Leave it out')).not.toBeOnTheScreen();
  });

  it('unchecks the prefix on "Leave it out"', async () => {
    const { user } = await openSupernet(OUTLIER_LINES);
    await user.press(getButton('Leave it out'));
    expect(getCheckbox('10.0.16.0/24')).not.toBeChecked();
    expectResults({ [SUPERNET_LABEL]: '10.0.0.0/23' });
  });
});
