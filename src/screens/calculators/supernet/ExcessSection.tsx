import { memo } from 'react';

import { groupDigits } from '@/calculators/numbers';
import type { SupernetSummary } from '@/calculators/supernet/summarizePrefixes';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';

import { HatchedPrefixRow } from '../parts/HatchedPrefixRow';
import { useCopyPrefixes } from '../useCopyPrefixes';
import { FooterRow } from './FooterRow';
import { PREVIEW_ROW_COUNT } from './useShowAll';

export const ExcessSection = memo(function ExcessSectionView({
  summary: { family, excessPrefixes },
}: {
  summary: SupernetSummary;
}) {
  const copyPrefixes = useCopyPrefixes();
  if (excessPrefixes.length === 0) {
    return null;
  }
  return (
    <Section
      title="Also covers, beyond your list"
      action={{
        label: 'Copy all',
        accessibilityLabel: 'Copy all extra prefixes',
        onPress: () => copyPrefixes(family, excessPrefixes),
      }}>
      <RowGroup>
        {excessPrefixes.slice(0, PREVIEW_ROW_COUNT).map((prefix, index) => (
          <HatchedPrefixRow key={index} family={family} {...prefix} />
        ))}
        {excessPrefixes.length > PREVIEW_ROW_COUNT && (
          <FooterRow
            label={`Show all ${groupDigits(excessPrefixes.length)} extra prefixes`}
            listKind="excess"
          />
        )}
      </RowGroup>
    </Section>
  );
});
