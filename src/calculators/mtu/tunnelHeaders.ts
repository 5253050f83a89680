export type TunnelProfileId = 'GRE' | 'IPSEC' | 'DMVPN' | 'VXLAN' | 'PPPOE' | 'MPLS';

/** Sizes in bytes, from RFC 3602, 4106, 2404 and 4868. Padding is the maximum for the cipher. */
export const ESP_TRANSFORMS = {
  cbcSha1: { label: 'AES-CBC, SHA-1', ivBytes: 16, paddingBytes: 15, icvBytes: 12 },
  cbcSha256: { label: 'AES-CBC, SHA-256', ivBytes: 16, paddingBytes: 15, icvBytes: 16 },
  cbcSha384: { label: 'AES-CBC, SHA-384', ivBytes: 16, paddingBytes: 15, icvBytes: 24 },
  cbcSha512: { label: 'AES-CBC, SHA-512', ivBytes: 16, paddingBytes: 15, icvBytes: 32 },
  gcm: { label: 'AES-GCM', ivBytes: 8, paddingBytes: 3, icvBytes: 16 },
};

export type EspTransformId = keyof typeof ESP_TRANSFORMS;

export interface TunnelOptions {
  hasGreKey: boolean;
  transformId: EspTransformId;
  hasNatTraversal: boolean;
  ipsecMode: 'tunnel' | 'transport';
  labelCount: number;
}

export interface TunnelHeader {
  label: string;
  byteCount: number;
}

export const MPLS_LABEL_BYTES = 4;
export const MAX_LABEL_COUNT = 12;

export const DEFAULT_TUNNEL_OPTIONS: TunnelOptions = {
  hasGreKey: false,
  transformId: 'cbcSha1',
  hasNatTraversal: false,
  ipsecMode: 'tunnel',
  labelCount: 2,
};

const IPV4_HEADER_BYTES = 20;
const UDP_HEADER_BYTES = 8;
/** RFC 4303: SPI and sequence number; pad length and next header. */
const ESP_HEADER_BYTES = 8;
const ESP_TRAILER_BYTES = 2;

const OUTER_IPV4 = { label: 'Outer IPv4', byteCount: IPV4_HEADER_BYTES };

function getGreHeader({ hasGreKey }: TunnelOptions): TunnelHeader {
  return hasGreKey ? { label: 'GRE with key', byteCount: 8 } : { label: 'GRE', byteCount: 4 };
}

function getEspHeaders({ transformId, hasNatTraversal }: TunnelOptions): TunnelHeader[] {
  const { ivBytes, paddingBytes, icvBytes } = ESP_TRANSFORMS[transformId];
  return [
    OUTER_IPV4,
    ...(hasNatTraversal ? [{ label: 'NAT-T UDP', byteCount: UDP_HEADER_BYTES }] : []),
    { label: 'ESP header + IV', byteCount: ESP_HEADER_BYTES + ivBytes },
    { label: 'ESP trailer + ICV', byteCount: paddingBytes + ESP_TRAILER_BYTES + icvBytes },
  ];
}

/** Returns what the profile adds to each packet, outermost first. */
export function getTunnelHeaders(
  profileId: TunnelProfileId,
  options: TunnelOptions
): TunnelHeader[] {
  switch (profileId) {
    case 'GRE':
      return [OUTER_IPV4, getGreHeader(options)];
    case 'IPSEC':
      return getEspHeaders(options);
    case 'DMVPN': {
      // Transport mode reuses GRE's delivery header as the outer header.
      const deliveryHeader = { label: 'GRE IPv4', byteCount: IPV4_HEADER_BYTES };
      const deliveryHeaders = options.ipsecMode === 'tunnel' ? [deliveryHeader] : [];
      return [...getEspHeaders(options), ...deliveryHeaders, getGreHeader(options)];
    }
    case 'VXLAN':
      return [
        OUTER_IPV4,
        { label: 'UDP', byteCount: UDP_HEADER_BYTES },
        { label: 'VXLAN', byteCount: 8 },
        { label: 'Inner Ethernet', byteCount: 14 },
      ];
    case 'PPPOE':
      return [
        { label: 'PPPoE', byteCount: 6 },
        { label: 'PPP', byteCount: 2 },
      ];
    case 'MPLS':
      return [{ label: 'MPLS labels', byteCount: options.labelCount * MPLS_LABEL_BYTES }];
  }
}
