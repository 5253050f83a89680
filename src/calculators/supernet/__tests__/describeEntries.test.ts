import { getValue } from '../../__tests__/addressFixtures';
import { parsePrefixList } from '../../prefixList/parsePrefixList';
import { describeOrigin, describeOverlaps } from '../describeEntries';

function listOverlapNotes(...lines: string[]) {
  const { family, entries } = getValue(parsePrefixList(lines.join('\n')));
  const notes = describeOverlaps(family, entries);
  return entries.map(entry => notes.get(entry) ?? null);
}

describe('describeOverlaps', () => {
  it('marks the later of two equal prefixes as the duplicate', () => {
    expect(listOverlapNotes('10.0.0.0/24', '10.0.0.0/24')).toEqual([null, 'Duplicate of line 1']);
  });

  it('marks a nested prefix even when the wider prefix comes later', () => {
    expect(listOverlapNotes('10.0.1.0/24', '10.0.0.0/8')).toEqual(['Already inside line 2', null]);
  });

  it('does not mark adjacent prefixes', () => {
    expect(listOverlapNotes('2001:db8::/48', '2001:db8:1::/48')).toEqual([null, null]);
  });
});

describe('describeOrigin', () => {
  it.each([
    ['10.0.0.77/24', 'Host bits cleared from 10.0.0.77'],
    ['10.0.0.0 - 10.0.0.255', 'Part of a range'],
    ['10.0.0.0/24', null],
  ])('describes %s as %j', (line, expected) => {
    const { family, entries } = getValue(parsePrefixList(line));
    expect(entries.map(entry => describeOrigin(family, entry))).toEqual([expected]);
  });
});
