import type { TextInputProps } from 'react-native';

import { colors } from '@/config/theme';

/** No field sets `maxLength`, which would cut a paste silently. */
export const BASE_INPUT_PROPS = {
  autoComplete: 'off',
  cursorColor: colors.accent,
  disableFullscreenUI: true,
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textMuted,
  selectionColor: colors.accent,
} satisfies TextInputProps;

/** For text that the keyboard must not change. */
export const TECHNICAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  smartInsertDelete: false,
  spellCheck: false,
} satisfies TextInputProps;
