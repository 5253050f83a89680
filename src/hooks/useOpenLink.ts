import { useCallback } from 'react';

import { CALCULATORS } from '@/content/calculatorCatalog';
import { getById } from '@/content/getById';
import type { RelatedLink } from '@/content/schemas';

import { useRootNavigation } from './useRootNavigation';

/** Returns a function that pushes the target of a link, so that Back returns to the origin. */
export function useOpenLink(): (link: RelatedLink) => void {
  const navigation = useRootNavigation();
  return useCallback(
    ({ kind, id }) => {
      // After the first push this screen is not focused, so a double tap opens one screen.
      if (!navigation.isFocused()) {
        return;
      }
      switch (kind) {
        case 'calculator':
          return navigation.push('Calculator', { calculatorId: getById(CALCULATORS, id).id });
        case 'card':
          return navigation.push('CardDetail', { cardId: id });
        case 'playbook':
          return navigation.push('PlaybookRun', { playbookId: id });
        case 'question':
          return navigation.push('QuestionDetail', { questionId: id });
        case 'recipe':
          return navigation.push('RecipeDetail', { recipeId: id });
      }
    },
    [navigation]
  );
}
