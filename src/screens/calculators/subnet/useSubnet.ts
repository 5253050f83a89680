import { parseAddressWithLength, parseLengthOrMask } from '@/calculators/address/ipv4Input';

import { parseField } from '../parseField';
import { useCalculatorInput } from '../useCalculatorInput';
import { describeSubnet } from './describeSubnet';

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
