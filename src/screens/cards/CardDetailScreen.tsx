import { Screen } from '@/components/Screen';
import type { RootScreenProps } from '@/navigation/types';

import { CardDetail } from './CardDetail';

export function CardDetailScreen({ navigation, route }: RootScreenProps<'CardDetail'>) {
  return (
    <Screen>
      <CardDetail cardId={route.params.cardId} onBack={navigation.goBack} />
    </Screen>
  );
}
