import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { Screen } from './Screen';

/** A list screen. In the split view it also shows `detail`, if any, in a second pane. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const hasDetailPane = useWindowLayout().isSplitView && detail !== null;
  return (
    <Screen>
      <View style={styles.panes}>
        <View style={hasDetailPane ? styles.listPane : styles.flexiblePane}>{list}</View>
        {hasDetailPane && <View style={styles.flexiblePane}>{detail}</View>}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { borderRightColor: colors.border, borderRightWidth: 1, maxWidth: 420, width: '46%' },
  flexiblePane: { flex: 1 },
});
