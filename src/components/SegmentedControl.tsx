import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, insetSurface, selectedSurface, spacing } from '@/config/theme';

import { AppText } from './AppText';
import { SideScrollView } from './SideScrollView';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  isDisabled?: boolean;
}

function SegmentedControlView<Value>({
  label,
  segments,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      <SideScrollView
        fadeColor="surfaceInset"
        endPadding={spacing.sm}
        contentStyle={styles.content}>
        {segments.map(segment => {
          const isSelected = segment.value === value;
          return (
            <Touchable
              key={segment.label}
              role="radio"
              aria-label={segment.accessibilityLabel ?? segment.label}
              aria-checked={isSelected}
              disabled={isDisabled}
              onPress={() => onChange(segment.value)}
              style={styles.segment}>
              <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
                <AppText
                  variant="control"
                  color={isSelected ? 'accentText' : 'textSecondary'}
                  style={isSelected && styles.selectedLabel}>
                  {segment.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </SideScrollView>
    </View>
  );
}

// `memo` drops the type parameter, and the assertion restores it.
export const SegmentedControl = memo(SegmentedControlView) as typeof SegmentedControlView;

const styles = StyleSheet.create({
  control: { ...insetSurface, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: 3 },
  segment: { flexGrow: 1, paddingVertical: 3 },
  thumb: {
    alignItems: 'center',
    borderColor: insetSurface.backgroundColor,
    borderRadius: 9,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  selectedThumb: selectedSurface,
  selectedLabel: { fontFamily: fonts.semiBold },
});
