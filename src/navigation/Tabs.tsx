import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { colors, fonts, sizes } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { CalculatorsScreen } from '@/screens/calculators/CalculatorsScreen';
import { CardsScreen } from '@/screens/cards/CardsScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { QuestionsScreen } from '@/screens/questions/QuestionsScreen';
import { RecipesScreen } from '@/screens/recipes/RecipesScreen';

import type { TabParamList } from './types';
import { useJournalExitGuard } from './useJournalExitGuard';

const TAB_BAR_HEIGHT = 58;
/** Below this, "Calculators" does not fit a sixth of the bar, so tabs are sized by their labels. */
const MIN_WIDTH_FOR_EQUAL_TABS = 390;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(label: string, icon: IconName): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} size={23} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

export function Tabs() {
  const insets = useSafeAreaInsets();
  const { width } = useWindowLayout();
  const createTabListeners = useJournalExitGuard();
  const sidePadding = Math.max((width - sizes.readingWidth) / 2, insets.left, insets.right);
  return (
    <Tab.Navigator
      screenListeners={createTabListeners}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        // Six labels cannot grow. iOS shows them enlarged on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarItemStyle: width < MIN_WIDTH_FOR_EQUAL_TABS ? styles.narrowItem : undefined,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingHorizontal: sidePadding },
      }}>
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions('Home', 'home')} />
      <Tab.Screen
        name="Questions"
        component={QuestionsScreen}
        options={createTabOptions('Questions', 'question')}
      />
      <Tab.Screen
        name="Calculators"
        component={CalculatorsScreen}
        options={createTabOptions('Calculators', 'calculator')}
      />
      <Tab.Screen
        name="Recipes"
        component={RecipesScreen}
        options={createTabOptions('Recipes', 'recipe')}
      />
      <Tab.Screen
        name="Cards"
        component={CardsScreen}
        options={createTabOptions('Cards', 'card')}
      />
      <Tab.Screen
        name="Journal"
        component={JournalScreen}
        options={createTabOptions('Journal', 'journal')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.medium, fontSize: 10, lineHeight: 14, marginTop: 2 },
  narrowItem: { flex: 0, flexBasis: 'auto', flexGrow: 1, minWidth: sizes.touchTarget },
});
