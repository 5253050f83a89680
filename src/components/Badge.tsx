import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, getTint, radii } from '@/config/theme';

import { AppText } from './AppText';

export const Badge = memo(function BadgeView({
  label,
  color,
}: {
  label: string;
  color: ColorName;
}) {
  return (
    <View style={[styles.badge, { backgroundColor: getTint(color) }]}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 3 },
});
