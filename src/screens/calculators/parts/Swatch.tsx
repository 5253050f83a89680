import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '@/config/theme';

const SIZE = 10;

/** The legend mark of a block in a diagram. */
export function Swatch({ color }: { color: ColorName }) {
  return <View style={[styles.swatch, { backgroundColor: colors[color] }]} />;
}

export function HatchedSwatch() {
  return (
    <View aria-hidden style={styles.swatch}>
      <Svg width={SIZE} height={SIZE}>
        <Path d="M-1 6l7-7M-1 11l12-12M4 11l7-7" stroke={colors.textMuted} strokeWidth={1.6} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: 3, height: SIZE, overflow: 'hidden', width: SIZE },
});
