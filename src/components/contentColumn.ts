import type { ViewStyle } from 'react-native';

import { sizes, spacing } from '@/config/theme';

export type ContentWidth = 'reading' | 'wide';

const MAX_WIDTHS = { reading: sizes.readingWidth, wide: sizes.wideContentWidth };

/** Returns the style of the centered column that a header, its body and its footer share. */
export function getColumnStyle(contentWidth: ContentWidth = 'reading'): ViewStyle {
  return {
    alignSelf: 'center',
    maxWidth: MAX_WIDTHS[contentWidth] + 2 * spacing.lg,
    paddingHorizontal: spacing.lg,
    width: '100%',
  };
}
