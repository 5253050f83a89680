import { createStore } from 'zustand';

import type { MaskFormat } from '@/calculators/mask/convertMask';
import type { TunnelOptions, TunnelProfileId } from '@/calculators/mtu/tunnelHeaders';
import type { ConfigKind } from '@/calculators/supernet/summaryConfig';

export interface VlsmRow {
  id: number;
  name: string;
  hostCountText: string;
}

export interface CalculatorInputs {
  subnet: { addressText: string; lengthText: string };
  vlsm: { parentText: string; rows: readonly VlsmRow[] };
  supernet: {
    inputText: string;
    /** Checkboxes that the user changed, by prefix key, so they survive edits to other lines. */
    checkOverrides: Readonly<Record<string, boolean>>;
    /** Null selects the exact aggregation. */
    routeLimit: number | null;
    configSource: 'supernet' | 'tighterSummary';
    configKind: ConfigKind;
  };
  ipv6: { addressText: string; macText: string };
  mtu: {
    linkMtuText: string;
    profileId: TunnelProfileId;
    optionsByProfile: Partial<Record<TunnelProfileId, TunnelOptions>>;
  };
  /** The field that was edited last. The other two are derived from it. */
  mask: { format: MaskFormat; text: string };
}

export const INITIAL_CALCULATOR_INPUTS: CalculatorInputs = {
  subnet: { addressText: '', lengthText: '' },
  vlsm: { parentText: '', rows: [{ id: 1, name: '', hostCountText: '' }] },
  supernet: {
    inputText: '',
    checkOverrides: {},
    routeLimit: null,
    configSource: 'supernet',
    configKind: 'prefixList',
  },
  ipv6: { addressText: '', macText: '' },
  mtu: { linkMtuText: '1500', profileId: 'GRE', optionsByProfile: {} },
  mask: { format: 'prefix', text: '' },
};

export function createCalculatorStore() {
  return createStore<CalculatorInputs>()(() => INITIAL_CALCULATOR_INPUTS);
}
