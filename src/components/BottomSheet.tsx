import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cardSurface, radii, spacing } from '@/config/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <Overlay position="bottom" onClose={onClose}>
      <View style={styles.sheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ paddingBottom }}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...cardSurface,
    borderBottomWidth: 0,
    borderRadius: 0,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    maxHeight: '92%',
    maxWidth: 560,
    width: '100%',
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
});
