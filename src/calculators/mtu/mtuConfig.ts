import { MAX_LINK_MTU, type MtuResult } from './calculateMtu';

/** The range of `ip tcp adjust-mss` on most IOS releases. */
const IOS_MSS_RANGE = { minimum: 500, maximum: 1460 };

export interface MtuConfig {
  title: string;
  lines: string[];
  note: string;
}

function buildClampLines(mss: number): string[] {
  const { minimum, maximum } = IOS_MSS_RANGE;
  const command = ` ip tcp adjust-mss ${mss}`;
  return mss >= minimum && mss <= maximum
    ? [command]
    : [` ! Many releases accept only ${minimum} to ${maximum}`, command];
}

function buildInterfaceLines(placeholder: string, mtu: number, mss: number): string[] {
  return [`interface <${placeholder}>`, ` ip mtu ${mtu}`, ...buildClampLines(mss)];
}

function buildUnderlayConfig(result: MtuResult, underlayMtu: number): MtuConfig {
  if (underlayMtu > MAX_LINK_MTU) {
    return {
      title: 'Edge configuration',
      lines: buildInterfaceLines('EDGE_INTERFACE', result.effectiveMtu, result.mss),
      note: `Most links stop at ${MAX_LINK_MTU} bytes, so the underlay cannot grow to ${underlayMtu}. Lower the MTU of the hosts and the edge instead.`,
    };
  }
  if (result.profileId === 'VXLAN') {
    return {
      title: 'Underlay · NX-OS',
      lines: [
        `! Needs at least ${underlayMtu}`,
        'interface <UNDERLAY_LINK>',
        ` mtu ${MAX_LINK_MTU}`,
      ],
      note: 'Raise both ends of every underlay link. Bridged traffic meets no clamp, and VTEPs do not fragment. On Catalyst, use `system mtu`.',
    };
  }
  return {
    title: 'Core links · IOS XE',
    lines: [
      `! Only where the MTU is below ${underlayMtu}`,
      'interface <CORE_LINK>',
      ` mtu ${underlayMtu}`,
    ],
    note: 'Raise both ends of every core link. `mpls mtu` follows the interface MTU unless it was set.',
  };
}

/** Returns the configuration blocks for `result`, the most common deployment first. */
export function buildMtuConfigs(result: MtuResult): MtuConfig[] {
  const { profileId, effectiveMtu, mss, underlayMtu, customary } = result;
  if (underlayMtu !== null) {
    return [buildUnderlayConfig(result, underlayMtu)];
  }
  if (profileId === 'PPPOE') {
    const lines = buildInterfaceLines('DIALER', effectiveMtu, mss);
    return [
      { title: 'Configuration', lines, note: 'Set it on the dialer, not the Ethernet port.' },
    ];
  }
  const lines = buildInterfaceLines(
    'TUNNEL',
    customary?.mtu ?? effectiveMtu,
    customary?.mss ?? mss
  );
  if (profileId === 'IPSEC') {
    return [
      { title: 'Route-based tunnel', lines, note: 'Set both ends to the same MTU.' },
      {
        title: 'Crypto map',
        lines: ['interface <LAN_INTERFACE>', ...buildClampLines(mss)],
        note: 'Leave the WAN `ip mtu` alone. Lowering it shrinks the outer packet too.',
      },
    ];
  }
  const scope = profileId === 'DMVPN' ? 'the hub and every spoke' : 'both ends';
  const prefix = customary ? 'These are the customary values, which fit here. ' : '';
  const note = `${prefix}Set ${scope} to the same MTU, or OSPF sticks in EXSTART.`;
  return [{ title: 'Configuration', lines, note }];
}
