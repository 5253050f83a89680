import { createServicesWithStars } from '@test/fakeServices';
import { selectTab } from '@test/interactions';
import { getButton } from '@test/queries';
import { openTab, restartApp } from '@test/renderApp';
import { LAYOUTS } from '@test/windows';
import { act, screen } from '@testing-library/react-native';

import { CARDS } from '@/content/cardCatalog';

import { getListedIds, getRow, getStarredOnlyToggle, getStars, openCards } from './cardHelpers';

const CARD = CARDS[1];
const NO_STARS_TEXT = 'Star cards to collect them here';

describe.each(LAYOUTS)('stars on a %s', (_, window) => {
  it('lists only the starred card under Starred only', async () => {
    const { user } = await openCards(window);
    await user.press(getStars(CARD)[0]);
    await user.press(getStarredOnlyToggle());
    expect(getListedIds()).toEqual([CARD.id]);
  });

  it('keeps a star from the detail after a restart', async () => {
    const { user, services } = await openCards(window);
    await user.press(getRow(CARD));
    await user.press(getStars(CARD).at(-1));
    await restartApp(services, window);
    await selectTab(user, 'Cards');
    expect(getStars(CARD)[0]).toBeChecked();
  });

  it('deletes the stored star when a starred card is toggled', async () => {
    const { user, starRepo } = await openCards(window, [CARD]);
    await user.press(getStars(CARD)[0]);
    expect(getStars(CARD)[0]).not.toBeChecked();
    expect(starRepo.stars.size).toBe(0);
  });

  it('shows a star before its write settles', async () => {
    const { user, starRepo } = await openCards(window);
    const releaseWrites = starRepo.writes.hold();
    await user.press(getStars(CARD)[0]);
    expect(getStars(CARD)[0]).toBeChecked();
    await act(releaseWrites);
  });

  it.each([
    ['starring', []],
    ['unstarring', [CARD]],
  ])('rolls %s back with a toast when the write fails', async (_action, starredCards) => {
    const { user, starRepo } = await openCards(window, starredCards);
    starRepo.failWrites();
    await user.press(getStars(CARD)[0]);
    expect(await screen.findByText(/^Star not saved/)).toBeOnTheScreen();
    const checked = starredCards.length > 0;
    expect(
      screen.getByRole('checkbox', { name: `Star: ${CARD.title}`, checked })
    ).toBeOnTheScreen();
  });

  it('invites starring when no bundled card is starred', async () => {
    const { user } = await openCards(window, [{ id: 'card-removed' }]);
    await user.press(getStarredOnlyToggle());
    expect(screen.getByText(NO_STARS_TEXT)).toBeOnTheScreen();
  });

  it('shows the no-match message when a search excludes every starred card', async () => {
    const { user } = await openCards(window, [CARD]);
    await user.press(getStarredOnlyToggle());
    await user.paste(screen.getByLabelText('Search the archive'), 'zzzz');
    expect(screen.getByText('No cards match')).toBeOnTheScreen();
    expect(screen.queryByText(NO_STARS_TEXT)).toBeNull();
  });

  it('shows a loading state under Starred only until the stars are read', async () => {
    const services = createServicesWithStars([CARD]);
    const releaseReads = services.starRepo.reads.hold();
    const { user } = await openTab('Cards', { services, window });
    await user.press(getStarredOnlyToggle());
    expect(screen.getByRole('progressbar', { name: 'Loading your stars' })).toBeOnTheScreen();
    await act(releaseReads);
    expect(getListedIds()).toEqual([CARD.id]);
  });

  it('reports a failed read and recovers the stars on Retry', async () => {
    const services = createServicesWithStars([CARD]);
    services.starRepo.failReads();
    const { user } = await openTab('Cards', { services, window });
    expect(screen.getByText(/^Your stars could not be read/)).toBeOnTheScreen();
    services.starRepo.failReads(false);
    await user.press(getButton('Retry'));
    expect(getStars(CARD)[0]).toBeChecked();
  });
});
