import { formatIpv4 } from '@/calculators/address/ipv4';
import { formatSpecialRange } from '@/calculators/address/specialRanges';
import { groupDigits } from '@/calculators/numbers';
import { calculateSubnet, classifyIpv4 } from '@/calculators/subnet/calculateSubnet';

import { formatReport, type Result } from '../parts/report';

export function describeSubnet(address: number, prefixLength: number) {
  const subnet = calculateSubnet(address, prefixLength);
  const { addressClass, isPrivate, specialRange } = classifyIpv4(address);
  const results: Result[] = [
    { label: 'Network', value: subnet.network },
    subnet.broadcast === null
      ? { label: 'Broadcast', value: `None in a /${prefixLength}`, kind: 'absent' }
      : { label: 'Broadcast', value: subnet.broadcast },
    { label: 'First host', value: subnet.firstHost },
    { label: 'Last host', value: subnet.lastHost },
    {
      label: 'Usable hosts',
      value: groupDigits(subnet.usableHostCount),
      copyText: String(subnet.usableHostCount),
    },
    { label: 'Mask', value: subnet.mask },
    { label: 'Wildcard', value: subnet.wildcard },
    { label: 'Class', value: addressClass },
    { label: 'Private (RFC 1918)', value: isPrivate ? 'Yes' : 'No' },
  ];
  if (specialRange) {
    results.push({
      label: 'Special purpose',
      value: formatSpecialRange(specialRange),
      kind: 'words',
    });
  }
  const buildReport = () =>
    formatReport([
      { label: 'Address', value: formatIpv4(address) },
      { label: 'Subnet', value: subnet.cidr },
      ...results,
    ]);
  return { address, prefixLength, cidr: subnet.cidr, results, buildReport };
}
