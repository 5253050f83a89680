import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AddressFamily } from '@/calculators/address/addressFamily';
import { formatPrefix, type Prefix } from '@/calculators/address/prefix';
import type { PrefixEntry } from '@/calculators/prefixList/parsePrefixList';
import { describeOrigin } from '@/calculators/supernet/describeEntries';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/config/theme';

import { FittedValue } from '../parts/FittedValue';
import { getCatchAllLabel, type ListAnalysis } from './analyzePrefixList';

const CHECKBOX_WIDTH = 22 + spacing.md;

interface CheckboxRowProps extends Prefix {
  family: AddressFamily;
  lineNumber: number;
  note: string;
  isChecked: boolean;
  onCheckChange(prefix: Prefix, isChecked: boolean): void;
}

/** Takes primitives, so it renders again only when its own line changes. */
const CheckboxRow = memo(function CheckboxRowView({
  family,
  lineNumber,
  note,
  isChecked,
  onCheckChange,
  ...prefix
}: CheckboxRowProps) {
  const cidr = formatPrefix(family, prefix);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={[cidr, `line ${lineNumber}`, note].filter(Boolean).join(', ')}
      onPress={() => onCheckChange(prefix, !isChecked)}
      style={styles.row}>
      <Icon
        name={isChecked ? 'checkboxOn' : 'checkboxOff'}
        size={22}
        color={isChecked ? 'accent' : 'textMuted'}
      />
      <View style={styles.text}>
        <Row isSpread>
          <FittedValue
            text={cidr}
            color={isChecked ? 'text' : 'textMuted'}
            reservedWidth={CHECKBOX_WIDTH}
          />
          <AppText variant="caption" color="textMuted">
            Line {lineNumber}
          </AppText>
        </Row>
        {note !== '' && (
          <AppText variant="caption" color="textMuted">
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

interface EntryRowProps extends Pick<CheckboxRowProps, 'onCheckChange'> {
  analysis: ListAnalysis;
  entry: PrefixEntry;
}

export function EntryRow({ analysis, entry, onCheckChange }: EntryRowProps) {
  const { prefixList, checkedEntries, overlapNotes } = analysis;
  const isChecked = checkedEntries.has(entry);
  const notes = [
    getCatchAllLabel(prefixList, entry.prefix),
    describeOrigin(prefixList.family, entry),
    isChecked ? overlapNotes.get(entry) : 'Left out',
  ];
  return (
    <CheckboxRow
      {...entry.prefix}
      family={prefixList.family}
      lineNumber={entry.lineNumber}
      note={notes.filter(Boolean).join(' · ')}
      isChecked={isChecked}
      onCheckChange={onCheckChange}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
