import { DIFFICULTIES, searchQuestions, TOPICS, TRACKS } from '@/content/questionCatalog';
import type { Question } from '@/content/schemas';
import type { QuestionFilters } from '@/services/records';

export const NO_FILTERS: QuestionFilters = {
  track: null,
  difficulty: null,
  topic: null,
  isSavedOnly: false,
};

/** Drops a value that the content does not have, and a topic outside the chosen track. */
export function normalizeFilters(filters: QuestionFilters): QuestionFilters {
  const track = TRACKS.find(({ id }) => id === filters.track)?.id ?? null;
  const difficulty = DIFFICULTIES.find(({ id }) => id === filters.difficulty)?.id ?? null;
  const topic = TOPICS.find(({ name }) => name === filters.topic);
  const isTopicInTrack = topic !== undefined && (track === null || topic.track === track);
  return {
    track,
    difficulty,
    topic: isTopicInTrack ? topic.name : null,
    isSavedOnly: filters.isSavedOnly,
  };
}

export function filterQuestions(
  { track, difficulty, topic, isSavedOnly }: QuestionFilters,
  searchText: string,
  savedIds: readonly string[]
): Question[] {
  return searchQuestions(searchText).filter(
    question =>
      (track === null || question.track === track) &&
      (difficulty === null || question.difficulty === difficulty) &&
      (topic === null || question.topic === topic) &&
      (!isSavedOnly || savedIds.includes(question.id))
  );
}
