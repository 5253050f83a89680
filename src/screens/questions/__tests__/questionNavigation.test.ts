import { createServicesWithPrefs } from '@test/fakeServices';
import { getButton, getHeading, getRadio, queryButton } from '@test/queries';
import { renderApp, restartApp } from '@test/renderApp';
import { LAYOUTS, PHONE, setWindow, TABLET } from '@test/windows';
import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { describeLink } from '@/content/describeLink';
import { QUESTIONS } from '@/content/questionCatalog';

import { NO_FILTERS } from '../questionFilters';
import {
  findQuestions,
  getDetailScrollView,
  getOption,
  getRow,
  getStem,
  openQuestion,
  openQuestions,
  queryExplanation,
} from './questionHelpers';

const [FIRST, SECOND] = QUESTIONS;
const filters = { difficulty: 'expert', topic: 'ACI' };
const FILTERED = findQuestions(filters);

describe.each(LAYOUTS)('moving between questions on a %s', (_, window) => {
  it('follows the filtered list with Next and Previous', async () => {
    const expertQuestions = findQuestions({ difficulty: 'expert' });
    const { user } = await openQuestion(expertQuestions[1], window, {
      filters: { difficulty: 'expert' },
    });
    await user.press(getButton('Next'));
    expect(getStem(expertQuestions[2])).toBeOnTheScreen();
    expect(getHeading(`Question 3 of ${expertQuestions.length}`)).toBeOnTheScreen();
    await user.press(getButton('Previous'));
    expect(getStem(expertQuestions[1])).toBeOnTheScreen();
  });

  it.each([
    ['Previous', 0, 'Next'],
    ['Next', -1, 'Previous'],
  ])('disables %s at index %i of the list', async (disabledName, index, enabledName) => {
    await openQuestion(FILTERED.at(index), window, { filters });
    expect(getButton(disabledName)).toBeDisabled();
    expect(getButton(enabledName)).toBeEnabled();
  });

  it('opens each question unanswered, also on return', async () => {
    const { user } = await openQuestion(FIRST, window);
    await user.press(getOption(0));
    await user.press(getButton('Next'));
    expect(queryExplanation(SECOND)).toBeNull();
    await user.press(getButton('Previous'));
    expect(queryExplanation(FIRST)).toBeNull();
  });

  it('opens the next question in a new scroll view, which starts at the top', async () => {
    const { user } = await openQuestion(FIRST, window);
    const firstScrollView = getDetailScrollView();
    await user.press(getButton('Next'));
    expect(firstScrollView).not.toBeOnTheScreen();
  });

  it('opens a related link and returns to the answered question', async () => {
    const { user } = await openQuestion(FIRST, window);
    await user.press(getOption(0));
    const { title, subtitle } = describeLink(FIRST.relatedLinks[0]);
    await user.press(getButton(`${title}, ${subtitle}`));
    expect(getHeading(title)).toBeOnTheScreen();
    await user.press(getButton('Go back'));
    expect(queryExplanation(FIRST)).toBeOnTheScreen();
  });

  it('hides Previous and Next for a linked question outside the filter', async () => {
    const lastQuestionFilters = { ...NO_FILTERS, ...filters };
    const services = createServicesWithPrefs({ lastQuestionFilters, lastQuestionId: FIRST.id });
    const { user } = await renderApp({ services, window });
    await user.press(getButton(/^Continue studying/));
    expect(getStem(FIRST)).toBeOnTheScreen();
    expect(queryButton(/^(Previous|Next)$/)).toBeNull();
  });

  it('resumes at the last question after a restart', async () => {
    const { user, services } = await openQuestion(FIRST, window);
    await user.press(getButton('Next'));
    await restartApp(services, window);
    await user.press(getButton(/^Continue studying/));
    expect(getStem(SECOND)).toBeOnTheScreen();
  });
});

it('returns to the filtered list from a question on a phone', async () => {
  const { user } = await openQuestion(FILTERED[0], PHONE, { filters });
  expect(screen.queryByLabelText('Search questions')).toBeNull();
  await user.press(getButton('Go back'));
  expect(getRadio('Expert')).toBeChecked();
});

describe('split view', () => {
  it('moves the row selection with Next', async () => {
    const { user } = await openQuestion(FIRST, TABLET);
    await user.press(getButton('Next'));
    expect(getRow(SECOND)).toBeSelected();
    expect(getRow(FIRST)).not.toBeSelected();
  });

  it('opens at the last question and scrolls to its row', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    await openQuestions(TABLET, { lastQuestionId: QUESTIONS[40].id });
    expect(getStem(QUESTIONS[40])).toBeOnTheScreen();
    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 40 }));
    scrollToIndex.mockRestore();
  });

  it('shows the first match when a filter excludes the selection', async () => {
    const { user } = await openQuestion(SECOND, TABLET);
    await user.press(getRadio('Security'));
    expect(getStem(findQuestions({ track: 'SEC' })[0])).toBeOnTheScreen();
  });

  it('keeps the selection across a resize to phone width and back', async () => {
    await openQuestion(SECOND, TABLET);
    await setWindow(PHONE);
    await setWindow(TABLET);
    expect(getStem(SECOND)).toBeOnTheScreen();
  });
});
