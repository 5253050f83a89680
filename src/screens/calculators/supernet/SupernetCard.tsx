import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddressCount } from '@/calculators/address/addressCount';
import type { Address } from '@/calculators/address/addressFamily';
import { formatPrefix, getLastAddress } from '@/calculators/address/prefix';
import { formatQuantity } from '@/calculators/numbers';
import type { SupernetSummary } from '@/calculators/supernet/summarizePrefixes';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { type ColorName, spacing } from '@/config/theme';
import { useCopy } from '@/hooks/useCopy';

import { FittedValue } from '../parts/FittedValue';
import { PrimaryResult } from '../parts/PrimaryResult';
import type { ListAnalysis } from './analyzePrefixList';
import { SummaryMap } from './SummaryMap';

function Metric({ label, count, color }: { label: string; count: Address; color: ColorName }) {
  const copy = useCopy();
  const value = formatAddressCount(count);
  return (
    <Touchable
      aria-label={`Copy ${label}, ${value}`}
      onPress={() => copy(String(count))}
      style={styles.metric}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="metric" color={color} maxFontSizeMultiplier={1.8}>
        {value}
      </AppText>
    </Touchable>
  );
}

function getCardLabel({ prefixList }: ListAnalysis): string {
  if (prefixList.invalidLines.length === 0) {
    return 'Smallest covering supernet';
  }
  const validLineCount = new Set(prefixList.entries.map(entry => entry.lineNumber)).size;
  return `Supernet of the ${formatQuantity(validLineCount, 'valid line')} only`;
}

export const SupernetCard = memo(function SupernetCardView({
  analysis,
  summary,
}: {
  analysis: ListAnalysis;
  summary: SupernetSummary;
}) {
  const { family, supernet, listedAddressCount, excessAddressCount } = summary;
  const uncheckedCount = analysis.prefixList.entries.length - analysis.checkedEntries.size;
  return (
    <PrimaryResult label={getCardLabel(analysis)} value={formatPrefix(family, supernet)}>
      <View style={styles.map}>
        <SummaryMap summary={summary} routes={[supernet]} excessAddressCount={excessAddressCount} />
        <Row isSpread>
          {[supernet.network, getLastAddress(family, supernet)].map((address, index) => (
            <FittedValue
              key={index}
              text={family.format(address)}
              variant="codeCaption"
              color="textMuted"
              reservedWidth={0}
            />
          ))}
        </Row>
      </View>
      <Row style={styles.metrics}>
        <Metric label="Addresses" count={family.getBlockSize(supernet.length)} color="text" />
        <Metric label="In your list" count={listedAddressCount} color="accentText" />
        <Metric
          label="Extra"
          count={excessAddressCount}
          color={excessAddressCount > 0 ? 'warning' : 'success'}
        />
      </Row>
      {uncheckedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          Leaves out {formatQuantity(uncheckedCount, 'unchecked prefix', 'unchecked prefixes')}.
        </AppText>
      )}
    </PrimaryResult>
  );
});

const styles = StyleSheet.create({
  map: { gap: 6 },
  metrics: { columnGap: spacing.lg },
  metric: { flexGrow: 1, gap: 2, justifyContent: 'center' },
});
