import { parseLinkMtu } from '@/calculators/mtu/calculateMtu';
import { DEFAULT_TUNNEL_OPTIONS, type TunnelOptions } from '@/calculators/mtu/tunnelHeaders';
import { getById } from '@/content/getById';
import { TUNNEL_PROFILES } from '@/content/tunnelProfileCatalog';

import { parseField } from '../parseField';
import { useCalculatorInput } from '../useCalculatorInput';
import { describeMtu } from './describeMtu';

export function useMtu() {
  const [input, updateInput] = useCalculatorInput('mtu');
  const { linkMtuText, profileId, optionsByProfile } = input;
  const options = optionsByProfile[profileId] ?? DEFAULT_TUNNEL_OPTIONS;
  const { value: linkMtu, failure } = parseField(linkMtuText, parseLinkMtu);
  return {
    input,
    updateInput,
    options,
    updateOptions: (change: Partial<TunnelOptions>) =>
      updateInput({
        optionsByProfile: { ...optionsByProfile, [profileId]: { ...options, ...change } },
      }),
    failure,
    description:
      linkMtu === null ? null : describeMtu(linkMtu, getById(TUNNEL_PROFILES, profileId), options),
  };
}
