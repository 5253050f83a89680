import { memo } from 'react';

import { getPrefixKey, type Prefix } from '@/calculators/address/prefix';
import { formatQuantity, groupDigits } from '@/calculators/numbers';
import type { PrefixEntry } from '@/calculators/prefixList/parsePrefixList';
import { hasClearedHostBits } from '@/calculators/supernet/describeEntries';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';

import type { ListAnalysis } from './analyzePrefixList';
import { EntryRow } from './EntryRow';
import { FooterRow } from './FooterRow';
import { PREVIEW_ROW_COUNT } from './useShowAll';

interface ReadingSectionProps {
  analysis: ListAnalysis;
  checkOverrides: Readonly<Record<string, boolean>>;
  onCheckChange(prefix: Prefix, isChecked: boolean): void;
}

/** Picks unchecked, overridden or annotated rows first, and returns them in line order. */
function selectPreviewEntries({
  analysis,
  checkOverrides,
}: Omit<ReadingSectionProps, 'onCheckChange'>) {
  const { prefixList, checkedEntries, overlapNotes } = analysis;
  const { entries } = prefixList;
  const isToggled = (entry: PrefixEntry) =>
    !checkedEntries.has(entry) || getPrefixKey(entry.prefix) in checkOverrides;
  const hasNote = (entry: PrefixEntry) => hasClearedHostBits(entry) || overlapNotes.has(entry);
  const rankedEntries = new Set([
    ...entries.filter(isToggled),
    ...entries.filter(hasNote),
    ...entries.slice(0, PREVIEW_ROW_COUNT),
  ]);
  const previewEntries = new Set([...rankedEntries].slice(0, PREVIEW_ROW_COUNT));
  return entries.filter(entry => previewEntries.has(entry));
}

export const ReadingSection = memo(function ReadingSectionView({
  analysis,
  checkOverrides,
  onCheckChange,
}: ReadingSectionProps) {
  const { entries, skippedLines } = analysis.prefixList;
  if (entries.length + skippedLines.length === 0) {
    return null;
  }
  return (
    <Section title="How your list was read">
      <RowGroup>
        {selectPreviewEntries({ analysis, checkOverrides }).map((entry, index) => (
          <EntryRow key={index} analysis={analysis} entry={entry} onCheckChange={onCheckChange} />
        ))}
        {entries.length > PREVIEW_ROW_COUNT && (
          <FooterRow
            label={`Show all ${groupDigits(entries.length)} prefixes`}
            listKind="entries"
          />
        )}
        {skippedLines.length > 0 && (
          <FooterRow
            label={`${formatQuantity(skippedLines.length, 'line')} skipped`}
            listKind="skippedLines"
          />
        )}
      </RowGroup>
    </Section>
  );
});
