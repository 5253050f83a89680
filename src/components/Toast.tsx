import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MOTION_DURATION_MS, radii, spacing } from '@/config/theme';
import { useIsMotionReduced } from '@/hooks/useReducedMotion';

import { AppText } from './AppText';
import { Icon } from './Icon';

const DURATIONS_MS = { success: 1500, danger: 4000 };

function showToast(message: string, type: keyof typeof DURATIONS_MS) {
  showMessage({ message, type, duration: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string) {
  showToast(message, 'success');
}

export function showErrorToast(message: string) {
  showToast(message, 'danger');
}

function ToastPill({ message }: MessageComponentProps) {
  const marginTop = Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.xs;
  const isError = message.type === 'danger';
  return (
    <View style={[styles.pill, isError && styles.errorPill, { marginTop }]}>
      <Icon name={isError ? 'alert' : 'check'} size={18} color="background" />
      <AppText variant="bodyStrong" color="background" style={styles.message}>
        {message.message}
      </AppText>
    </View>
  );
}

export function ToastHost() {
  const isMotionReduced = useIsMotionReduced();
  return (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      animationDuration={MOTION_DURATION_MS}
      MessageComponent={ToastPill}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.text,
    borderRadius: radii.lg + 2,
    flexDirection: 'row',
    gap: spacing.sm,
    maxWidth: '90%',
    minHeight: 44,
    paddingHorizontal: 20,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  errorPill: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
});
