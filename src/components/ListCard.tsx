import { StyleSheet } from 'react-native';

import { cardSurface, selectedSurface, spacing } from '@/config/theme';

import { Touchable, type TouchableProps } from './Touchable';

/** A list row that stands as its own card. */
export function ListCard({
  isSelected,
  style,
  ...touchableProps
}: TouchableProps & { isSelected?: boolean }) {
  return (
    <Touchable
      {...touchableProps}
      aria-selected={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  selected: selectedSurface,
});
