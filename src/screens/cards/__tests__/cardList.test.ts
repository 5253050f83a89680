import { getButton, getHeading, matchPrefix } from '@test/queries';
import { LAYOUTS, PHONE, rotateWindow, setWindow, TABLET } from '@test/windows';
import { screen } from '@testing-library/react-native';

import { CARDS } from '@/content/cardCatalog';
import { describeLink } from '@/content/describeLink';

import { getListedIds, getRow, openCards } from './cardHelpers';

const [FIRST, SECOND] = CARDS;
const LAST = CARDS.at(-1);

function getSearchField() {
  return screen.getByLabelText('Search the archive');
}

describe.each(LAYOUTS)('card list on a %s', (_, window) => {
  it('opens today’s card', async () => {
    const { user } = await openCards(window);
    await user.press(getButton(matchPrefix(`Today’s concept: ${FIRST.title}`)));
    expect(getHeading(FIRST.title)).toBeOnTheScreen();
  });

  it('finds and opens the last card on the first day', async () => {
    const { user } = await openCards(window);
    await user.paste(getSearchField(), LAST.title.toUpperCase());
    expect(getListedIds()).not.toContain(FIRST.id);
    await user.press(getRow(LAST));
    expect(getHeading(LAST.title)).toBeOnTheScreen();
  });

  it('offers all cards when the search has no match', async () => {
    const { user } = await openCards(window);
    await user.paste(getSearchField(), 'zzzz');
    expect(screen.getByText('No cards match')).toBeOnTheScreen();
    await user.press(getButton('Show all cards'));
    expect(getRow(SECOND)).toBeOnTheScreen();
  });

  it('keeps the search on rotation', async () => {
    const { user } = await openCards(window);
    await user.paste(getSearchField(), 'ospf');
    await setWindow(rotateWindow(window));
    expect(getSearchField()).toHaveDisplayValue('ospf');
  });

  it('opens a related link and returns to the card', async () => {
    const { user } = await openCards(window);
    await user.press(getRow(SECOND));
    const { title, subtitle } = describeLink(SECOND.relatedLinks[0]);
    await user.press(getButton(`${title}, ${subtitle}`));
    expect(getHeading(title)).toBeOnTheScreen();
    await user.press(getButton('Go back'));
    expect(getHeading(SECOND.title)).toBeOnTheScreen();
  });
});

it('replaces the list with the card on a phone', async () => {
  const { user } = await openCards(PHONE);
  await user.press(getRow(SECOND));
  expect(getListedIds()).toEqual([]);
});

describe('split view', () => {
  it('starts with today’s card in the detail pane', async () => {
    await openCards(TABLET);
    expect(getHeading(FIRST.title)).toBeOnTheScreen();
    expect(getRow(FIRST)).toBeSelected();
  });

  it('keeps the selected row and its card on rotation', async () => {
    const { user } = await openCards(TABLET);
    await user.press(getRow(SECOND));
    await setWindow(rotateWindow(TABLET));
    expect(getHeading(SECOND.title)).toBeOnTheScreen();
    expect(getRow(SECOND)).toBeSelected();
  });
});

it('gives the height of today’s card to the search results on a phone', async () => {
  const { user } = await openCards(PHONE);
  await user.paste(getSearchField(), LAST.title);
  expect(screen.queryByText('Today’s concept')).not.toBeOnTheScreen();
});
