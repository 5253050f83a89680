import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/config/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface LinkRowProps {
  title: string;
  subtitle: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  titleLineCount?: number;
  /** A separate control that replaces the chevron. */
  trailing?: ReactNode;
}

export function LinkRow({
  title,
  subtitle,
  onPress,
  icon,
  isSelected,
  titleLineCount,
  trailing,
}: LinkRowProps) {
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {isSelected && <View style={styles.selectionBar} />}
      <Touchable
        aria-label={`${title}, ${subtitle}`}
        aria-selected={isSelected}
        onPress={onPress}
        style={[styles.link, !trailing && styles.linkWithChevron]}>
        {icon && <IconTile name={icon} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={titleLineCount}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </View>
        {!trailing && <Icon name="chevronRight" size={18} />}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: spacing.xs },
  selected: { backgroundColor: colors.accentSurface },
  selectionBar: {
    backgroundColor: colors.accent,
    bottom: 0,
    left: 0,
    position: 'absolute',
    top: 0,
    width: 3,
  },
  link: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  linkWithChevron: { paddingRight: spacing.sm },
  text: { flex: 1, gap: 2 },
});
