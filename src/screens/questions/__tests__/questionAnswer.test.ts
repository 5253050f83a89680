import { advanceTime, fireOnHandlerOwner } from '@test/interactions';
import { toPlainText } from '@test/queries';
import { LAYOUTS, rotateWindow, setWindow } from '@test/windows';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { colors, fonts } from '@/config/theme';
import { QUESTIONS } from '@/content/questionCatalog';

import {
  getDetailScrollView,
  getOption,
  getWrongIndexes,
  openQuestion,
  queryExplanation,
} from './questionHelpers';

const [QUESTION] = QUESTIONS;
const { correctIndex, optionExplanations } = QUESTION;
const [WRONG_INDEX, OTHER_WRONG_INDEX] = getWrongIndexes(QUESTION);

function queryOptionExplanation(index) {
  return screen.queryByText(toPlainText(optionExplanations[index]));
}

async function fireLayout(element, y, height) {
  const layout = { x: 0, y, width: 390, height };
  await fireOnHandlerOwner(element, 'onLayout', { nativeEvent: { layout } });
}

describe.each(LAYOUTS)('answering on a %s', (_, window) => {
  async function answerQuestion(index) {
    const app = await openQuestion(QUESTION, window);
    await app.user.press(getOption(index));
    return app;
  }

  it('opens with four unmarked options and no explanation', async () => {
    await openQuestion(QUESTION, window);
    QUESTION.options.forEach((option, index) =>
      expect(getOption(index)).toHaveAccessibleName(`${'ABCD'[index]}: ${toPlainText(option)}.`)
    );
    expect(queryExplanation(QUESTION)).toBeNull();
  });

  it('marks a wrong tap red and the correct option green', async () => {
    await answerQuestion(WRONG_INDEX);
    expect(getOption(WRONG_INDEX)).toHaveAccessibleName(/ Wrong\./);
    expect(getOption(WRONG_INDEX)).toHaveStyle({ borderColor: colors.danger });
    expect(getOption(correctIndex)).toHaveAccessibleName(/ Correct\./);
    expect(getOption(correctIndex)).toHaveStyle({ borderColor: colors.success });
    expect(screen.getAllByLabelText(/ (Wrong|Correct)\./)).toHaveLength(2);
  });

  it('marks no option wrong after a correct tap', async () => {
    await answerQuestion(correctIndex);
    expect(screen.getAllByLabelText(/ (Wrong|Correct)\./)).toEqual([getOption(correctIndex)]);
  });

  it('shows the explanation and its source before any timer runs', async () => {
    await openQuestion(QUESTION, window);
    await fireEvent.press(getOption(WRONG_INDEX));
    expect(queryExplanation(QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(`Source: ${QUESTION.sourceCitation}`)).toBeOnTheScreen();
  });

  it('adds the explanation of each option when that option is tapped', async () => {
    const { user } = await answerQuestion(WRONG_INDEX);
    expect(queryOptionExplanation(OTHER_WRONG_INDEX)).toBeNull();
    await user.press(getOption(OTHER_WRONG_INDEX));
    expect(queryOptionExplanation(WRONG_INDEX)).toBeOnTheScreen();
    expect(queryOptionExplanation(OTHER_WRONG_INDEX)).toBeOnTheScreen();
  });

  it.each([
    ['correct', correctIndex, 'Correct.'],
    ['wrong', WRONG_INDEX, `Wrong. The answer is ${'ABCD'[correctIndex]}.`],
  ])('announces a %s tap to screen readers', async (_outcome, index, expectedText) => {
    await answerQuestion(index);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(expectedText)
    );
  });

  it.each([
    ['scrolls to an explanation below the viewport', 600, 1],
    ['does not scroll to an explanation inside the viewport', 1200, 0],
  ])('%s', async (_title, viewportHeight, expectedScrollCount) => {
    await answerQuestion(WRONG_INDEX);
    const { scrollTo } = ScrollView.prototype;
    scrollTo.mockClear();
    await fireLayout(getDetailScrollView(), 0, viewportHeight);
    await fireLayout(getOption(WRONG_INDEX), 300, 120);
    await fireLayout(queryExplanation(QUESTION), 700, 300);
    expect(scrollTo).toHaveBeenCalledTimes(expectedScrollCount);
  });

  it('shows no score, verdict or timer', async () => {
    await answerQuestion(WRONG_INDEX);
    await advanceTime(60_000);
    expect(
      screen.queryByText(/^(score|streak|passed|failed)\b|^\d+ ?(%|\/|:\d|correct)/i)
    ).toBeNull();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('stores nothing about an answer', async () => {
    const { user, prefsRepo } = await openQuestion(QUESTION, window);
    const expectedPrefs = JSON.stringify(prefsRepo.prefs);
    await user.press(getOption(WRONG_INDEX));
    await user.press(getOption(correctIndex));
    expect(JSON.stringify(prefsRepo.prefs)).toBe(expectedPrefs);
  });

  it('keeps the tapped options on rotation', async () => {
    await answerQuestion(WRONG_INDEX);
    await setWindow(rotateWindow(window));
    expect(queryOptionExplanation(WRONG_INDEX)).toBeOnTheScreen();
  });

  it('shows an exhibit monospaced in a horizontal scroll view', async () => {
    const question = QUESTIONS.find(({ exhibit }) => exhibit !== null);
    await openQuestion(question, window);
    const exhibit = screen.getByText(question.exhibit);
    expect(exhibit).toHaveStyle({ fontFamily: fonts.mono });
    expect(exhibit.parent.parent).toHaveProp('horizontal', true);
  });
});
