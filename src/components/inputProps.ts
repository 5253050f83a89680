import { Platform, type TextInputProps } from 'react-native';

import { colors } from '@/config/theme';

/** No field sets `maxLength`, which would cut a paste silently. */
export const BASE_INPUT_PROPS = {
  autoComplete: 'off',
  cursorColor: colors.accent,
  disableFullscreenUI: true,
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textMuted,
  // Android draws the highlight opaque, which would hide the selected text.
  selectionColor: Platform.OS === 'android' ? colors.accentBorder : colors.accent,
  selectionHandleColor: colors.accent,
} satisfies TextInputProps;

/** For text that the keyboard must not change. */
export const TECHNICAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
} satisfies TextInputProps;

/** Has digits, a dot and a slash. Android's nearest keyboard is the one with a digit row. */
export const IPV4_KEYBOARD_TYPE =
  Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';
