import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { cardSurface, radii, spacing } from '@/config/theme';

import { AppText } from './AppText';
import { Overlay } from './Overlay';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  onCancel(): void;
}

/** `children` are the dialog's buttons. */
export function ConfirmDialog({ title, message, onCancel, children }: ConfirmDialogProps) {
  return (
    <Overlay position="center" onClose={onCancel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
        {children}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { ...cardSurface, borderRadius: radii.lg, flexGrow: 0, maxWidth: 380, width: '90%' },
  content: { gap: spacing.sm, padding: 20 },
  message: { marginBottom: spacing.sm },
});
