import { useWindowDimensions } from 'react-native';

const SPLIT_VIEW_MIN_SIDE = 600;
const WIDE_MIN_WIDTH = 760;
const NARROW_MAX_WIDTH = 374;
const SHORT_MAX_HEIGHT = 480;
const LARGE_TEXT_MIN_SCALE = 1.3;

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= LARGE_TEXT_MIN_SCALE;
  return {
    width,
    fontScale,
    /** Depends on the shorter side, so rotation alone never changes it. */
    isSplitView: Math.min(width, height) >= SPLIT_VIEW_MIN_SIDE,
    /** Two columns of content fit side by side. */
    isWide: width >= WIDE_MIN_WIDTH && !isLargeText,
    isNarrow: width <= NARROW_MAX_WIDTH,
    isShort: height <= SHORT_MAX_HEIGHT,
    isPortrait: height > width,
    isLargeText,
  };
}
