import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useStores } from '@/store/StoreContext';

import type { TabParamList } from './types';

/** Returns tab listeners that ask before another tab hides a dirty editor in the split view. */
export function useJournalExitGuard() {
  const { journalStore } = useStores();
  const { isSplitView } = useWindowLayout();
  return ({ navigation, route }: BottomTabScreenProps<TabParamList>) => ({
    tabPress(event: { preventDefault(): void }) {
      const { routes, index } = navigation.getState();
      if (isSplitView && routes[index]?.name === 'Journal' && route.name !== 'Journal') {
        event.preventDefault();
        const { requestExit, selectedId } = journalStore.getState();
        requestExit(selectedId, () => navigation.navigate(route.name));
      }
    },
  });
}
