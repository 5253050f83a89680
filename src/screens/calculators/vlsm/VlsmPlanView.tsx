import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ipv4 } from '@/calculators/address/ipv4';
import { groupDigits } from '@/calculators/numbers';
import { formatVlsmTable } from '@/calculators/vlsm/formatVlsmTable';
import type { VlsmPlan } from '@/calculators/vlsm/planVlsm';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { type ColorName, spacing } from '@/config/theme';
import { useCopy } from '@/hooks/useCopy';

import { AddressMap } from '../parts/AddressMap';
import { HatchedPrefixRow } from '../parts/HatchedPrefixRow';
import { useCopyPrefixes } from '../useCopyPrefixes';
import { AllocationRow, UnplacedRow } from './PlanRows';

const BLOCK_COLORS: readonly ColorName[] = ['accent', 'teal', 'violet', 'blue', 'pink', 'warning'];

/** Keyed by the row, so a subnet keeps its color when the order changes. */
function getBlockColor(rowId: number): ColorName {
  return BLOCK_COLORS[(rowId - 1) % BLOCK_COLORS.length] ?? 'accent';
}

function describeShortfall({ parent, requiredParentLength }: VlsmPlan): string {
  return requiredParentLength === null
    ? 'These subnets need more addresses than IPv4 has.'
    : `A /${parent.length} is too small. A /${requiredParentLength} would hold them all.`;
}

function AllocationMap({
  plan: { parent, allocations, allocatedAddressCount },
}: {
  plan: VlsmPlan;
}) {
  const usage = `${groupDigits(allocatedAddressCount)} of ${groupDigits(ipv4.getBlockSize(parent.length))} allocated`;
  const blocks = allocations.map(({ id, prefix }) => ({
    prefix,
    color: getBlockColor(id),
    label: `/${prefix.length}`,
  }));
  return (
    <View style={styles.map}>
      <AddressMap
        family={ipv4}
        parent={parent}
        hatchedPrefixes={[parent]}
        blocks={blocks}
        description={`Allocation map: ${usage}`}
      />
      <AppText variant="codeCaption" color="textMuted">
        {usage}
      </AppText>
    </View>
  );
}

export const VlsmPlanView = memo(function VlsmPlanViewView({
  plan,
  namesWithoutCount,
}: {
  plan: VlsmPlan;
  namesWithoutCount: readonly string[];
}) {
  const copy = useCopy();
  const copyPrefixes = useCopyPrefixes();
  const { allocations, unplacedRequests, freePrefixes } = plan;
  return (
    <>
      <Section
        title="Plan"
        action={{
          label: 'Copy table',
          onPress: () => copy(formatVlsmTable(plan, namesWithoutCount)),
        }}>
        {unplacedRequests.length > 0 && <Notice tone="danger">{describeShortfall(plan)}</Notice>}
        {namesWithoutCount.length > 0 && (
          <Notice tone="warning">
            <AppText variant="secondary">
              No host count, so not in this plan: {namesWithoutCount.join(', ')}
            </AppText>
          </Notice>
        )}
        <RowGroup>
          <AllocationMap plan={plan} />
          {allocations.map(({ id, name, hostCount, prefix }) => (
            <AllocationRow
              key={id}
              id={id}
              name={name}
              hostCount={hostCount}
              network={prefix.network}
              length={prefix.length}
              color={getBlockColor(id)}
            />
          ))}
          {unplacedRequests.map((request, index) => (
            <UnplacedRow key={request.id} {...request} isFirst={index === 0} />
          ))}
        </RowGroup>
      </Section>
      {freePrefixes.length > 0 && (
        <Section
          title="Free blocks"
          action={{
            label: 'Copy all',
            accessibilityLabel: 'Copy all free blocks',
            onPress: () => copyPrefixes(ipv4, freePrefixes),
          }}>
          <RowGroup>
            {freePrefixes.map(prefix => (
              <HatchedPrefixRow key={prefix.length} family={ipv4} {...prefix} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  map: { gap: spacing.sm, padding: spacing.lg },
});
