import { formatAddressCount } from '@/calculators/address/addressCount';
import type { Address } from '@/calculators/address/addressFamily';
import type { Prefix } from '@/calculators/address/prefix';
import type { SupernetSummary } from '@/calculators/supernet/summarizePrefixes';

import { AddressMap } from '../parts/AddressMap';

interface SummaryMapProps {
  summary: SupernetSummary;
  routes: readonly Prefix[];
  excessAddressCount: Address;
}

/** The listed prefixes in copper. What else `routes` cover is hatched. */
export function SummaryMap({ summary, routes, excessAddressCount }: SummaryMapProps) {
  const { family, supernet, disjointPrefixes, listedAddressCount } = summary;
  return (
    <AddressMap
      family={family}
      parent={supernet}
      hatchedPrefixes={routes}
      blocks={disjointPrefixes.map(prefix => ({ prefix, color: 'accent' }))}
      description={`Address map: ${formatAddressCount(listedAddressCount)} in your list, ${formatAddressCount(excessAddressCount)} extra`}
    />
  );
}
