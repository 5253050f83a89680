import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantity, groupDigits } from '@/calculators/numbers';
import { describeAllocation } from '@/calculators/vlsm/formatVlsmTable';
import type { SizedRequest, SubnetRequest } from '@/calculators/vlsm/planVlsm';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Row';
import { type ColorName, spacing } from '@/config/theme';

import { CopyTarget } from '../parts/CopyTarget';
import { FittedValue } from '../parts/FittedValue';
import { Swatch } from '../parts/Swatch';

interface AllocationRowProps extends SubnetRequest {
  network: number;
  length: number;
  color: ColorName;
}

export const AllocationRow = memo(function AllocationRowView({
  network,
  length,
  color,
  ...request
}: AllocationRowProps) {
  const { cidr, mask, firstHost, lastHost, usableHostCount, wasteCount } = describeAllocation({
    ...request,
    prefix: { network, length },
  });
  const details = `${groupDigits(usableHostCount)} usable · ${groupDigits(wasteCount)} waste · mask ${mask}`;
  return (
    <CopyTarget
      description={`${request.name}, ${cidr}, hosts ${firstHost} to ${lastHost}, ${details}`}
      copyText={cidr}>
      <Row isSpread>
        <View style={styles.name}>
          <Swatch color={color} />
          <AppText variant="bodyStrong" style={styles.nameText}>
            {request.name}
          </AppText>
        </View>
        <FittedValue text={cidr} color="accentText" />
      </Row>
      <FittedValue
        text={`${firstHost} – ${lastHost}`}
        variant="codeCaption"
        color="textSecondary"
      />
      <AppText variant="caption" color="textMuted">
        {details}
      </AppText>
    </CopyTarget>
  );
});

export const UnplacedRow = memo(function UnplacedRowView({
  name,
  hostCount,
  prefixLength,
  isFirst,
}: SizedRequest & { isFirst: boolean }) {
  return (
    <View accessible style={styles.unplacedRow}>
      <Row isSpread>
        <AppText variant="bodyStrong" color="textSecondary" style={styles.nameText}>
          {name}
        </AppText>
        <Badge
          label={isFirst ? 'Does not fit' : 'Not placed'}
          color={isFirst ? 'danger' : 'textSecondary'}
        />
      </Row>
      <AppText variant="caption" color="textMuted">
        {formatQuantity(hostCount, 'host')} · needs a /{prefixLength}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  name: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: spacing.sm },
  nameText: { flexShrink: 1 },
  unplacedRow: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
