import { Screen } from '@/components/Screen';
import type { RootScreenProps } from '@/navigation/types';

import { RecipeDetail } from './RecipeDetail';

export function RecipeDetailScreen({ navigation, route }: RootScreenProps<'RecipeDetail'>) {
  return (
    <Screen>
      <RecipeDetail recipeId={route.params.recipeId} onBack={navigation.goBack} />
    </Screen>
  );
}
