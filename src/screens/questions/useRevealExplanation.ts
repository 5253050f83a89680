import { type ComponentRef, useRef } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

import { spacing } from '@/config/theme';
import { useIsMotionReduced } from '@/hooks/useReducedMotion';

/** The explanation's heading and first lines. */
const MIN_REVEALED_HEIGHT = 110;

type Span = Pick<LayoutRectangle, 'y' | 'height'>;

/**
 * Returns the scroll offset that shows as much of `target` as fits without hiding `option`,
 * and in any case the start of `target`.
 */
function getRevealOffset(option: Span, target: Span, viewportHeight: number): number {
  const offsetForStart = target.y + Math.min(target.height, MIN_REVEALED_HEIGHT) - viewportHeight;
  const offsetForWhole = target.y + target.height + spacing.md - viewportHeight;
  return Math.max(offsetForStart, Math.min(offsetForWhole, option.y - spacing.sm));
}

interface PendingReveal {
  optionIndex: number;
  isFirstTap: boolean;
  option?: Span;
  explanation?: Span;
}

/** The first tap reveals the main explanation. A later tap reveals only that option's own. */
export function useRevealExplanation() {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const pendingRef = useRef<PendingReveal | null>(null);
  const isAnimated = !useIsMotionReduced();

  // The two layout events of one tap arrive in no fixed order.
  function recordLayout(layout: Partial<PendingReveal>) {
    if (!pendingRef.current) {
      return;
    }
    const { isFirstTap, option, explanation } = Object.assign(pendingRef.current, layout);
    const target = isFirstTap ? explanation : option;
    if (option && target) {
      pendingRef.current = null;
      const offset = getRevealOffset(option, target, viewportRef.current.height);
      if (offset > viewportRef.current.offset) {
        scrollRef.current?.scrollTo({ y: offset, animated: isAnimated });
      }
    }
  }

  const scrollEvents: ScrollViewProps = {
    scrollEventThrottle: 50,
    onLayout: event => {
      viewportRef.current.height = event.nativeEvent.layout.height;
    },
    onScroll: event => {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
  };

  return {
    scrollProps: { ...scrollEvents, ref: scrollRef },
    trackTap(optionIndex: number, isFirstTap: boolean) {
      pendingRef.current = { optionIndex, isFirstTap };
    },
    handleOptionLayout(optionIndex: number, event: LayoutChangeEvent) {
      if (pendingRef.current?.optionIndex === optionIndex) {
        recordLayout({ option: event.nativeEvent.layout });
      }
    },
    handleExplanationLayout(event: LayoutChangeEvent) {
      recordLayout({ explanation: event.nativeEvent.layout });
    },
  };
}
