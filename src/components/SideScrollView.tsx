import { type PropsWithChildren, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors } from '@/config/theme';

import { Icon } from './Icon';

interface SideScrollViewProps extends PropsWithChildren {
  /** The background that the content fades into. */
  fadeColor: ColorName;
  /** Hidden content narrower than this is only padding, and gets no cue. */
  endPadding?: number;
  contentStyle: ViewStyle;
}

/** Scrolls sideways, with a fade and a chevron while more content lies to the right. */
export function SideScrollView({
  fadeColor,
  endPadding = 1,
  contentStyle,
  children,
}: SideScrollViewProps) {
  const metricsRef = useRef({ offset: 0, viewportWidth: Infinity, contentWidth: 0 });
  const [hasMore, setHasMore] = useState(false);
  const updateMetrics = (change: Partial<typeof metricsRef.current>) => {
    const { offset, viewportWidth, contentWidth } = Object.assign(metricsRef.current, change);
    setHasMore(contentWidth - offset - viewportWidth > endPadding);
  };
  const color = colors[fadeColor];
  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={event => updateMetrics({ viewportWidth: event.nativeEvent.layout.width })}
        onContentSizeChange={contentWidth => updateMetrics({ contentWidth })}
        onScroll={event => updateMetrics({ offset: event.nativeEvent.contentOffset.x })}
        contentContainerStyle={contentStyle}>
        {children}
      </ScrollView>
      {hasMore && (
        <View
          style={[
            styles.cue,
            { backgroundImage: `linear-gradient(90deg, ${color}00, ${color} 60%)` },
          ]}>
          <Icon name="chevronRight" size={14} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  cue: {
    alignItems: 'flex-end',
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
    width: 32,
  },
});
