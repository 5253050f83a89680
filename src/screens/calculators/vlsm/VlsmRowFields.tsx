import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFailure } from '@/calculators/parseResult';
import { parseHostCount } from '@/calculators/vlsm/vlsmInput';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { getVisibleFailure, TextField } from '@/components/TextField';
import { spacing } from '@/config/theme';
import type { VlsmRow } from '@/store/calculatorStore';

import { parseField } from '../parseField';

const OVERFLOW_FAILURE = createFailure('Does not fit');

interface VlsmRowFieldsProps {
  row: VlsmRow;
  rowNumber: number;
  /** True for the first row that does not fit in the parent. */
  isOverflowRow: boolean;
  onChange(id: number, change: Partial<VlsmRow>): void;
  onRemove(id: number): void;
}

export const VlsmRowFields = memo(function VlsmRowFieldsView({
  row,
  rowNumber,
  isOverflowRow,
  onChange,
  onRemove,
}: VlsmRowFieldsProps) {
  const [isCountFocused, setIsCountFocused] = useState(false);
  const { failure: countFailure } = parseField(row.hostCountText, parseHostCount);
  // The count field is too narrow for a message, so the message spans the row.
  const failure = isOverflowRow
    ? OVERFLOW_FAILURE
    : getVisibleFailure(countFailure, isCountFocused);
  return (
    <View style={styles.row}>
      <View style={styles.fields}>
        <View style={styles.name}>
          <TextField
            isProse
            isLabelHidden
            autoCorrect={false}
            label={`Subnet ${rowNumber} name`}
            placeholder={`Subnet ${rowNumber}`}
            value={row.name}
            onChangeText={name => onChange(row.id, { name })}
          />
        </View>
        <View style={styles.count}>
          <TextField
            isLabelHidden
            label={`Subnet ${rowNumber} hosts`}
            placeholder="Hosts"
            keyboardType="number-pad"
            value={row.hostCountText}
            onChangeText={hostCountText => onChange(row.id, { hostCountText })}
            onFocusChange={setIsCountFocused}
            isInvalid={failure !== null}
            style={styles.countInput}
          />
        </View>
        <IconButton
          icon="close"
          size={18}
          label={`Remove subnet ${rowNumber}`}
          onPress={() => onRemove(row.id)}
        />
      </View>
      {failure && <FieldError failure={failure} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6, marginBottom: -spacing.xs },
  fields: { alignItems: 'center', flexDirection: 'row' },
  name: { flex: 3, marginRight: spacing.sm },
  count: { flex: 2 },
  countInput: { textAlign: 'right' },
});
