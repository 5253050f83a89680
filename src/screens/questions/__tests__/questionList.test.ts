import { selectTab } from '@test/interactions';
import { getButton, getCheckbox, getRadio, toPlainText } from '@test/queries';
import { restartApp } from '@test/renderApp';
import { LAYOUTS } from '@test/windows';
import { screen, within } from '@testing-library/react-native';

import { QUESTIONS } from '@/content/questionCatalog';

import {
  chooseTopic,
  findQuestions,
  getCountText,
  getRow,
  openQuestions,
  queryRow,
} from './questionHelpers';

const [FIRST, SECOND] = QUESTIONS;
const TOPIC = 'ACI';

describe.each(LAYOUTS)('question list on a %s', (_, window) => {
  it('shows the stem, track and difficulty in a row', async () => {
    await openQuestions(window);
    const row = within(getRow(FIRST));
    expect(row.getByText(toPlainText(FIRST.stem))).toBeOnTheScreen();
    expect(row.getByText('Enterprise')).toBeOnTheScreen();
    expect(row.getByText('Foundation')).toBeOnTheScreen();
  });

  it('combines the track and difficulty filters', async () => {
    const { user } = await openQuestions(window);
    await user.press(getRadio('Security'));
    expect(getCountText(findQuestions({ track: 'SEC' }))).toBeOnTheScreen();
    await user.press(getRadio('Expert'));
    const expectedQuestions = findQuestions({ track: 'SEC', difficulty: 'expert' });
    expect(getCountText(expectedQuestions)).toBeOnTheScreen();
    expect(getRow(expectedQuestions[0])).toBeOnTheScreen();
    expect(queryRow(FIRST)).toBeNull();
  });

  it('offers only the topics of the chosen track, with their counts', async () => {
    const { user } = await openQuestions(window, { filters: { track: 'DC' } });
    await user.press(getButton('Topic: All topics'));
    const topics = new Set(findQuestions({ track: 'DC' }).map(({ topic }) => topic));
    expect(screen.getAllByLabelText(/, \d+ questions$/)).toHaveLength(topics.size + 1);
    const questionCount = findQuestions({ topic: TOPIC }).length;
    expect(getRadio(`${TOPIC}, ${questionCount} questions`)).toBeOnTheScreen();
  });

  it('filters by topic', async () => {
    const { user } = await openQuestions(window);
    await chooseTopic(user, TOPIC);
    expect(getCountText(findQuestions({ topic: TOPIC }))).toBeOnTheScreen();
  });

  it.each([
    ['keeps', 'Data Center', TOPIC],
    ['clears', 'Security', 'All topics'],
  ])('%s a data center topic when the track changes to %s', async (_verb, track, expectedTopic) => {
    const { user } = await openQuestions(window, { filters: { topic: TOPIC } });
    await user.press(getRadio(track));
    expect(getButton(`Topic: ${expectedTopic}`)).toBeOnTheScreen();
  });

  it('restores the filters after a restart', async () => {
    const { user, services } = await openQuestions(window);
    await user.press(getRadio('Data Center'));
    await user.press(getRadio('Expert'));
    await chooseTopic(user, TOPIC);
    await restartApp(services, window);
    await selectTab(user, 'Questions');
    expect(getRadio('Data Center')).toBeChecked();
    expect(getRadio('Expert')).toBeChecked();
    expect(getButton(`Topic: ${TOPIC}`)).toBeOnTheScreen();
  });

  it('ignores stored filters that the content does not have', async () => {
    await openQuestions(window, { filters: { track: 'ATM', difficulty: 'easy', topic: 'X.25' } });
    expect(screen.getByText('128 questions')).toBeOnTheScreen();
  });

  it('lists only the questions that match the search', async () => {
    const { user } = await openQuestions(window);
    const question = QUESTIONS.at(-1);
    await user.paste(screen.getByLabelText('Search questions'), toPlainText(question.stem));
    expect(getRow(question)).toBeOnTheScreen();
    expect(queryRow(FIRST)).toBeNull();
  });

  it('lists only saved questions under the Saved filter', async () => {
    const { user } = await openQuestions(window, { savedQuestionIds: [SECOND.id, 'removed-001'] });
    await user.press(getCheckbox('Saved'));
    expect(getCountText([SECOND])).toBeOnTheScreen();
    expect(getRow(SECOND)).toHaveAccessibleName(/, saved$/);
  });

  it('clears the search and every filter with Reset in the empty result', async () => {
    const filters = { track: 'DC', difficulty: 'expert', topic: TOPIC, isSavedOnly: true };
    const { user } = await openQuestions(window, { filters });
    await user.paste(screen.getByLabelText('Search questions'), 'zzzz');
    expect(screen.getByText('No questions match these filters')).toBeOnTheScreen();
    await user.press(getButton('Reset'));
    expect(screen.getByText('128 questions')).toBeOnTheScreen();
  });
});
