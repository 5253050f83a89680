import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { type ColorName, colors } from '@/config/theme';
import { getById } from '@/content/getById';
import { DIFFICULTIES, TRACKS } from '@/content/questionCatalog';
import type { Question, Track } from '@/content/schemas';

export const TRACK_COLORS: Record<Track, ColorName> = {
  EI: 'accent',
  SEC: 'pink',
  DC: 'teal',
  SP: 'blue',
  COLLAB: 'violet',
};

export function describeQuestionMeta({ track, topic, difficulty }: Question): string {
  return `${getById(TRACKS, track).label}, ${topic}, ${getById(DIFFICULTIES, difficulty).label}`;
}

/** The track badge, the topic and the difficulty meter. */
export const QuestionMeta = memo(function QuestionMetaView({ question }: { question: Question }) {
  const difficulty = getById(DIFFICULTIES, question.difficulty);
  const level = DIFFICULTIES.indexOf(difficulty);
  return (
    <Row style={styles.meta}>
      <Badge label={getById(TRACKS, question.track).label} color={TRACK_COLORS[question.track]} />
      <AppText variant="caption" color="textMuted" style={styles.topic}>
        {question.topic}
      </AppText>
      <View style={styles.meter}>
        {DIFFICULTIES.map(({ id }, index) => (
          <View
            key={id}
            style={[styles.bar, index <= level && styles.filledBar, { height: 5 + 3 * index }]}
          />
        ))}
        <AppText variant="caption" color="textMuted" style={styles.difficulty}>
          {difficulty.label}
        </AppText>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  meta: { columnGap: 6 },
  topic: { flexGrow: 1 },
  meter: { alignItems: 'baseline', flexDirection: 'row', gap: 1.5 },
  bar: { backgroundColor: colors.border, borderRadius: 1, width: 3 },
  filledBar: { backgroundColor: colors.textSecondary },
  difficulty: { marginLeft: 3 },
});
