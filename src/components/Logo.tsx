import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/config/theme';

export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d="M11 10h5l14 14M11 24h24M11 38h5l14-14" />
        <Circle cx={7.5} cy={10} r={3.2} />
        <Circle cx={7.5} cy={24} r={3.2} />
        <Circle cx={7.5} cy={38} r={3.2} />
      </G>
      <Circle cx={40} cy={24} r={6} fill={colors.accentText} />
    </Svg>
  );
}
