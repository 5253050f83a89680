import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAddressCount } from '@/calculators/address/addressCount';
import { formatQuantity } from '@/calculators/numbers';
import type { SummaryRoute } from '@/calculators/supernet/aggregateWithRouteLimit';
import type { SupernetSummary } from '@/calculators/supernet/summarizePrefixes';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/config/theme';

import { Stepper } from '../parts/Stepper';
import { useCopyPrefixes } from '../useCopyPrefixes';
import { FooterRow } from './FooterRow';
import { RouteRow } from './RouteRow';
import { SummaryMap } from './SummaryMap';
import { PREVIEW_ROW_COUNT } from './useShowAll';

interface TighterSummarySectionProps {
  summary: SupernetSummary;
  routes: readonly SummaryRoute[];
  routeLimit: number;
  hasInvalidLines: boolean;

  /** Null selects the exact aggregation, whatever the list becomes. */
  onRouteLimitChange(routeLimit: number | null): void;
}

export const TighterSummarySection = memo(function TighterSummarySectionView({
  summary,
  routes,
  routeLimit,
  hasInvalidLines,
  onRouteLimitChange,
}: TighterSummarySectionProps) {
  const copyPrefixes = useCopyPrefixes();
  const { family } = summary;
  const exactCount = summary.exactPrefixes.length;
  const prefixes = routes.map(route => route.prefix);
  const excessAddressCount = routes.reduce(
    (sum, route) => family.add(sum, route.excessAddressCount),
    family.zero
  );
  return (
    <Section
      title={hasInvalidLines ? 'Tighter summary of the valid lines only' : 'Tighter summary'}
      action={{
        label: 'Copy all',
        accessibilityLabel: 'Copy all routes',
        onPress: () => copyPrefixes(family, prefixes),
      }}>
      <RowGroup>
        <View style={styles.controls}>
          <Row isSpread>
            <View>
              <AppText variant="bodyStrong">At most {formatQuantity(routeLimit, 'route')}</AppText>
              <AppText variant="caption" color="textMuted">
                {excessAddressCount > 0
                  ? `${formatAddressCount(excessAddressCount)} extra`
                  : 'Exact, nothing extra'}
              </AppText>
            </View>
            <Stepper
              label="Route limit"
              value={routeLimit}
              maximum={exactCount}
              onChange={limit => onRouteLimitChange(limit === exactCount ? null : limit)}
            />
          </Row>
          <SummaryMap summary={summary} routes={prefixes} excessAddressCount={excessAddressCount} />
          {routeLimit < exactCount && (
            <View style={styles.exactAction}>
              <TextButton
                label={`Make it exact (${exactCount})`}
                onPress={() => onRouteLimitChange(null)}
              />
            </View>
          )}
        </View>
        {routes.slice(0, PREVIEW_ROW_COUNT).map((route, index) => (
          <RouteRow
            key={index}
            family={family}
            {...route.prefix}
            excessAddressCount={route.excessAddressCount}
          />
        ))}
        {routes.length > PREVIEW_ROW_COUNT && (
          <FooterRow label={`Show all ${routes.length} routes`} listKind="routes" />
        )}
      </RowGroup>
    </Section>
  );
});

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.lg },
  exactAction: { alignItems: 'flex-start', marginBottom: -spacing.lg, marginTop: -spacing.md },
});
