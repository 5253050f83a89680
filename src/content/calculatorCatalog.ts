export const CALCULATORS = [
  {
    id: 'subnet',
    title: 'IPv4 Subnet',
    description: 'Network, range and mask',
    sample: '192.168.10.64/26',
  },
  {
    id: 'vlsm',
    title: 'VLSM Splitter',
    description: 'Fit subnets to host counts',
    sample: '/25 /26 /27',
  },
  {
    id: 'supernet',
    title: 'Supernet',
    description: 'Summarize a prefix list',
    sample: '172.16.0.0/22',
  },
  {
    id: 'ipv6',
    title: 'IPv6 Helper',
    description: 'Expand, compress, EUI‑64',
    sample: '2001:db8::1',
  },
  { id: 'mtu', title: 'MTU/MSS', description: 'Tunnel overhead and clamp', sample: 'MSS 1436' },
  {
    id: 'mask',
    title: 'Wildcard/Mask',
    description: 'Prefix, mask, ACL wildcard',
    sample: '0.0.15.255',
  },
] as const;

export type Calculator = (typeof CALCULATORS)[number];
export type CalculatorId = Calculator['id'];
