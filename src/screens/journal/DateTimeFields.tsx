import { set } from 'date-fns/set';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, insetSurface, sizes, spacing } from '@/config/theme';
import type { DateTimePickerProps } from '@/services/types';
import { useServices } from '@/store/StoreContext';

import { formatEntryDate, formatEntryTime } from './entryText';

type PickerMode = DateTimePickerProps['mode'];

const FIELDS = [
  { mode: 'date', label: 'Date', icon: 'calendar', formatValue: formatEntryDate },
  { mode: 'time', label: 'Time', icon: 'clock', formatValue: formatEntryTime },
] as const;

/** Takes only the picked half: what a picker returns for the other half varies by platform. */
function mergePickedValue(value: string, mode: PickerMode, picked: Date): Date {
  return mode === 'date'
    ? set(value, { year: picked.getFullYear(), month: picked.getMonth(), date: picked.getDate() })
    : set(value, { hours: picked.getHours(), minutes: picked.getMinutes() });
}

interface DateTimeFieldsProps {
  /** An ISO timestamp. */
  value: string;
  isDisabled: boolean;
  onChange(value: string): void;
}

export function DateTimeFields({ value, isDisabled, onChange }: DateTimeFieldsProps) {
  const { DateTimePicker } = useServices();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const togglePicker = (mode: PickerMode) => {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  };
  return (
    <>
      <Grid columnCount={2} gap={10}>
        {FIELDS.map(({ mode, label, icon, formatValue }) => (
          <View key={mode} style={styles.field}>
            <AppText aria-hidden variant="label" color="textSecondary">
              {label}
            </AppText>
            <Touchable
              aria-label={`${label}, ${formatValue(value)}`}
              aria-expanded={mode === openMode}
              disabled={isDisabled}
              onPress={() => togglePicker(mode)}
              style={[styles.box, mode === openMode && styles.openBox]}>
              <AppText>{formatValue(value)}</AppText>
              <Icon name={icon} size={19} />
            </Touchable>
          </View>
        ))}
      </Grid>
      {openMode && !isDisabled && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={new Date(value)}
          onChange={picked => onChange(mergePickedValue(value, openMode, picked).toISOString())}
          onClose={() => setOpenMode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    ...insetSurface,
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
  },
  openBox: { borderColor: colors.accent },
});
