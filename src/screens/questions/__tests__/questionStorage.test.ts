import { createServicesWithPrefs } from '@test/fakeServices';
import { selectTab } from '@test/interactions';
import { getButton, getHeading, getRadio } from '@test/queries';
import { openTab, restartApp } from '@test/renderApp';
import { LAYOUTS } from '@test/windows';
import { screen } from '@testing-library/react-native';

import { QUESTIONS } from '@/content/questionCatalog';

import { NO_FILTERS } from '../questionFilters';
import { getBookmark, getRow, getStem, openQuestion } from './questionHelpers';

const [FIRST, SECOND, THIRD] = QUESTIONS;

describe.each(LAYOUTS)('bookmarks on a %s', (_, window) => {
  async function unsaveUnderSavedFilter(question) {
    const app = await openQuestion(question, window, {
      filters: { isSavedOnly: true },
      savedQuestionIds: [FIRST.id, SECOND.id, THIRD.id],
    });
    await app.user.press(getBookmark());
    return app;
  }

  it('keeps a bookmark after a restart', async () => {
    const { user, services } = await openQuestion(SECOND, window);
    await user.press(getBookmark());
    await restartApp(services, window);
    await selectTab(user, 'Questions');
    expect(getRow(SECOND)).toHaveAccessibleName(/, saved$/);
  });

  it('rolls a bookmark back with a toast when the write fails', async () => {
    const { user, prefsRepo } = await openQuestion(FIRST, window);
    prefsRepo.failWrites();
    await user.press(getBookmark());
    expect(await screen.findByText(/^Bookmark not saved/)).toBeOnTheScreen();
    expect(getBookmark()).not.toBeChecked();
  });

  it('stays on a question that is unsaved under the Saved filter', async () => {
    const { prefsRepo } = await unsaveUnderSavedFilter(SECOND);
    expect(prefsRepo.prefs.savedQuestionIds).toEqual([FIRST.id, THIRD.id]);
    expect(getStem(SECOND)).toBeOnTheScreen();
    expect(getHeading('Question 2 of 3')).toBeOnTheScreen();
  });

  it('drops the unsaved question from the Saved list after Next', async () => {
    const { user } = await unsaveUnderSavedFilter(SECOND);
    await user.press(getButton('Next'));
    expect(getStem(THIRD)).toBeOnTheScreen();
    expect(getHeading('Question 2 of 2')).toBeOnTheScreen();
  });
});

describe.each(LAYOUTS)('a failed prefs read on a %s', (_, window) => {
  /** Reads succeed again after launch, so only the app can prevent an overwrite. */
  async function openAfterFailedRead() {
    const services = createServicesWithPrefs({
      installDate: '2026-03-01',
      lastQuestionFilters: { ...NO_FILTERS, track: 'DC' },
      lastQuestionId: THIRD.id,
      savedQuestionIds: [THIRD.id],
    });
    services.prefsRepo.failReads();
    const app = await openTab('Questions', { services, window });
    services.prefsRepo.failReads(false);
    return app;
  }

  it('lists every question under a notice', async () => {
    await openAfterFailedRead();
    expect(screen.getByText(/could not be read\. Nothing was deleted/)).toBeOnTheScreen();
    expect(screen.getByText('128 questions')).toBeOnTheScreen();
  });

  it('overwrites nothing when the user filters, opens and bookmarks', async () => {
    const { user, prefsRepo } = await openAfterFailedRead();
    const expectedPrefs = JSON.stringify(prefsRepo.prefs);
    await user.press(getRadio('Enterprise'));
    await user.press(getRow(SECOND));
    await user.press(getBookmark());
    expect(await screen.findByText(/^Bookmark not saved/)).toBeOnTheScreen();
    expect(JSON.stringify(prefsRepo.prefs)).toBe(expectedPrefs);
  });

  it('restores the stored filters on Retry', async () => {
    const { user } = await openAfterFailedRead();
    await user.press(getButton('Retry'));
    expect(getRadio('Data Center')).toBeChecked();
    expect(screen.queryByText(/could not be read/)).toBeNull();
  });
});
