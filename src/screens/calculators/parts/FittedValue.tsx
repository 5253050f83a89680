import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { type ColorName, MONO_CHARACTER_WIDTH, typography } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { useCardContentWidth } from './CardWidthProvider';

/** The copy icon and its gap. */
export const COPY_ICON_WIDTH = 30;
/** Absorbs the rounding of glyph advances. */
const FIT_MARGIN = 0.98;

interface FittedValueProps {
  text: string;
  variant?: 'result' | 'value' | 'codeCaption';
  color?: ColorName;
  /** The part of the card's width that siblings take. */
  reservedWidth?: number;
  /** `text` with colored spans. */
  children?: ReactNode;
}

/** A monospaced value that shrinks to its card, so that it never wraps or truncates. */
export function FittedValue({
  text,
  variant = 'value',
  color,
  reservedWidth = COPY_ICON_WIDTH,
  children = text,
}: FittedValueProps) {
  const { fontScale } = useWindowLayout();
  const availableWidth = (useCardContentWidth() - reservedWidth) * FIT_MARGIN;
  const { fontSize, lineHeight } = typography[variant];
  // The system scale is applied here because Android's is not linear, which would defeat the fit.
  const scale = Math.min(
    fontScale,
    availableWidth / (text.length * MONO_CHARACTER_WIDTH * fontSize)
  );
  const size = { fontSize: fontSize * scale, lineHeight: lineHeight * Math.max(scale, 0.8) };
  return (
    <AppText variant={variant} color={color} allowFontScaling={false} style={size}>
      {children}
    </AppText>
  );
}
