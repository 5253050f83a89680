import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors, spacing } from '@/config/theme';
import { getReadingMinutes } from '@/content/cardCatalog';
import type { ConceptCard } from '@/content/schemas';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Panel } from './Panel';
import { Row } from './Row';
import { Touchable } from './Touchable';

function CornerTraces() {
  return (
    <Svg aria-hidden width={120} height={44} style={styles.traces}>
      <G fill="none" stroke={colors.accentBorder} strokeWidth={1.5}>
        <Path d="M10 0l22 22h88M52 0l11 11h57M72 36h12l4-4h32" />
        <Circle cx={68} cy={36} r={4} />
      </G>
    </Svg>
  );
}

export function DailyCardPreview({ card, onPress }: { card: ConceptCard; onPress(): void }) {
  return (
    <Touchable
      aria-label={`Today’s concept: ${card.title}. ${card.previewText}`}
      onPress={onPress}
      style={styles.touchable}>
      <Panel isPrimary style={styles.panel}>
        <CornerTraces />
        <AppText variant="label" color="accentText">
          Today’s concept
        </AppText>
        <AppText variant="heading">{card.title}</AppText>
        <AppText variant="secondary" color="textSecondary" style={styles.preview}>
          {card.previewText}
        </AppText>
        <Row isSpread>
          <AppText variant="caption" color="textSecondary">
            {card.area} · {getReadingMinutes(card)} min read
          </AppText>
          <Icon name="arrowRight" color="accentText" />
        </Row>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { flexGrow: 1 },
  panel: { flexGrow: 1, gap: spacing.sm },
  preview: { flexGrow: 1 },
  traces: { position: 'absolute', right: 0, top: 0 },
});
