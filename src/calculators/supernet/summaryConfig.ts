import type { AddressFamily } from '../address/addressFamily';
import { formatMask } from '../address/ipv4Mask';
import { formatPrefix, getPrefixKey, type Prefix } from '../address/prefix';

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

/**
 * Returns IOS XE configuration lines. A summary command installs a Null0 route, which would
 * compete with a live route of the same prefix, so a /0 and an input prefix get a comment instead.
 */
export function buildSummaryConfig(request: SummaryConfigRequest): string[] {
  const { family, kind, routes, inputPrefixes } = request;
  const { contextLines, formatCommand } = TEMPLATES[family.name][kind];
  if (kind === 'prefixList') {
    return routes.map(route => formatCommand(formatPrefix(family, route)));
  }

  const inputKeys = new Set(inputPrefixes.map(getPrefixKey));
  const commentLines: string[] = [];
  const commandLines: string[] = [];
  for (const route of routes) {
    const cidr = formatPrefix(family, route);
    if (route.length === 0) {
      commentLines.push(`! ${cidr} skipped: Null0 would replace the default route`);
    } else if (inputKeys.has(getPrefixKey(route))) {
      commentLines.push(`! ${cidr} skipped: in your list, Null0 could replace it`);
    } else if (family.name === 'IPv4') {
      commandLines.push(
        formatCommand(`${family.format(route.network)} ${formatMask(route.length)}`)
      );
    } else {
      commandLines.push(formatCommand(cidr));
    }
  }
  return commandLines.length > 0
    ? [...contextLines, ...commandLines, ...commentLines]
    : commentLines;
}
