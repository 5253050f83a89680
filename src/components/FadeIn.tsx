import { type PropsWithChildren, useEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';

import { MOTION_DURATION_MS } from '@/config/theme';
import { useIsMotionReduced } from '@/hooks/useReducedMotion';

export function FadeIn({ style, children }: PropsWithChildren<{ style?: ViewStyle }>) {
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 1,
      duration: MOTION_DURATION_MS,
      useNativeDriver: true,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
