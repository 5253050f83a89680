import { getPrefixKey, type Prefix } from '@/calculators/address/prefix';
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

/** A table's default route would widen every supernet to /0, so it starts unchecked. */
export function isTableDefaultRoute(prefixList: PrefixList, prefix: Prefix): boolean {
  return prefixList.isRouteTable && prefix.length === 0;
}

export function analyzePrefixList(
  prefixList: PrefixList,
  checkOverrides: Readonly<Record<string, boolean>>
): ListAnalysis {
  const { family } = prefixList;
  const entries = prefixList.entries.filter(
    ({ prefix }) => checkOverrides[getPrefixKey(prefix)] ?? !isTableDefaultRoute(prefixList, prefix)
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
