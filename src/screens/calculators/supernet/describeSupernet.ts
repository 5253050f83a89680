import { formatMask, formatWildcard } from '@/calculators/address/ipv4Mask';
import { formatPrefix } from '@/calculators/address/prefix';
import type { SupernetSummary } from '@/calculators/supernet/summarizePrefixes';

import { formatReport, type Result } from '../parts/report';
import type { ListAnalysis } from './analyzePrefixList';

export function listMaskResults({ family, supernet }: SupernetSummary): Result[] {
  return family.name === 'IPv4'
    ? [
        { label: 'Mask', value: formatMask(supernet.length) },
        { label: 'Wildcard', value: formatWildcard(supernet.length) },
      ]
    : [];
}

export function buildSupernetReport(
  { prefixList, checkedEntries }: ListAnalysis,
  summary: SupernetSummary
): string {
  const { family, supernet, listedAddressCount, excessAddressCount } = summary;
  const omissions = [
    { label: 'Prefixes left out', count: prefixList.entries.length - checkedEntries.size },
    { label: 'Invalid lines, not covered', count: prefixList.invalidLines.length },
  ];
  return formatReport([
    { label: 'Supernet', value: formatPrefix(family, supernet) },
    ...listMaskResults(summary),
    { label: 'Addresses', value: String(family.getBlockSize(supernet.length)) },
    { label: 'In the list', value: String(listedAddressCount) },
    { label: 'Extra', value: String(excessAddressCount) },
    ...omissions
      .filter(({ count }) => count > 0)
      .map(({ label, count }) => ({ label, value: String(count) })),
  ]);
}
