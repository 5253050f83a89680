import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailHeader } from '@/components/DetailHeader';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/config/theme';
import { type CalculatorId, CALCULATORS } from '@/content/calculatorCatalog';
import { getById } from '@/content/getById';
import { useCopy } from '@/hooks/useCopy';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { CardWidthProvider, COLUMN_GAP } from './CardWidthProvider';

interface CalculatorLayoutProps extends PropsWithChildren {
  calculatorId: CalculatorId;
  /** Builds the labeled block for "Copy all". Absent while there is no result. */
  buildReport?: (() => string) | null;
  scrollRef?: ComponentProps<typeof ScrollBody>['ref'];
}

export function CalculatorLayout({
  calculatorId,
  buildReport,
  scrollRef,
  children,
}: CalculatorLayoutProps) {
  const navigation = useRootNavigation();
  const copy = useCopy();
  const { isWide } = useWindowLayout();
  const contentWidth = isWide ? 'wide' : 'reading';
  return (
    <Screen>
      <DetailHeader
        title={getById(CALCULATORS, calculatorId).title}
        onBack={navigation.goBack}
        contentWidth={contentWidth}
        action={
          buildReport && (
            <TextButton
              label="Copy all"
              accessibilityLabel="Copy all results"
              onPress={() => copy(buildReport())}
            />
          )
        }
      />
      <ScrollBody ref={scrollRef} contentWidth={contentWidth}>
        <CardWidthProvider isTwoColumn={isWide}>{children}</CardWidthProvider>
      </ScrollBody>
    </Screen>
  );
}

/** `children` follow `input`, or sit beside it in a wide window. */
export function CalculatorColumns({ input, children }: PropsWithChildren<{ input: ReactNode }>) {
  const { isWide } = useWindowLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <View style={isWide ? styles.sideBySide : styles.column}>
      <View style={columnStyle}>{input}</View>
      <View style={columnStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  sideBySide: { alignItems: 'flex-start', flexDirection: 'row', gap: COLUMN_GAP },
  wideColumn: { flex: 1 },
});
