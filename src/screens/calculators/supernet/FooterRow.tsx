import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/config/theme';
import type { SupernetListKind } from '@/navigation/types';

import { useShowAll } from './useShowAll';

/** The last row of a shortened list. It opens the whole list. */
export const FooterRow = memo(function FooterRowView({
  label,
  listKind,
}: {
  label: string;
  listKind: SupernetListKind;
}) {
  const showAll = useShowAll();
  return (
    <Touchable aria-label={label} onPress={() => showAll(listKind)} style={styles.row}>
      <AppText variant="label" color="accentText" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevronRight" size={18} color="accentText" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
