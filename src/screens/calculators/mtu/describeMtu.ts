import { calculateMtu, MIN_IPV6_MTU, type MtuResult } from '@/calculators/mtu/calculateMtu';
import type { TunnelOptions } from '@/calculators/mtu/tunnelHeaders';
import type { TunnelProfile } from '@/content/schemas';

import { formatReport, type Result } from '../parts/report';

function listResults(mtu: MtuResult, profile: TunnelProfile): Result[] {
  const isDefaultOverhead = mtu.overheadBytes === profile.overheadBytes;
  const results: Result[] = [
    {
      label: isDefaultOverhead ? 'Overhead' : `Overhead (default ${profile.overheadBytes})`,
      value: String(mtu.overheadBytes),
    },
    { label: 'Effective MTU', value: String(mtu.effectiveMtu) },
    mtu.ipv6Mss === null
      ? { label: 'MSS for IPv6', value: `None below MTU ${MIN_IPV6_MTU}`, kind: 'absent' }
      : { label: 'MSS for IPv6', value: String(mtu.ipv6Mss) },
  ];
  if (mtu.customary) {
    results.push(
      { label: 'Customary MTU', value: String(mtu.customary.mtu) },
      { label: 'Customary MSS', value: String(mtu.customary.mss) }
    );
  }
  if (mtu.underlayMtu !== null) {
    results.push({ label: 'Underlay MTU for no clamp', value: String(mtu.underlayMtu) });
  }
  return results;
}

export function describeMtu(linkMtu: number, profile: TunnelProfile, options: TunnelOptions) {
  const mtu = calculateMtu(linkMtu, profile.id, options);
  const results = listResults(mtu, profile);
  const buildReport = () =>
    formatReport([
      { label: 'Link MTU', value: String(linkMtu) },
      { label: 'Profile', value: profile.label },
      {
        label: 'Headers',
        value: mtu.headers.map(({ label, byteCount }) => `${label} ${byteCount}`).join(', '),
      },
      { label: 'MSS clamp', value: String(mtu.mss) },
      ...results,
    ]);
  return { mtu, results, buildReport };
}
