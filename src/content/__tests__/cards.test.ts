import { parser } from 'react-native-markdown-display';

import { CardMarkdown } from '@/screens/cards/CardMarkdown';

import { CARDS } from '../cardCatalog';
import { findDuplicates, findIds, getMaxLineLength } from './contentHelpers';

/** The rule for `table` renders these too. */
const TABLE_NODE_TYPES = ['thead', 'tbody', 'tr', 'th', 'td'];

const { markdownit, rules } = CardMarkdown({ markdown: '' }).props;

function flattenNodes(nodes) {
  return nodes.flatMap(node => [node, ...flattenNodes(node.children)]);
}

function parseNodes(markdown) {
  return parser(markdown, flattenNodes, markdownit);
}

function findUnsupportedTypes(markdown) {
  return parseNodes(markdown)
    .map(({ type }) => type)
    .filter(type => !(type in rules) && !TABLE_NODE_TYPES.includes(type));
}

function findCardsWithNode(predicate) {
  return findIds(CARDS, ({ body }) => parseNodes(body).some(predicate));
}

it('numbers the cards from 1 to 60 in catalog order', () => {
  const expectedOrdinals = Array.from({ length: 60 }, (_, index) => index + 1);
  expect(CARDS.map(({ ordinal }) => ordinal)).toEqual(expectedOrdinals);
});

it('repeats no title', () => {
  expect(findDuplicates(CARDS.map(({ title }) => title))).toEqual([]);
});

it('has a preview text of one sentence', () => {
  const isInvalid = ({ previewText }) => !previewText.endsWith('.') || /\. [A-Z]/.test(previewText);
  expect(findIds(CARDS, isInvalid)).toEqual([]);
});

it('uses only markdown elements that CardMarkdown has a rule for', () => {
  const findings = CARDS.flatMap(({ id, body }) =>
    findUnsupportedTypes(body).map(type => `${id}: ${type}`)
  );
  expect(findings).toEqual([]);
});

it('detects a markdown element that has no rule', () => {
  expect(findUnsupportedTypes('### Title\n\n[text](target)')).toEqual(['heading3', 'link']);
});

it('starts each numbered list at 1, as CardMarkdown numbers it', () => {
  expect(
    findCardsWithNode(({ type, attributes }) => type === 'ordered_list' && 'start' in attributes)
  ).toEqual([]);
});

it('keeps code lines within 60 characters', () => {
  expect(
    findCardsWithNode(({ type, content }) => type === 'fence' && getMaxLineLength(content) > 60)
  ).toEqual([]);
});

it('keeps tables within three columns', () => {
  expect(findCardsWithNode(({ type, children }) => type === 'tr' && children.length > 3)).toEqual(
    []
  );
});
