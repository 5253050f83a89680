import { calculateMtu } from '@/calculators/mtu/calculateMtu';
import { DEFAULT_TUNNEL_OPTIONS } from '@/calculators/mtu/tunnelHeaders';

import { CALCULATORS } from '../calculatorCatalog';
import { CARDS } from '../cardCatalog';
import { describeLink } from '../describeLink';
import { PLAYBOOKS } from '../playbookCatalog';
import { QUESTIONS } from '../questionCatalog';
import { RECIPES } from '../recipeCatalog';
import * as schemas from '../schemas';
import { TUNNEL_PROFILES } from '../tunnelProfileCatalog';
import { findDuplicates, findIds, STEPS } from './contentHelpers';

describe.each([
  ['questions', 128, QUESTIONS, schemas.questionSchema],
  ['cards', 60, CARDS, schemas.conceptCardSchema],
  ['recipes', 20, RECIPES, schemas.recipeSchema],
  ['playbooks', 6, PLAYBOOKS, schemas.playbookSchema],
  ['tunnel profiles', 6, TUNNEL_PROFILES, schemas.tunnelProfileSchema],
])('%s', (_, expectedCount, items, schema) => {
  it(`number exactly ${expectedCount}`, () => {
    expect(items).toHaveLength(expectedCount);
  });

  it('match their schema', () => {
    const issues = items.flatMap(item =>
      (schema.safeParse(item).error?.issues ?? []).map(issue => ({ id: item.id, ...issue }))
    );
    expect(issues).toEqual([]);
  });

  it('have unique ids', () => {
    expect(findDuplicates(items.map(({ id }) => id))).toEqual([]);
  });
});

describe('related links', () => {
  const TARGETS_BY_KIND = {
    calculator: CALCULATORS,
    card: CARDS,
    playbook: PLAYBOOKS,
    question: QUESTIONS,
    recipe: RECIPES,
  };
  const SOURCES = [...QUESTIONS, ...CARDS, ...RECIPES, ...STEPS];

  it('resolve to a bundled item of their kind', () => {
    const isUnresolved = link => !TARGETS_BY_KIND[link.kind].some(({ id }) => id === link.id);
    expect(findIds(SOURCES, ({ relatedLinks }) => relatedLinks.some(isUnresolved))).toEqual([]);
  });

  it('name each target once', () => {
    const hasDuplicateLink = ({ relatedLinks }) =>
      findDuplicates(relatedLinks.map(({ id }) => id)).length > 0;
    expect(findIds(SOURCES, hasDuplicateLink)).toEqual([]);
  });

  it('never point at their own source', () => {
    const hasSelfLink = ({ id, playbookId = id, relatedLinks }) =>
      relatedLinks.some(link => link.id === playbookId);
    expect(findIds(SOURCES, hasSelfLink)).toEqual([]);
  });

  it('end every card', () => {
    expect(findIds(CARDS, ({ relatedLinks }) => relatedLinks.length === 0)).toEqual([]);
  });

  it.each(Object.keys(TARGETS_BY_KIND))('include a link to a %s', kind => {
    expect(SOURCES.flatMap(source => source.relatedLinks.map(link => link.kind))).toContain(kind);
  });

  it('throw with the id when the target does not exist', () => {
    expect(() => describeLink({ kind: 'card', id: 'card-99' })).toThrow('card-99');
  });
});

describe('backticks', () => {
  const hasOddBacktickCount = text => (text.match(/`/g)?.length ?? 0) % 2 === 1;
  const getParagraphs = (...fields) => fields.flat().flatMap(text => text?.split('\n\n') ?? []);

  it.each([
    [
      'question',
      QUESTIONS,
      item => getParagraphs(item.stem, item.options, item.optionExplanations, item.explanation),
    ],
    ['recipe', RECIPES, item => getParagraphs(item.description, item.warning, item.notes)],
    ['card', CARDS, item => getParagraphs(item.body.replace(/^```[^]*?^```/gm, ''))],
    [
      'playbook step',
      STEPS,
      ({ prompt, lookFor, disruptionWarning, conclusion, fix, verification }) =>
        getParagraphs(prompt, lookFor, disruptionWarning, conclusion, fix, verification),
    ],
  ])('are balanced in each paragraph of a %s', (_, items, getProse) => {
    expect(findIds(items, item => getProse(item).some(hasOddBacktickCount))).toEqual([]);
  });

  it('are absent from the fields that are rendered as plain text', () => {
    const plainTexts = [...QUESTIONS, ...CARDS, ...RECIPES, ...PLAYBOOKS, ...STEPS]
      .flatMap(item => [item.title, item.summary, item.previewText, item.sourceCitation])
      .concat(STEPS.flatMap(({ options }) => options.map(({ label }) => label)));
    expect(plainTexts.filter(text => text?.includes('`'))).toEqual([]);
  });
});

it.each(TUNNEL_PROFILES)(
  'bundles the computed default overhead for $label',
  ({ id, overheadBytes }) => {
    expect(calculateMtu(1500, id, DEFAULT_TUNNEL_OPTIONS).overheadBytes).toBe(overheadBytes);
  }
);
