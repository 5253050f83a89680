import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/config/theme';
import { useCopy } from '@/hooks/useCopy';

interface CopyTargetProps extends PropsWithChildren {
  /** What a screen reader says after "Copy". */
  description: string;
  copyText: string;
  isPrimary?: boolean;
}

/** A result whose whole area copies its plain value. */
export function CopyTarget({ description, copyText, isPrimary, children }: CopyTargetProps) {
  const copy = useCopy();
  return (
    <Touchable
      aria-label={`Copy ${description}`}
      onPress={() => copy(copyText)}
      style={[styles.target, !isPrimary && styles.row]}>
      <View style={styles.content}>{children}</View>
      <Icon name="copy" size={isPrimary ? 22 : 20} color={isPrimary ? 'accentText' : 'textMuted'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  row: {
    gap: spacing.md,
    minHeight: 48,
    paddingLeft: spacing.lg,
    paddingRight: 14,
    paddingVertical: 10,
  },
  content: { flex: 1, gap: 2 },
});
