import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useStores } from '@/store/StoreContext';

/** Android's Back leaves the tab with no tab press, so a dirty pane must ask here too. */
export function useHardwareBackGuard() {
  const navigation = useNavigation();
  const { journalStore } = useStores();
  const { isSplitView } = useWindowLayout();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !isSplitView) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        const { requestExit, selectedId } = journalStore.getState();
        requestExit(selectedId, navigation.goBack);
        return true;
      });
      return () => subscription.remove();
    }, [navigation, journalStore, isSplitView])
  );
}
