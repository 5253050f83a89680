import { formatIpv4 } from '@/calculators/address/ipv4';
import { parseAddressWithLength, parseLengthOrMask } from '@/calculators/address/ipv4Input';
import { formatSpecialRange } from '@/calculators/address/specialRanges';
import { groupDigits } from '@/calculators/numbers';
import { calculateSubnet, classifyIpv4 } from '@/calculators/subnet/calculateSubnet';

import { formatReport, type Result } from '../parts/ResultRow';
import { parseField, useCalculatorInput } from '../useCalculatorInput';

function describeSubnet(address: number, prefixLength: number) {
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

export function useSubnet() {
  const [input, updateInput] = useCalculatorInput('subnet');
  const addressField = parseField(input.addressText, parseAddressWithLength);
  const lengthField = parseField(input.lengthText, parseLengthOrMask);
  // A length written in the address field takes the place of the second field.
  const inlineLength = addressField.value?.prefixLength ?? null;
  const prefixLength = inlineLength ?? lengthField.value;
  return {
    input,
    updateInput,
    inlineLength,
    addressFailure: addressField.failure,
    lengthFailure: inlineLength === null ? lengthField.failure : null,
    subnet:
      addressField.value && prefixLength !== null
        ? describeSubnet(addressField.value.address, prefixLength)
        : null,
  };
}
