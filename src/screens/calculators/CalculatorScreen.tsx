import type { ComponentType } from 'react';

import type { CalculatorId } from '@/content/calculatorCatalog';
import type { RootScreenProps } from '@/navigation/types';

import { Ipv6Screen } from './ipv6/Ipv6Screen';
import { MaskScreen } from './mask/MaskScreen';
import { MtuScreen } from './mtu/MtuScreen';
import { SubnetScreen } from './subnet/SubnetScreen';
import { SupernetScreen } from './supernet/SupernetScreen';
import { VlsmScreen } from './vlsm/VlsmScreen';

const SCREENS: Record<CalculatorId, ComponentType> = {
  subnet: SubnetScreen,
  vlsm: VlsmScreen,
  supernet: SupernetScreen,
  ipv6: Ipv6Screen,
  mtu: MtuScreen,
  mask: MaskScreen,
};

export function CalculatorScreen({ route }: RootScreenProps<'Calculator'>) {
  const SelectedScreen = SCREENS[route.params.calculatorId];
  return <SelectedScreen />;
}
