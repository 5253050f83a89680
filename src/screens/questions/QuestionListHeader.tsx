import { useCallback } from 'react';

import { formatQuantity } from '@/calculators/numbers';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { type Segment, SegmentedControl } from '@/components/SegmentedControl';
import { PrefsNotice } from '@/components/StorageNotice';
import { TabHeader } from '@/components/TabHeader';
import { DIFFICULTIES, QUESTIONS, TRACKS } from '@/content/questionCatalog';

import { TopicPicker } from './TopicPicker';
import type { QuestionListState } from './useQuestionList';

const TRACK_SEGMENTS: readonly Segment<string | null>[] = [
  { value: null, label: 'All', accessibilityLabel: 'All tracks' },
  ...TRACKS.map(({ id, label, shortLabel }) => ({
    value: id,
    label: shortLabel,
    accessibilityLabel: label,
  })),
];

const DIFFICULTY_SEGMENTS: readonly Segment<string | null>[] = [
  { value: null, label: 'All', accessibilityLabel: 'All difficulties' },
  ...DIFFICULTIES.map(({ id, label }) => ({ value: id, label })),
];

export function QuestionListHeader(listState: QuestionListState) {
  const { questions, filters, searchText, setSearchText, updateFilters } = listState;
  const setTrack = useCallback((track: string | null) => updateFilters({ track }), [updateFilters]);
  const setDifficulty = useCallback(
    (difficulty: string | null) => updateFilters({ difficulty }),
    [updateFilters]
  );
  const total = formatQuantity(QUESTIONS.length, 'question');
  return (
    <>
      <TabHeader
        title="Questions"
        subtitle={questions.length === QUESTIONS.length ? total : `${questions.length} of ${total}`}
        action={<TopicPicker {...listState} />}
      />
      <PrefsNotice />
      <Row>
        <SearchField label="Search questions" value={searchText} onChangeText={setSearchText} />
        <Chip
          role="checkbox"
          label="Saved"
          icon="bookmark"
          isSelected={filters.isSavedOnly}
          onPress={() => updateFilters({ isSavedOnly: !filters.isSavedOnly })}
        />
      </Row>
      <SegmentedControl
        label="Track"
        segments={TRACK_SEGMENTS}
        value={filters.track}
        onChange={setTrack}
      />
      <SegmentedControl
        label="Difficulty"
        segments={DIFFICULTY_SEGMENTS}
        value={filters.difficulty}
        onChange={setDifficulty}
      />
    </>
  );
}
