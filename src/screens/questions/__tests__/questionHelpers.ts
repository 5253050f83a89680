import { createServicesWithPrefs } from '@test/fakeServices';
import {
  getButton,
  getCheckbox,
  getHeading,
  getRadio,
  listAncestors,
  matchPrefix,
  toPlainText,
} from '@test/queries';
import { openTab } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { QUESTIONS } from '@/content/questionCatalog';

import { NO_FILTERS } from '../questionFilters';

export function openQuestions(window, { filters = {}, ...prefs } = {}) {
  const lastQuestionFilters = { ...NO_FILTERS, ...filters };
  const services = createServicesWithPrefs({ lastQuestionFilters, ...prefs });
  return openTab('Questions', { window, services });
}

export async function openQuestion(question, window, prefs?) {
  const app = await openQuestions(window, prefs);
  await app.user.press(getRow(question));
  return app;
}

export function findQuestions(fields) {
  return QUESTIONS.filter(question =>
    Object.entries(fields).every(([name, value]) => question[name] === value)
  );
}

export function queryRow({ stem }) {
  return screen.queryByLabelText(matchPrefix(toPlainText(stem)));
}

export function getRow({ stem }) {
  return screen.getByLabelText(matchPrefix(toPlainText(stem)));
}

export function getStem({ stem }) {
  return getHeading(toPlainText(stem));
}

export function getOption(index) {
  return screen.getByLabelText(matchPrefix(`${'ABCD'[index]}: `));
}

export function getDetailScrollView() {
  return listAncestors(getOption(0)).find(({ type }) => type === 'RCTScrollView');
}

export function getBookmark() {
  return getCheckbox('Save question');
}

export function getCountText(questions) {
  return screen.getByText(`${questions.length} of ${QUESTIONS.length} questions`);
}

export function queryExplanation({ explanation }) {
  return screen.queryByText(toPlainText(explanation.split('\n\n')[0]));
}

export function getWrongIndexes({ correctIndex }) {
  return [0, 1, 2, 3].filter(index => index !== correctIndex);
}

export async function chooseTopic(user, topic) {
  await user.press(getButton(/^Topic: /));
  await user.press(getRadio(matchPrefix(`${topic}, `)));
}
