import { formatIpv6, getIpv6Groups, ipv6 } from '@/calculators/address/ipv6';
import { createPrefix, formatPrefix, getLastAddress } from '@/calculators/address/prefix';
import { formatSpecialRange } from '@/calculators/address/specialRanges';
import { classifyIpv6 } from '@/calculators/ipv6/classifyIpv6';
import type { Ipv6Input } from '@/calculators/ipv6/ipv6Input';

import type { Result } from '../parts/report';

export type Ipv6Description = ReturnType<typeof describeIpv6>;

function describeNetwork(address: bigint, prefixLength: number): Result[] {
  const prefix = createPrefix(ipv6, address, prefixLength);
  return [
    { label: 'Network', value: formatPrefix(ipv6, prefix) },
    { label: 'Last address', value: formatIpv6(getLastAddress(ipv6, prefix)) },
  ];
}

export function describeIpv6({ address, zone, prefixLength }: Ipv6Input) {
  const classification = classifyIpv6(address);
  const { scope, multicastScope, specialRange } = classification;
  const wordResults = [
    { label: 'Scope', value: scope },
    { label: 'Multicast scope', value: multicastScope },
    { label: 'Special purpose', value: specialRange && formatSpecialRange(specialRange) },
    { label: 'Zone', value: zone },
  ].flatMap(({ label, value }): Result[] => (value ? [{ label, value, kind: 'words' }] : []));

  return {
    classification,
    compressed: { label: 'Compressed', value: formatIpv6(address) },
    fullForm: { label: 'Full form', value: getIpv6Groups(address).join(':') },
    networkResults: prefixLength === null ? [] : describeNetwork(address, prefixLength),
    wordResults,
  };
}
