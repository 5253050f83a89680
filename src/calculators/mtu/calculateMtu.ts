import { parseInteger } from '../numbers';
import type { ParseResult } from '../parseResult';
import {
  getTunnelHeaders,
  type TunnelHeader,
  type TunnelOptions,
  type TunnelProfileId,
} from './tunnelHeaders';

const MIN_LINK_MTU = 576;
export const MAX_LINK_MTU = 9216;
export const IPV4_TCP_HEADER_BYTES = 40;
const IPV6_TCP_HEADER_BYTES = 60;
/** RFC 8200, section 5. */
export const MIN_IPV6_MTU = 1280;
const ETHERNET_MTU = 1500;
const CUSTOMARY_DMVPN_MTU = 1400;

export interface MtuResult {
  profileId: TunnelProfileId;
  headers: TunnelHeader[];
  overheadBytes: number;
  effectiveMtu: number;
  mss: number;
  /** Null when `effectiveMtu` is below the IPv6 minimum. */
  ipv6Mss: number | null;
  /** For VXLAN and MPLS: the link MTU that carries today's packets with no clamp. */
  underlayMtu: number | null;
  /** For DMVPN on links of up to 1500 bytes: the usual round values, when they fit. */
  customary: { mtu: number; mss: number } | null;
}

export function parseLinkMtu(text: string): ParseResult<number> {
  return parseInteger(text, MIN_LINK_MTU, MAX_LINK_MTU);
}

export function calculateMtu(
  linkMtu: number,
  profileId: TunnelProfileId,
  options: TunnelOptions
): MtuResult {
  const headers = getTunnelHeaders(profileId, options);
  const overheadBytes = headers.reduce((sum, header) => sum + header.byteCount, 0);
  const effectiveMtu = linkMtu - overheadBytes;
  const hasCustomaryValues =
    profileId === 'DMVPN' && linkMtu <= ETHERNET_MTU && effectiveMtu >= CUSTOMARY_DMVPN_MTU;
  return {
    profileId,
    headers,
    overheadBytes,
    effectiveMtu,
    mss: effectiveMtu - IPV4_TCP_HEADER_BYTES,
    ipv6Mss: effectiveMtu >= MIN_IPV6_MTU ? effectiveMtu - IPV6_TCP_HEADER_BYTES : null,
    underlayMtu: profileId === 'VXLAN' || profileId === 'MPLS' ? linkMtu + overheadBytes : null,
    customary: hasCustomaryValues
      ? { mtu: CUSTOMARY_DMVPN_MTU, mss: CUSTOMARY_DMVPN_MTU - IPV4_TCP_HEADER_BYTES }
      : null,
  };
}
