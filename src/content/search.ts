import { normalizeField } from '@/calculators/normalizeText';

import { removeBackticks } from './removeBackticks';

/** Backticks mark inline code and are not displayed, so they must not affect a match. */
function foldText(text: string): string {
  return removeBackticks(normalizeField(text).toLowerCase());
}

/**
 * Returns a search over `items` that keeps those whose text holds every word of the query, in any
 * order and letter case. The text is folded once, on the first search.
 */
export function createWordSearch<Item>(
  items: readonly Item[],
  getSearchFields: (item: Item) => readonly string[]
): (query: string) => readonly Item[] {
  let searchTexts: string[] | undefined;
  return query => {
    const words = foldText(query).match(/\S+/g);
    if (!words) {
      return items;
    }
    const texts = (searchTexts ??= items.map(item => foldText(getSearchFields(item).join('\n'))));
    return items.filter((_, index) => words.every(word => texts[index]?.includes(word)));
  };
}
