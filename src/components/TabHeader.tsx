import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, leading, action }: TabHeaderProps) {
  return (
    <Row isSpread style={styles.header}>
      <View style={styles.identity}>
        {leading}
        <View style={styles.text}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 54 },
  identity: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 10 },
  text: { flexShrink: 1 },
});
