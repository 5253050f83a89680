import { ipv6 } from '@/calculators/address/ipv6';
import {
  getPrefixKey,
  isSamePrefix,
  parsePrefixLiteral,
  type Prefix,
} from '@/calculators/address/prefix';
import type { PrefixEntry, PrefixList } from '@/calculators/prefixList/parsePrefixList';
import { describeOverlaps } from '@/calculators/supernet/describeEntries';
import { findOutlier, type Outlier } from '@/calculators/supernet/findOutlier';
import {
  MAX_PREFIX_COUNT,
  MIN_PREFIX_COUNT,
  summarizePrefixes,
  type SupernetSummary,
} from '@/calculators/supernet/summarizePrefixes';

export interface ListAnalysis {
  prefixList: PrefixList;
  checkedEntries: ReadonlySet<PrefixEntry>;
  overlapNotes: ReadonlyMap<PrefixEntry, string>;
  /** Null when the count of checked prefixes is outside the limits. */
  summary: SupernetSummary | null;
  outlier: Outlier | null;
}

const IPV6_MULTICAST_PREFIX = parsePrefixLiteral(ipv6, 'ff00::/8');

/** Names a route that tables hold as a rule and that would widen the supernet to /0, or returns null. */
export function getCatchAllLabel({ isRouteTable }: PrefixList, prefix: Prefix): string | null {
  if (isRouteTable && prefix.length === 0) {
    return 'Default route';
  }
  return isRouteTable && isSamePrefix(prefix, IPV6_MULTICAST_PREFIX) ? 'Multicast route' : null;
}

export function analyzePrefixList(
  prefixList: PrefixList,
  checkOverrides: Readonly<Record<string, boolean>>
): ListAnalysis {
  const { family } = prefixList;
  const entries = prefixList.entries.filter(
    ({ prefix }) =>
      checkOverrides[getPrefixKey(prefix)] ?? getCatchAllLabel(prefixList, prefix) === null
  );
  const checkedEntries = new Set(entries);
  if (entries.length < MIN_PREFIX_COUNT || entries.length > MAX_PREFIX_COUNT) {
    return { prefixList, checkedEntries, overlapNotes: new Map(), summary: null, outlier: null };
  }
  const prefixes = entries.map(entry => entry.prefix);
  const summary = summarizePrefixes(family, prefixes);
  return {
    prefixList,
    checkedEntries,
    overlapNotes: describeOverlaps(family, entries),
    summary,
    outlier: findOutlier(summary, prefixes),
  };
}
