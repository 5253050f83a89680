import { createServicesWithStars } from '@test/fakeServices';
import { getCheckbox } from '@test/queries';
import { openTab } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { CARDS } from '@/content/cardCatalog';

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
  return getCheckbox('Starred only');
}
