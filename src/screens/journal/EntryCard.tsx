import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { Row } from '@/components/Row';
import { type ColorName, colors, fonts, spacing } from '@/config/theme';
import type { JournalEntry, JournalTag } from '@/services/records';

import { getExcerpt } from './entrySearch';
import { formatEntryTime } from './entryText';

const TAG_COLORS: Record<JournalTag, ColorName> = {
  Change: 'blue',
  Incident: 'danger',
  Learning: 'success',
  Note: 'violet',
};

interface EntryCardProps {
  entry: JournalEntry;
  /** Set on the first entry of each day. */
  dayHeading: string | null;
  searchText: string;
  isSelected: boolean;
  onPress(entryId: string): void;
}

export const EntryCard = memo(function EntryCardView({
  entry,
  dayHeading,
  searchText,
  isSelected,
  onPress,
}: EntryCardProps) {
  const { id, title, tag, occurredAt } = entry;
  const time = formatEntryTime(occurredAt);
  const { before, match, after } = getExcerpt(entry, searchText);
  const excerptText = before + match + after;
  return (
    <View style={styles.row}>
      {dayHeading !== null && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.dayHeading}>
          {dayHeading}
        </AppText>
      )}
      <ListCard
        aria-label={`${title}, ${tag}, ${time}. ${excerptText}`.trim()}
        isSelected={isSelected}
        onPress={() => onPress(id)}
        style={styles.card}>
        <Row isSpread>
          <Badge label={tag} color={TAG_COLORS[tag]} />
          <AppText variant="caption" color="textMuted">
            {time}
          </AppText>
        </Row>
        <AppText variant="bodyStrong">{title}</AppText>
        {excerptText !== '' && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {before}
            <Text style={styles.match}>{match}</Text>
            {after}
          </AppText>
        )}
      </ListCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  dayHeading: { paddingBottom: spacing.md, paddingTop: spacing.sm },
  card: { gap: 6 },
  match: {
    backgroundColor: colors.accentSurface,
    color: colors.accentText,
    fontFamily: fonts.semiBold,
  },
});
