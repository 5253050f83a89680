import { type ReactNode, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import type { ParseFailure } from '@/calculators/parseResult';
import { colors, fonts, insetSurface, sizes, spacing } from '@/config/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { BASE_INPUT_PROPS, TECHNICAL_INPUT_PROPS } from './inputProps';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field that a section header or its row already names on screen. */
  isLabelHidden?: boolean;
  /** Prose uses the text font and the keyboard's corrections; the default is technical text. */
  isProse?: boolean;
  /** An incomplete value is shown as an error only while the field is not focused. */
  failure?: ParseFailure | null;
  /** Marks the field without a message, for errors that are listed elsewhere. */
  isInvalid?: boolean;
  helperText?: string;
  trailing?: ReactNode;
  onFocusChange?(isFocused: boolean): void;
}

export function getVisibleFailure(failure: ParseFailure | null | undefined, isFocused: boolean) {
  return failure && !(failure.isIncomplete && isFocused) ? failure : null;
}

export function TextField({
  label,
  isLabelHidden,
  isProse,
  failure,
  isInvalid,
  helperText,
  trailing,
  onFocusChange,
  style,
  ...inputProps
}: TextFieldProps) {
  const labelId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const visibleFailure = getVisibleFailure(failure, isFocused);
  const changeFocus = (nextIsFocused: boolean) => {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  };

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText nativeID={labelId} variant="label" color="textSecondary">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          (isInvalid || visibleFailure !== null) && styles.invalid,
        ]}>
        <TextInput
          {...BASE_INPUT_PROPS}
          {...(!isProse && TECHNICAL_INPUT_PROPS)}
          {...inputProps}
          aria-label={label}
          // TalkBack reads a filled field's text in place of its aria-label.
          aria-labelledby={isLabelHidden ? undefined : labelId}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[
            styles.input,
            isProse && styles.prose,
            inputProps.multiline && styles.multiline,
            inputProps.readOnly && styles.readOnly,
            style,
          ]}
        />
        {trailing}
      </View>
      {visibleFailure && <FieldError failure={visibleFailure} />}
      {!visibleFailure && helperText !== undefined && (
        <AppText variant="caption" color="textMuted">
          {helperText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { ...insetSurface, alignItems: 'center', flexDirection: 'row' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.mono,
    fontSize: 16,
    minHeight: sizes.control - 2,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  prose: { fontFamily: fonts.regular },
  multiline: {
    fontSize: 15,
    lineHeight: 22,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  readOnly: { color: colors.textMuted },
});
