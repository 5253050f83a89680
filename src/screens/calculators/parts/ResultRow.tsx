import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { spacing } from '@/config/theme';

import { CopyTarget } from './CopyTarget';
import { FittedValue } from './FittedValue';
import type { Result } from './report';

export const ResultRow = memo(function ResultRowView({
  label,
  value,
  copyText = value,
  kind,
}: Result) {
  const content = (
    <Row isSpread>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      {kind ? (
        <AppText
          variant="secondary"
          color={kind === 'absent' ? 'textMuted' : 'text'}
          style={styles.words}>
          {value}
        </AppText>
      ) : (
        <FittedValue text={value} />
      )}
    </Row>
  );
  return kind === 'absent' ? (
    <View accessible style={styles.absentRow}>
      {content}
    </View>
  ) : (
    <CopyTarget description={`${label}, ${value}`} copyText={copyText}>
      {content}
    </CopyTarget>
  );
});

/** A row for a long value, with its label above it. `children` may color parts of `value`. */
export function StackedResultRow({ label, value, children }: Result & { children?: ReactNode }) {
  return (
    <CopyTarget description={`${label}, ${value}`} copyText={value}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <FittedValue text={value}>{children}</FittedValue>
    </CopyTarget>
  );
}

export function ResultList({ results }: { results: readonly Result[] }) {
  return (
    <RowGroup>
      {results.map(result => (
        <ResultRow key={result.label} {...result} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  absentRow: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
