import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fonts, insetSurface, sizes, spacing } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BASE_INPUT_PROPS, TECHNICAL_INPUT_PROPS } from './inputProps';

const MIN_WIDTH = 176;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

/** Place it in a `Row`: it takes the width that its siblings leave. */
export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const flexBasis = MIN_WIDTH * useWindowLayout().fontScale;
  return (
    <View style={[styles.box, isFocused && styles.focused, { flexBasis }]}>
      <Icon name="search" size={19} />
      <TextInput
        {...BASE_INPUT_PROPS}
        {...TECHNICAL_INPUT_PROPS}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" size={18} label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...insetSurface,
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: spacing.md,
  },
  focused: { borderColor: colors.accent },
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: 15,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingLeft: spacing.sm,
    paddingVertical: 0,
  },
});
