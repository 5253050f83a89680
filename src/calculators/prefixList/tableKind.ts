import { collapseWhitespace } from '../normalizeText';
import { joinPatterns } from './joinPatterns';
import { LINUX_TABLE_PATTERN } from './linuxRow';

/** The kind decides what an address with no length means. */
export type TableKind = 'bgp' | 'route';

/** Lines that only a detailed entry has, such as the output of `show ip route 10.1.0.0`. */
export const DETAIL_START_PATTERN = joinPatterns([
  /^(?:Routing entry for|Known via|Routing Descriptor)|table entry for|^Paths: \(/,
  /^Route metric is|^Advertised to /,
  /\(\d+ entr(?:y|ies), \d+ announced|Originating RIB/,
]);

/** Bracketed fields, as in "[5][64500:1][0][24][10.1.0.0]/17", where /17 is not the prefix length. */
export const EVPN_ROUTE_PATTERN = /\[\d+\]:?\[/;

const BGP_TABLE_PATTERN = joinPatterns([
  /Next[ -]?[Hh]op (?:Metric Loc|From AS|MED Lclpref)/, // Column headings
  /^BGP (?:table version|router identifier|routing table)/,
  /^[VIN]?[*rs] ?>|^\* i\d/, // The status of a best or internal path
  EVPN_ROUTE_PATTERN,
  /[.:]\w{0,4}(?: [\d{}()-]+){1,99} [ieI?]$/, // A next hop, numeric attributes and an origin code
]);

const ROUTE_TABLE_PATTERN = joinPatterns([
  /\[\d+\/\d+\](?:,| via|$)/, // Distance and metric
  /[*+-]\[[A-Za-z][\w-]*\/\d/, // Junos protocol and preference
  /is directly connected(?:,|$)|is a summary,|connected by VPN/,
  /is (?:variably )?subnetted|ubest\/mbest/,
  /^(?:Codes: \S+ - |Gateway of last resort)/,
  DETAIL_START_PATTERN,
  /destinations, \d+ routes/, // Junos heading
  /^(?:Destination|Prefix) Next Hop (?:Flag|Interface)/,
  LINUX_TABLE_PATTERN,
]);

/** Returns the kind of table in `lines`, or null for a list. */
export function detectTableKind(lines: readonly string[]): TableKind | null {
  const rows = lines.map(collapseWhitespace);
  const containsMatch = (pattern: RegExp) => rows.some(row => pattern.test(row));
  if (containsMatch(BGP_TABLE_PATTERN)) {
    return 'bgp';
  }
  return containsMatch(ROUTE_TABLE_PATTERN) ? 'route' : null;
}
