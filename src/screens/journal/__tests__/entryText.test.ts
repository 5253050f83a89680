import { createEntry } from '@test/fixtures/records';

import { filterEntries, getExcerpt } from '../entrySearch';
import { formatEntries } from '../entryText';
import { checkLength } from '../entryValidation';

it.each(['.*', '(', '[a-z]', '\\', '10.0.0.1', '$&'])('searches for %s as plain text', query => {
  const matchingEntry = createEntry('a', { body: `before ${query} after` });
  const otherEntry = createEntry('b', { body: '10a0b0c1' });
  expect(filterEntries([matchingEntry, otherEntry], query, null)).toEqual([matchingEntry]);
});

it.each([
  ['at the end of a long body', `${'x '.repeat(9990)}Needle`, 'needle', 'Needle'],
  ['after a letter whose lowercase form is longer', 'İİİ Needle', 'needle', 'Needle'],
  ['for a query with surrounding spaces', 'a needle', ' needle ', 'needle'],
  ['across straight and curly quotes', 'it won’t peer', "won't", 'won’t'],
])('excerpts the match %s', (_description, body, query, expectedMatch) => {
  const { before, match } = getExcerpt(createEntry('a', { body }), query);
  expect(match).toBe(expectedMatch);
  expect(before.length).toBeLessThan(40);
});

it('excerpts the start of the body when only the title matches', () => {
  const entry = createEntry('a', { title: 'Needle', body: '\nFirst\n\nsecond' });
  expect(getExcerpt(entry, 'needle')).toEqual({ before: 'First second', match: '', after: '' });
});

it('formats entries as plain text with the local time, offset, tag, title and body', () => {
  const occurredAt = new Date(2026, 2, 1, 3, 7).toISOString();
  const entries = [
    createEntry('a', { occurredAt, tag: 'Change', body: 'one\n two' }),
    createEntry('b', { occurredAt }),
  ];
  expect(formatEntries(entries).replace(/[+-]\d\d:\d\d/g, 'OFFSET')).toBe(
    '2026-03-01 03:07 OFFSET [Change] Title a\none\n two\n\n2026-03-01 03:07 OFFSET [Note] Title b'
  );
});

it('counts a surrogate pair as one character', () => {
  expect(checkLength('🔥'.repeat(120), 120)).toEqual({ failure: null, counterText: '120 of 120' });
});
