import { fillPlaceholders, findPlaceholderNames } from '../placeholders';
import { RECIPES } from '../recipeCatalog';
import { findDuplicates, findIds } from './contentHelpers';

it('keeps the recipes of a category adjacent', () => {
  const groupNames = RECIPES.map(({ category }) => category).filter(
    (category, index, categories) => category !== categories[index - 1]
  );
  expect(findDuplicates(groupNames)).toEqual([]);
});

it.each(RECIPES)('has one field for each placeholder of $id, and no unused field', recipe => {
  const { snippet, verifyCommands, rollback, placeholders } = recipe;
  const usedNames = findPlaceholderNames([snippet, verifyCommands, rollback].join('\n'));
  expect(placeholders.map(({ name }) => name).sort()).toEqual(usedNames.sort());
});

it('gives the fields of a recipe distinct labels', () => {
  const hasDuplicateLabel = ({ placeholders }) =>
    findDuplicates(placeholders.map(({ label }) => label)).length > 0;
  expect(findIds(RECIPES, hasDuplicateLabel)).toEqual([]);
});

it('uses only printable ASCII in text that is pasted into a device', () => {
  const hasOtherCharacter = ({ snippet, verifyCommands, rollback }) =>
    /[^\n -~]/.test(snippet + verifyCommands + rollback);
  expect(findIds(RECIPES, hasOtherCharacter)).toEqual([]);
});

describe('fillPlaceholders', () => {
  it.each([
    ['replaces every occurrence', '<KEY> <KEY>', { KEY: 'a' }, 'a a'],
    ['keeps a placeholder with no value', '<KEY> <AS>', { KEY: 'a' }, 'a <AS>'],
    ['keeps a placeholder whose value is only spaces', '<KEY>', { KEY: '  ' }, '<KEY>'],
    ['inserts a replacement pattern literally', 'key <KEY>', { KEY: '$&$1$$' }, 'key $&$1$$'],
    ['does not expand a placeholder inside a value', '<KEY>', { KEY: '<AS>', AS: '1' }, '<AS>'],
    ['inserts a multiline value on one line', '<KEY>', { KEY: 'a\r\nreload\n' }, 'a reload'],
    ['keeps non-ASCII characters of a value', '<SSID>', { SSID: 'Café’s–5G²' }, 'Café’s–5G²'],
    ['leaves an XML element alone', '<config><AS></config>', { AS: '1' }, '<config>1</config>'],
  ])('%s', (_, template, values, expectedText) => {
    expect(fillPlaceholders(template, values)).toBe(expectedText);
  });
});
