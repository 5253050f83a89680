import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { parseInteger } from '@/calculators/numbers';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { BASE_INPUT_PROPS } from '@/components/inputProps';
import { colors, fonts, insetSurface, sizes, spacing } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { parseField } from '../parseField';

interface StepperProps {
  label: string;
  /** An integer in `1..maximum`. */
  value: number;
  maximum: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, maximum, onChange }: StepperProps) {
  // The text as typed. It replaces `value` until the field blurs, so the caret never jumps.
  const [typedText, setTypedText] = useState<string | null>(null);
  const parseValue = (text: string) => parseInteger(text, 1, maximum);
  const { failure } = parseField(typedText ?? '', parseValue);
  const width = sizes.touchTarget * Math.max(useWindowLayout().fontScale, 1);

  const changeText = (text: string) => {
    setTypedText(text);
    const typedValue = parseValue(text);
    if (typedValue.isValid) {
      onChange(typedValue.value);
    }
  };
  const stepValue = (delta: number) => {
    setTypedText(null);
    onChange(value + delta);
  };

  return (
    <View style={styles.stepper}>
      <View style={[styles.box, failure && styles.invalid]}>
        <IconButton
          icon="minus"
          color="accent"
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= 1}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          {...BASE_INPUT_PROPS}
          aria-label={label}
          keyboardType="number-pad"
          selectTextOnFocus
          value={typedText ?? String(value)}
          onChangeText={changeText}
          onBlur={() => setTypedText(null)}
          style={[styles.input, { width }]}
        />
        <IconButton
          icon="plus"
          color="accent"
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= maximum}
          onPress={() => stepValue(1)}
        />
      </View>
      {failure && <FieldError failure={failure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'flex-end', gap: spacing.xs },
  box: { ...insetSurface, flexDirection: 'row' },
  invalid: { borderColor: colors.danger },
  input: {
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: 17,
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
  },
});
