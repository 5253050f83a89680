import { CARDS, searchCards } from '../cardCatalog';
import { QUESTIONS, searchQuestions } from '../questionCatalog';
import { RECIPES, searchRecipes } from '../recipeCatalog';
import { createWordSearch } from '../search';
import { findIds } from './contentHelpers';

describe('createWordSearch', () => {
  const ITEMS = ['OSPF area range', 'BGP peer (eBGP)', "The router's OSPF id"];
  const searchItems = createWordSearch(ITEMS, item => [item]);

  it.each([
    ['returns every item for a blank query', '  ', ITEMS],
    ['ignores letter case', 'ospf', [ITEMS[0], ITEMS[2]]],
    ['requires every word, in any order', 'range ospf', [ITEMS[0]]],
    ['treats a parenthesis as plain text', '(ebgp', [ITEMS[1]]],
    ['does not treat the query as a regular expression', '.*', []],
    ['matches a typographic apostrophe to a straight one', 'router’s', [ITEMS[2]]],
  ])('%s', (_, query, expectedItems) => {
    expect(searchItems(query)).toEqual(expectedItems);
  });
});

it.each([
  ['question', 'stem', QUESTIONS, searchQuestions],
  ['question', 'exhibit', QUESTIONS, searchQuestions],
  ['question', 'topic', QUESTIONS, searchQuestions],
  ['card', 'title', CARDS, searchCards],
  ['card', 'tags', CARDS, searchCards],
  ['card', 'body', CARDS, searchCards],
  ['recipe', 'title', RECIPES, searchRecipes],
  ['recipe', 'tags', RECIPES, searchRecipes],
  ['recipe', 'snippet', RECIPES, searchRecipes],
])('finds each %s by its %s', (_, field, items, searchItems) => {
  // The query is the text as it is rendered, without backticks.
  const getQuery = item => [item[field]].flat().join(' ').replace(/`/g, '');
  expect(findIds(items, item => !searchItems(getQuery(item)).includes(item))).toEqual([]);
});
