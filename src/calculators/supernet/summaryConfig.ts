import type { AddressFamily } from '../address/addressFamily';
import { formatMask } from '../address/ipv4Mask';
import { containsAddress, formatPrefix, getPrefixKey, type Prefix } from '../address/prefix';
import { countAddresses, removeNestedPrefixes } from '../address/prefixSet';

export type ConfigKind = 'prefixList' | 'bgp' | 'ospf' | 'eigrp' | 'discard';

interface ConfigTemplate {
  /** The lines that enter the configuration mode of the command. */
  contextLines: readonly string[];
  formatCommand(route: string): string;
}

/** Distance 254 loses to every routing protocol; 255 would never be installed. */
const DISCARD_DISTANCE = 254;

const TEMPLATES: Record<AddressFamily['name'], Record<ConfigKind, ConfigTemplate>> = {
  IPv4: {
    prefixList: {
      contextLines: [],
      formatCommand: route => `ip prefix-list SUMMARY permit ${route}`,
    },
    bgp: {
      contextLines: ['router bgp <AS_NUMBER>', ' address-family ipv4 unicast'],
      formatCommand: route => `  aggregate-address ${route}`,
    },
    ospf: {
      contextLines: ['router ospf <PROCESS_ID>'],
      formatCommand: route => ` area <AREA> range ${route}`,
    },
    eigrp: {
      contextLines: ['interface <INTERFACE>'],
      formatCommand: route => ` ip summary-address eigrp <AS_NUMBER> ${route}`,
    },
    discard: {
      contextLines: [],
      formatCommand: route => `ip route ${route} Null0 ${DISCARD_DISTANCE}`,
    },
  },
  IPv6: {
    prefixList: {
      contextLines: [],
      formatCommand: route => `ipv6 prefix-list SUMMARY permit ${route}`,
    },
    bgp: {
      contextLines: ['router bgp <AS_NUMBER>', ' address-family ipv6 unicast'],
      formatCommand: route => `  aggregate-address ${route}`,
    },
    ospf: {
      contextLines: ['router ospfv3 <PROCESS_ID>', ' address-family ipv6 unicast'],
      formatCommand: route => `  area <AREA> range ${route}`,
    },
    eigrp: {
      contextLines: ['interface <INTERFACE>'],
      formatCommand: route => ` ipv6 summary-address eigrp <AS_NUMBER> ${route}`,
    },
    discard: {
      contextLines: [],
      formatCommand: route => `ipv6 route ${route} Null0 ${DISCARD_DISTANCE}`,
    },
  },
};

export interface SummaryConfigRequest {
  family: AddressFamily;
  kind: ConfigKind;
  routes: readonly Prefix[];
  /** Every prefix that was read, checked or not: each may be a live route. */
  inputPrefixes: readonly Prefix[];
}

/** True when `route` holds an address that no longer prefix of `prefixes` holds. */
function hasExcess(family: AddressFamily, route: Prefix, prefixes: readonly Prefix[]): boolean {
  const nestedPrefixes = prefixes.filter(
    prefix => prefix.length > route.length && containsAddress(family, route, prefix.network)
  );
  const listedAddressCount = countAddresses(family, removeNestedPrefixes(family, nestedPrefixes));
  return listedAddressCount < family.getBlockSize(route.length);
}

/**
 * A summary command installs a Null0 route. Returns a lookup for the reason why that route could
 * drop the traffic of an input prefix, which is null for a safe route.
 */
function createSkipReasonLookup({ family, routes, inputPrefixes }: SummaryConfigRequest) {
  const inputKeys = new Set(inputPrefixes.map(getPrefixKey));
  // Every summary overrides the default route for its excess, so a /0 is no reason to skip one.
  const specificPrefixes = [...routes, ...inputPrefixes].filter(prefix => prefix.length > 0);
  const outermostKeys = new Set(removeNestedPrefixes(family, specificPrefixes).map(getPrefixKey));
  return (route: Prefix): string | null => {
    const key = getPrefixKey(route);
    if (route.length === 0) {
      return 'Null0 would replace the default route';
    }
    if (inputKeys.has(key)) {
      return 'in your list, Null0 could replace it';
    }
    return !outermostKeys.has(key) && hasExcess(family, route, inputPrefixes)
      ? 'Null0 would override part of a wider prefix in your list'
      : null;
  };
}

function formatRouteOperand(family: AddressFamily, route: Prefix): string {
  return family.name === 'IPv4'
    ? `${family.format(route.network)} ${formatMask(route.length)}`
    : formatPrefix(family, route);
}

/** Returns IOS XE configuration lines. A route that could drop live traffic gets a comment. */
export function buildSummaryConfig(request: SummaryConfigRequest): string[] {
  const { family, kind, routes } = request;
  const { contextLines, formatCommand } = TEMPLATES[family.name][kind];
  if (kind === 'prefixList') {
    return routes.map(route => formatCommand(formatPrefix(family, route)));
  }

  const findSkipReason = createSkipReasonLookup(request);
  const commentLines: string[] = [];
  const commandLines: string[] = [];
  for (const route of routes) {
    const skipReason = findSkipReason(route);
    if (skipReason === null) {
      commandLines.push(formatCommand(formatRouteOperand(family, route)));
    } else {
      commentLines.push(`! ${formatPrefix(family, route)} skipped: ${skipReason}`);
    }
  }
  return commandLines.length > 0
    ? [...contextLines, ...commandLines, ...commentLines]
    : commentLines;
}
