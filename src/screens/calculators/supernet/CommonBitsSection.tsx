import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SupernetSummary } from '@/calculators/supernet/summarizePrefixes';
import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { Section } from '@/components/Section';
import { spacing } from '@/config/theme';

import { BitDiagram } from '../parts/BitDiagram';

const DIAGRAM_BIT_COUNT = 32;
const GROUP_BIT_COUNT = 16;

/** The diagram holds 32 bits. For IPv6 it shows the two groups around the end of the prefix. */
function getFirstShownBit({ family, supernet }: SupernetSummary): number {
  const groupIndex = Math.max(Math.round(supernet.length / GROUP_BIT_COUNT) - 1, 0);
  return Math.min(groupIndex * GROUP_BIT_COUNT, family.bitCount - DIAGRAM_BIT_COUNT);
}

export const CommonBitsSection = memo(function CommonBitsSectionView({
  summary,
}: {
  summary: SupernetSummary;
}) {
  const { family, supernet, lowestAddress, highestAddress } = summary;
  const isIpv6 = family.name === 'IPv6';
  const firstBit = getFirstShownBit(summary);
  const shift = BigInt(family.bitCount - firstBit - DIAGRAM_BIT_COUNT);
  const bitRange = isIpv6 ? `, bits ${firstBit + 1} to ${firstBit + DIAGRAM_BIT_COUNT}` : '';
  const rows = [
    { label: 'Lowest address', address: lowestAddress },
    { label: 'Highest address', address: highestAddress },
  ];
  return (
    <Section title={`Why /${supernet.length}`}>
      <Panel>
        {rows.map(({ label, address }) => (
          <View key={label} style={styles.row}>
            <AppText aria-hidden variant="caption" color="textMuted">
              {label + bitRange}
            </AppText>
            <BitDiagram
              value={Number((BigInt(address) >> shift) & 0xffffffffn)}
              highlightedBitCount={supernet.length - firstBit}
              isHex={isIpv6}
              description={`${label} ${family.format(address)}. The first ${supernet.length} bits are common.`}
            />
          </View>
        ))}
      </Panel>
    </Section>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
