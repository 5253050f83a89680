import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/config/theme';

import { AppText } from './AppText';
import { type ContentWidth, getColumnStyle } from './contentColumn';
import { IconButton } from './IconButton';

interface DetailHeaderProps {
  title: string;
  /** Absent in the split view's detail pane. */
  onBack?(): void;
  action?: ReactNode;
  contentWidth?: ContentWidth;
}

export function DetailHeader({ title, onBack, action, contentWidth }: DetailHeaderProps) {
  return (
    <View style={[getColumnStyle(contentWidth), styles.header]}>
      {onBack && (
        <View style={styles.back}>
          <IconButton
            icon="chevronLeft"
            size={26}
            color="accent"
            label="Go back"
            onPress={onBack}
          />
        </View>
      )}
      <AppText role="heading" variant="lead" maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', minHeight: 52 },
  back: { marginLeft: -13 },
  title: { flex: 1, marginRight: spacing.sm },
});
