import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/config/theme';

import { FadeIn } from './FadeIn';

const ALL_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

interface OverlayProps extends PropsWithChildren {
  position: 'center' | 'bottom';
  onClose(): void;
}

/** The modal layer under the dialog and the bottom sheet. It is open while it is mounted. */
export function Overlay({ position, onClose, children }: OverlayProps) {
  const { top, left, right } = useSafeAreaInsets();
  const padding = { paddingTop: top + spacing.xl, paddingLeft: left, paddingRight: right };
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ALL_ORIENTATIONS}
      onRequestClose={onClose}>
      <FadeIn style={styles.backdrop}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {/* Fabric would flatten this view and drop its escape gesture. */}
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.content, styles[position], padding]}>
          {children}
        </View>
      </FadeIn>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop, flex: 1 },
  content: { alignItems: 'center', flex: 1, pointerEvents: 'box-none' },
  center: { justifyContent: 'center', paddingBottom: spacing.xl },
  bottom: { justifyContent: 'flex-end' },
});
