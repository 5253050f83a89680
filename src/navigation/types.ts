import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CalculatorId } from '@/content/calculatorCatalog';

export type TabParamList = {
  Home: undefined;
  Questions: undefined;
  Calculators: undefined;
  Recipes: undefined;
  Cards: undefined;
  Journal: undefined;
};

export type SupernetListKind = 'entries' | 'invalidLines' | 'skippedLines' | 'excess' | 'routes';

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Calculator: { calculatorId: CalculatorId };
  SupernetList: { listKind: SupernetListKind };
  QuestionDetail: { questionId: string };
  RecipeDetail: { recipeId: string };
  CardDetail: { cardId: string };
  Playbooks: undefined;
  PlaybookRun: { playbookId: string };
  JournalEditor: { entryId: string };
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
