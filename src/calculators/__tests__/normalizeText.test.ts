import { normalizeField, normalizeText } from '../normalizeText';

it.each([
  ['removes zero-width characters', '\ufeff10.0\u200b.0.1', '10.0.0.1'],
  ['maps a no-break space to a space', 'a\u00a0b', 'a b'],
  ['maps a line separator to a line feed', 'a\u2028b', 'a\nb'],
  ['maps an en dash to a hyphen', '1–5', '1-5'],
  ['maps curly double quotes to a double quote', '“a”', '"a"'],
  ['maps a curly apostrophe to an apostrophe', 'Ann’s', "Ann's"],
  ['maps full-width forms to ASCII', '１０．０／８', '10.0/8'],
  ['maps an ideographic full stop to a dot', '10。0', '10.0'],
  ['keeps accented letters', 'Zürich', 'Zürich'],
])('%s', (_title, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

it('trims a field after it is normalized', () => {
  expect(normalizeField('\u200b 10.0.0.1\u00a0\n')).toBe('10.0.0.1');
});
