import collaboration from './questions/collaboration.json';
import dataCenter from './questions/dataCenter.json';
import enterprise from './questions/enterprise.json';
import security from './questions/security.json';
import serviceProvider from './questions/serviceProvider.json';
import type { Difficulty, Question, Track } from './schemas';
import { createWordSearch } from './search';

export const QUESTIONS = [
  ...enterprise,
  ...security,
  ...dataCenter,
  ...serviceProvider,
  ...collaboration,
] as readonly Question[];

export const TRACKS: readonly { id: Track; label: string; shortLabel: string }[] = [
  { id: 'EI', label: 'Enterprise', shortLabel: 'Enterprise' },
  { id: 'SEC', label: 'Security', shortLabel: 'Security' },
  { id: 'DC', label: 'Data Center', shortLabel: 'DC' },
  { id: 'SP', label: 'Service Provider', shortLabel: 'SP' },
  { id: 'COLLAB', label: 'Collaboration', shortLabel: 'Collab' },
];

/** Easiest first. */
export const DIFFICULTIES: readonly { id: Difficulty; label: string }[] = [
  { id: 'foundation', label: 'Foundation' },
  { id: 'intermediate', label: 'Intermediate' },
  { id: 'expert', label: 'Expert' },
];

export interface Topic {
  name: string;
  track: Track;
}

export const TOPICS: readonly Topic[] = [
  ...new Map(QUESTIONS.map(({ topic, track }) => [topic, { name: topic, track }])).values(),
];

export const searchQuestions = createWordSearch(QUESTIONS, ({ stem, exhibit, topic }) => [
  stem,
  exhibit ?? '',
  topic,
]);
