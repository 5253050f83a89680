import { createServicesWithPrefs, createServicesWithStars } from '@test/fakeServices';
import { createEntry } from '@test/fixtures/records';
import { getButton, getCheckbox, getHeading } from '@test/queries';
import { renderApp } from '@test/renderApp';
import { LAYOUTS } from '@test/windows';
import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { CARDS } from '@/content/cardCatalog';

/** Stores one journal entry, two stars on bundled cards and one star on a removed card. */
function createPopulatedServices() {
  const services = createServicesWithStars([CARDS[1], CARDS[2], { id: 'card-removed' }]);
  services.journalRepo.entries.set('entry-1', createEntry('entry-1'));
  return services;
}

describe.each(LAYOUTS)('Home counts on a %s', (_, window) => {
  it('are 0 on a fresh install', async () => {
    await renderApp({ window });
    expect(getButton('Starred cards, 0')).toBeOnTheScreen();
    expect(getButton('Journal entries, 0')).toBeOnTheScreen();
  });

  it('open the starred cards', async () => {
    const { user } = await renderApp({ window, services: createPopulatedServices() });
    await user.press(getButton('Starred cards, 2'));
    expect(getCheckbox('Starred only')).toBeChecked();
  });

  it('open the journal', async () => {
    const { user } = await renderApp({ window, services: createPopulatedServices() });
    await user.press(getButton('Journal entries, 1'));
    expect(getHeading('Journal')).toBeOnTheScreen();
  });

  it('include a new star on return to Home', async () => {
    const { user } = await renderApp({ window });
    await user.press(getButton(/^Today’s concept/));
    await user.press(getCheckbox(/^Star: /));
    await user.press(getButton('Go back'));
    expect(getButton('Starred cards, 1')).toBeOnTheScreen();
  });

  describe.each([
    ['Starred cards', 'starRepo', 2],
    ['Journal entries', 'journalRepo', 1],
  ])('%s', (label, repoName, expectedCount) => {
    it('is not 0 after a failed read', async () => {
      const services = createPopulatedServices();
      services[repoName].failReads();
      await renderApp({ window, services });
      expect(getButton(`${label}, could not be read`)).not.toHaveTextContent(/\d/);
    });

    it('has no number until the read settles', async () => {
      const services = createPopulatedServices();
      const releaseReads = services[repoName].reads.hold();
      await renderApp({ window, services });
      expect(getButton(`${label}, loading`)).not.toHaveTextContent(/\d/);
      await act(releaseReads);
      expect(getButton(`${label}, ${expectedCount}`)).toBeOnTheScreen();
    });
  });
});

describe('Home and prefs', () => {
  function createServicesInstalledThreeDaysAgo() {
    jest.setSystemTime(new Date('2027-01-18T12:00'));
    return createServicesWithPrefs({ installDate: '2027-01-15' });
  }

  it('shows no daily card until the install date is read', async () => {
    const services = createServicesInstalledThreeDaysAgo();
    const releaseReads = services.prefsRepo.reads.hold();
    await render(<App services={services} />);
    expect(screen.queryByText('Today’s concept')).toBeNull();
    await act(releaseReads);
    expect(await screen.findByText(CARDS[3].title)).toBeOnTheScreen();
  });

  it('shows the card for the stored install date after Retry of a failed read', async () => {
    const services = createServicesInstalledThreeDaysAgo();
    services.prefsRepo.failReads();
    const { user } = await renderApp({ services });
    services.prefsRepo.failReads(false);
    await user.press(getButton('Retry'));
    expect(screen.getByText(CARDS[3].title)).toBeOnTheScreen();
  });
});
