import { QUESTIONS, TOPICS, TRACKS } from '../questionCatalog';
import { countBy, findDuplicates, findIds, getMaxLineLength } from './contentHelpers';

const OPTION_INDEXES = [0, 1, 2, 3];

/** Returns the accuracy of always choosing the option of length rank `rank`; 0 is the longest. */
function computeHitRate(questions, rank) {
  const credits = questions.map(({ options, correctIndex }) => {
    const lengths = options.map(option => option.length);
    const chosenLength = [...lengths].sort((left, right) => right - left)[rank];
    const tieCount = lengths.filter(length => length === chosenLength).length;
    return lengths[correctIndex] === chosenLength ? 1 / tieCount : 0;
  });
  return credits.reduce((sum, credit) => sum + credit) / questions.length;
}

it('has the planned question count in each track', () => {
  const expectedCounts = { EI: 36, SEC: 24, DC: 24, SP: 24, COLLAB: 20 };
  expect(countBy(QUESTIONS, ({ track }) => track)).toEqual(expectedCounts);
});

it('has the planned question count at each difficulty', () => {
  const expectedCounts = { foundation: 31, intermediate: 54, expert: 43 };
  expect(countBy(QUESTIONS, ({ difficulty }) => difficulty)).toEqual(expectedCounts);
});

it('keeps each topic in one track', () => {
  const isOutsideTopicTrack = ({ topic, track }) =>
    TOPICS.find(({ name }) => name === topic).track !== track;
  expect(findIds(QUESTIONS, isOutsideTopicTrack)).toEqual([]);
});

it('repeats no stem', () => {
  expect(findDuplicates(QUESTIONS.map(({ stem }) => stem))).toEqual([]);
});

it.each(['options', 'optionExplanations'])('gives each question four distinct %s', field => {
  expect(findIds(QUESTIONS, question => new Set(question[field]).size !== 4)).toEqual([]);
});

it('keeps exhibit lines within 60 characters', () => {
  expect(findIds(QUESTIONS, ({ exhibit }) => getMaxLineLength(exhibit ?? '') > 60)).toEqual([]);
});

it('gives an exhibit to at least half of the intermediate and expert questions', () => {
  const questions = QUESTIONS.filter(({ difficulty }) => difficulty !== 'foundation');
  const exhibitCount = questions.filter(({ exhibit }) => exhibit !== null).length;
  expect(exhibitCount).toBeGreaterThanOrEqual(questions.length / 2);
});

it.each(OPTION_INDEXES)('has 28 to 36 correct answers at index %i', index => {
  const answerCount = QUESTIONS.filter(({ correctIndex }) => correctIndex === index).length;
  expect(answerCount).toBeGreaterThanOrEqual(28);
  expect(answerCount).toBeLessThanOrEqual(36);
});

it.each(OPTION_INDEXES)('scores near chance when length rank %i is always chosen', rank => {
  expect(computeHitRate(QUESTIONS, rank)).toBeGreaterThanOrEqual(0.15);
  expect(computeHitRate(QUESTIONS, rank)).toBeLessThanOrEqual(0.35);
});

it('has no correct option that is much longer than its distractors', () => {
  const hasLengthCue = ({ options, correctIndex }) => {
    const correctLength = options[correctIndex].length;
    const distractorMean = (options.join('').length - correctLength) / 3;
    return correctLength > 1.3 * distractorMean && correctLength - distractorMean > 12;
  };
  expect(findIds(QUESTIONS, hasLengthCue)).toEqual([]);
});

describe.each(TRACKS)('$label track', ({ id }) => {
  const questions = QUESTIONS.filter(({ track }) => track === id);

  it('has at most 40% of its correct answers at one index', () => {
    const counts = Object.values(countBy(questions, ({ correctIndex }) => correctIndex));
    expect(Math.max(...counts) / questions.length).toBeLessThanOrEqual(0.4);
  });

  it('never repeats a correct index four times in a row', () => {
    expect(questions.map(({ correctIndex }) => correctIndex).join('')).not.toMatch(/(\d)\1{3}/);
  });

  it('does not reward choosing the longest option', () => {
    expect(computeHitRate(questions, 0)).toBeLessThanOrEqual(0.45);
  });
});
