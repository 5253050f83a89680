import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useIsMotionReduced } from '@/hooks/useReducedMotion';
import { CalculatorScreen } from '@/screens/calculators/CalculatorScreen';
import { SupernetListScreen } from '@/screens/calculators/supernet/SupernetListScreen';
import { CardDetailScreen } from '@/screens/cards/CardDetailScreen';
import { JournalEditorScreen } from '@/screens/journal/JournalEditorScreen';
import { PlaybookRunScreen } from '@/screens/playbooks/PlaybookRunScreen';
import { PlaybooksScreen } from '@/screens/playbooks/PlaybooksScreen';
import { QuestionDetailScreen } from '@/screens/questions/QuestionDetailScreen';
import { RecipeDetailScreen } from '@/screens/recipes/RecipeDetailScreen';

import { Tabs } from './Tabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen is pushed as a card above the tabs: a toast would render under a native modal. */
export function RootStack() {
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Calculator" component={CalculatorScreen} />
      <Stack.Screen name="SupernetList" component={SupernetListScreen} />
      <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
      <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
      <Stack.Screen name="CardDetail" component={CardDetailScreen} />
      <Stack.Screen name="Playbooks" component={PlaybooksScreen} />
      <Stack.Screen name="PlaybookRun" component={PlaybookRunScreen} />
      <Stack.Screen name="JournalEditor" component={JournalEditorScreen} />
    </Stack.Navigator>
  );
}
