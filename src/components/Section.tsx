import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/config/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionHeaderProps {
  title: string;
  icon?: IconName;
  action?: TextButtonProps | null;
}

/** As tall as a touch target with or without an action, so an action appears without a jump. */
export function SectionHeader({ title, icon, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      {icon && <Icon name={icon} size={17} color="accent" />}
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </View>
  );
}

export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>) {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
  body: { gap: spacing.md },
});
