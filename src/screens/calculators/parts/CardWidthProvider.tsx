import { createContext, type PropsWithChildren, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export const COLUMN_GAP = spacing.xl;
/** A card's padding and border, on both sides. */
const CARD_INSET = 2 * (spacing.lg + 1);

const CardContentWidthContext = createContext(0);

/** Returns the width inside a result card. It is computed, so values fit on their first frame. */
export function useCardContentWidth(): number {
  return useContext(CardContentWidthContext);
}

export function CardWidthProvider({
  isTwoColumn,
  children,
}: PropsWithChildren<{ isTwoColumn: boolean }>) {
  const { left, right } = useSafeAreaInsets();
  const availableWidth = useWindowLayout().width - left - right - 2 * spacing.lg;
  const columnWidth = isTwoColumn
    ? (Math.min(availableWidth, sizes.wideContentWidth) - COLUMN_GAP) / 2
    : Math.min(availableWidth, sizes.readingWidth);
  return (
    <CardContentWidthContext value={columnWidth - CARD_INSET}>{children}</CardContentWidthContext>
  );
}
