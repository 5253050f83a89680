import { expectResults, queryResult } from '@test/calculators';
import { fillFields } from '@test/interactions';
import { getButton, getButtonByLabelStart, getRadio } from '@test/queries';
import { screen } from '@testing-library/react-native';

import { createHostRoutes, openSupernet, parseReport } from './calculatorHelpers';

const LINES = ['10.0.0.0/24', '10.0.1.0/24', '10.0.3.0/24', '10.0.6.0/24'];
const EXACT_ROUTES = '10.0.0.0/23\n10.0.3.0/24\n10.0.6.0/24';

async function copyText({ user, clipboard }, buttonLabel) {
  await user.press(getButton(buttonLabel));
  return clipboard.text;
}

describe('coverage', () => {
  it('shows the mask, the wildcard and the counts, with overlaps counted once', async () => {
    await openSupernet([...LINES, '10.0.0.0/25']);
    expectResults({
      Mask: '255.255.248.0',
      Wildcard: '0.0.7.255',
      Addresses: '2,048',
      'In your list': '1,024',
      Extra: '1,024',
    });
  });

  it('copies a count without separators', async () => {
    expect(await copyText(await openSupernet(LINES), 'Copy Extra, 1,024')).toBe('1024');
  });

  it('copies the excess as a minimal list of prefixes', async () => {
    expect(await copyText(await openSupernet(LINES), 'Copy all extra prefixes')).toBe(
      '10.0.2.0/24\n10.0.4.0/23\n10.0.7.0/24'
    );
  });

  it('lists no excess for an exact supernet', async () => {
    await openSupernet(LINES.slice(0, 2));
    expectResults({ Extra: '0' });
    expect(screen.queryByLabelText('Copy all extra prefixes')).not.toBeOnTheScreen();
  });

  it('describes the address map and the common bits', async () => {
    await openSupernet(LINES);
    for (const name of [
      'Address map: 1,024 in your list, 1,024 extra',
      /^Lowest address 10\.0\.0\.0\. The first 21 bits/,
      /^Highest address 10\.0\.6\.255\. The first 21 bits/,
    ]) {
      expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    }
  });

  it('copies the results as a labeled block', async () => {
    const report = await copyText(await openSupernet(LINES), 'Copy all results');
    expect(parseReport(report)).toMatchObject({
      Supernet: '10.0.0.0/21',
      Mask: '255.255.248.0',
      Extra: '1024',
    });
  });

  it('shows IPv6 counts as powers of two, with no dotted mask', async () => {
    await openSupernet(['2001:db8::/48', '2001:DB8:3::/48']);
    expectResults({
      'Smallest covering supernet': '2001:db8::/46',
      Addresses: '2⁸²',
      Extra: '2⁸¹',
    });
    expect(queryResult('Mask')).toBeNull();
  });
});

describe('tighter summary', () => {
  it('starts at the exact aggregation, which is the maximum', async () => {
    expect(await copyText(await openSupernet(LINES), 'Copy all routes')).toBe(EXACT_ROUTES);
    expect(screen.getByLabelText('Route limit')).toHaveDisplayValue('3');
    expect(screen.getByLabelText('Increase route limit')).toBeDisabled();
  });

  it('steps down to the routes with the least excess', async () => {
    const app = await openSupernet(LINES);
    await app.user.press(getButton('Decrease route limit'));
    expect(await copyText(app, 'Copy all routes')).toBe('10.0.0.0/22\n10.0.6.0/24');
    expect(getButtonByLabelStart('Copy 10.0.0.0/22')).toHaveTextContent(/256 extra/);
  });

  it('takes a typed limit of 1, which is the minimum', async () => {
    const app = await openSupernet(LINES);
    await fillFields(app.user, { 'Route limit': '1' });
    expect(await copyText(app, 'Copy all routes')).toBe('10.0.0.0/21');
    expect(screen.getByLabelText('Decrease route limit')).toBeDisabled();
  });

  it('names the range while the typed limit is outside it', async () => {
    const { user } = await openSupernet(LINES);
    await user.type(screen.getByLabelText('Route limit'), '9', { skipBlur: true });
    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 3/);
  });

  it('restores the last valid limit on blur', async () => {
    const { user } = await openSupernet(LINES);
    await fillFields(user, { 'Route limit': '0' });
    expect(screen.getByLabelText('Route limit')).toHaveDisplayValue('3');
  });

  it('returns to the exact aggregation on "Make it exact"', async () => {
    const app = await openSupernet(LINES);
    await fillFields(app.user, { 'Route limit': '1' });
    await app.user.press(getButton(/^Make it exact/));
    expect(await copyText(app, 'Copy all routes')).toBe(EXACT_ROUTES);
  });

  it('stays exact when the list grows', async () => {
    const { user } = await openSupernet(LINES);
    await fillFields(user, { Prefixes: [...LINES, '10.0.4.0/24'].join('\n') });
    expect(screen.getByLabelText('Route limit')).toHaveDisplayValue('4');
  });

  it('returns to the exact aggregation when another list is pasted over', async () => {
    const { user } = await openSupernet(LINES);
    await user.press(getButton('Decrease route limit'));
    await fillFields(user, { Prefixes: '172.16.0.0/24\n172.16.2.0/24\n172.16.4.0/24' });
    expect(screen.getByLabelText('Route limit')).toHaveDisplayValue('3');
  });

  it('lowers the limit when the list shrinks below it', async () => {
    const { user } = await openSupernet(LINES);
    await user.press(getButton('Decrease route limit'));
    await fillFields(user, { Prefixes: LINES.slice(0, 2).join('\n') });
    expect(screen.getByLabelText('Route limit')).toHaveDisplayValue('1');
  });
});

describe('configuration', () => {
  it.each([
    ['Prefix list', /^ip prefix-list \S+ permit 10\.0\.0\.0\/21$/],
    ['BGP', /^router bgp <AS_NUMBER>[^]*aggregate-address 10\.0\.0\.0 255\.255\.248\.0$/],
    ['OSPF', /area <AREA> range 10\.0\.0\.0 255\.255\.248\.0$/],
    ['EIGRP', /^interface <INTERFACE>\s+ip summary-address eigrp <AS_NUMBER> 10\.0\.0\.0 /],
    ['Discard route', /^ip route 10\.0\.0\.0 255\.255\.248\.0 Null0 254$/],
  ])('shows and copies the %s commands for the supernet', async (kindLabel, expectedPattern) => {
    const app = await openSupernet(LINES);
    await app.user.press(getRadio(kindLabel));
    expect(screen.getByText(expectedPattern)).toBeOnTheScreen();
    expect(await copyText(app, 'Copy configuration')).toMatch(expectedPattern);
  });

  it('writes a comment in place of a discard route that equals an input prefix', async () => {
    const app = await openSupernet(LINES);
    await app.user.press(getRadio('Tighter summary'));
    await app.user.press(getRadio('Discard route'));
    expect((await copyText(app, 'Copy configuration')).split('\n')).toEqual([
      'ip route 10.0.0.0 255.255.254.0 Null0 254',
      expect.stringMatching(/^! 10\.0\.3\.0\/24 /),
      expect.stringMatching(/^! 10\.0\.6\.0\/24 /),
    ]);
  });

  it('writes only a comment for a /0', async () => {
    const app = await openSupernet(['10.0.0.0/8', '192.168.0.0/16']);
    await app.user.press(getRadio('BGP'));
    expect(await copyText(app, 'Copy configuration')).toMatch(/^! .*default route$/);
  });

  it('warns when a command would discard the extra addresses', async () => {
    const { user } = await openSupernet(LINES);
    await user.press(getRadio('OSPF'));
    expect(screen.getByRole('alert')).toHaveTextContent(/extra addresses to Null0/);
  });

  it('copies every line of a shortened configuration', async () => {
    const app = await openSupernet(createHostRoutes(12));
    await app.user.press(getRadio('Tighter summary'));
    expect((await copyText(app, 'Copy configuration')).split('\n')).toHaveLength(12);
  });

  it('expands a shortened configuration on "Show all"', async () => {
    const lastLinePattern = /permit 10\.0\.0\.22\/32/;
    const { user } = await openSupernet(createHostRoutes(12));
    await user.press(getRadio('Tighter summary'));
    expect(screen.queryByText(lastLinePattern)).not.toBeOnTheScreen();
    await user.press(getButton('Show all 12 lines'));
    expect(screen.getByText(lastLinePattern)).toBeOnTheScreen();
  });
});

it('says in the copied configuration that invalid lines are not covered', async () => {
  const app = await openSupernet([...LINES, 'Hull\t10.0.2.0\t24']);
  expect(await copyText(app, 'Copy configuration')).toMatch(/^! Does not cover 1 invalid line/);
});

it('leaves the multicast route of an IPv6 table out', async () => {
  await openSupernet([
    'O   2001:DB8:10::/48 [110/2]',
    'O   2001:DB8:11::/48 [110/2]',
    'L   FF00::/8 [0/0]',
  ]);
  expect(queryResult('Smallest covering supernet')).toBe('2001:db8:10::/47');
});

it('leaves an outlier out together with its local host route', async () => {
  const { user } = await openSupernet([...LINES, '10.99.0.0/30', '10.99.0.2/32']);
  await user.press(getButton('Leave it out'));
  expect(queryResult('Smallest covering supernet')).toBe('10.0.0.0/21');
});
