import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/config/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Prose } from './Prose';
import { TextButton, type TextButtonProps } from './TextButton';

const TONES = {
  info: { icon: 'info', color: 'textSecondary', backgroundColor: colors.surface },
  warning: { icon: 'warning', color: 'warning', backgroundColor: colors.warningSurface },
  danger: { icon: 'alert', color: 'danger', backgroundColor: colors.dangerSurface },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  /** A string is drawn as `Prose`. */
  children: ReactNode;
  /** Spoken when it appears or changes. The default is the text of a `danger` notice. */
  announcement?: string;
  action?: TextButtonProps | null;
}

export function Notice({ tone, children, announcement, action }: NoticeProps) {
  useAnnouncement(
    announcement ?? (tone === 'danger' && typeof children === 'string' ? children : null)
  );
  const { icon, color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={19} color={color} />
      <View style={styles.content}>
        <View accessible role={tone === 'info' ? undefined : 'alert'} style={styles.message}>
          {typeof children === 'string' ? <Prose variant="secondary">{children}</Prose> : children}
        </View>
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.md, flexDirection: 'row', gap: 10, padding: spacing.md },
  content: { flex: 1 },
  message: { gap: spacing.sm },
  action: {
    alignItems: 'flex-end',
    marginBottom: -spacing.md,
    marginTop: -spacing.xs,
    paddingRight: spacing.xs,
  },
});
