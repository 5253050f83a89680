import { ipv4 } from '../../address/ipv4';
import { parsePrefixLiteral } from '../../address/prefix';
import { formatVlsmTable } from '../formatVlsmTable';
import { planVlsm } from '../planVlsm';

function formatLines(...rows: [name: string, hostCount: number][]): string[] {
  const requests = rows.map(([name, hostCount], id) => ({ id, name, hostCount }));
  return formatVlsmTable(planVlsm(parsePrefixLiteral(ipv4, '10.1.0.0/24'), requests)).split('\n');
}

it('aligns the allocations and the free blocks with spaces, prefix first', () => {
  expect(formatLines(['Users', 100])).toEqual([
    'Prefix         Name    Mask             Range                  Hosts  Usable  Waste',
    '10.1.0.0/25    Users   255.255.255.128  10.1.0.1 - 10.1.0.126  100    126     26',
    '10.1.0.128/25  (free)',
  ]);
});

it('flags the first row that does not fit and marks the later rows as not placed', () => {
  expect(formatLines(['Users', 200], ['Voice', 50], ['Guest', 10]).slice(2)).toEqual([
    expect.stringMatching(/^Does not fit +Voice +50$/),
    expect.stringMatching(/^Not placed +Guest +10$/),
  ]);
});

it('starts no spreadsheet cell with a name', () => {
  const table = formatLines(['=1+1\n=2+2\t=3+3\r=4+4', 10]).join('\n');
  expect(table).not.toMatch(/^=|[\t\r]/m);
});

it('lists a row that has no host count', () => {
  const plan = planVlsm(parsePrefixLiteral(ipv4, '10.1.0.0/24'), []);
  expect(formatVlsmTable(plan, ['Voice'])).toMatch(/\nNo host count +Voice\n/);
});
