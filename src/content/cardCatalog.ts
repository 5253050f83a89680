import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import operations from './cards/operations.json';
import provider from './cards/provider.json';
import routing from './cards/routing.json';
import security from './cards/security.json';
import switching from './cards/switching.json';
import transport from './cards/transport.json';
import type { ConceptCard } from './schemas';
import { createWordSearch } from './search';

const READING_WORDS_PER_MINUTE = 150;

export const CARDS = [
  ...routing,
  ...transport,
  ...security,
  ...switching,
  ...provider,
  ...operations,
].sort((left, right) => left.ordinal - right.ordinal) as readonly ConceptCard[];

export const searchCards = createWordSearch(CARDS, ({ title, tags, body }) => [
  title,
  ...tags,
  body,
]);

/** Counts local calendar days, so a daylight-saving change does not shift the card. */
export function getDailyCard(installDate: Date, today: Date): ConceptCard {
  const dayCount = differenceInCalendarDays(today, installDate);
  // `at` counts from the end when the clock was set before installDate and the remainder is negative.
  const card = CARDS.at(dayCount % CARDS.length);
  if (!card) {
    throw new RangeError(`dayCount must be an integer, received ${dayCount}`);
  }
  return card;
}

export function getReadingMinutes(card: ConceptCard): number {
  return Math.ceil(card.body.split(/\s+/).length / READING_WORDS_PER_MINUTE);
}
