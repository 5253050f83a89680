import { screen } from '@testing-library/react-native';
import { createFakeServices } from '@test/fakeServices';
import { openTab } from '@test/renderApp';

import { CARDS } from '@/content/cardCatalog';

export function createServicesWithStars(cards) {
  const services = createFakeServices();
  for (const { id } of cards) {
    services.starRepo.stars.set(id, { cardId: id, starredAt: '2027-01-01T00:00:00.000Z' });
  }
  return services;
}

export function openCards(window, starredCards = []) {
  return openTab('Cards', { window, services: createServicesWithStars(starredCards) });
}

function getRowLabel({ title, tags }) {
  return `${title}, ${tags.join(' · ')}`;
}

export function getRow(card) {
  return screen.getByLabelText(getRowLabel(card));
}

export function getListedIds() {
  return CARDS.filter(card => screen.queryByLabelText(getRowLabel(card))).map(({ id }) => id);
}

/** In the split view the row's star precedes the detail's. */
export function getStars({ title }) {
  return screen.getAllByLabelText(`Star: ${title}`);
}

export function getStarredOnlyToggle() {
  return screen.getByRole('checkbox', { name: 'Starred only' });
}
