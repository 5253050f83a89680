import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView, Platform, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { LaunchView } from './components/LaunchView';
import { ToastHost } from './components/Toast';
import { colors } from './config/theme';
import { ReducedMotionProvider } from './hooks/useReducedMotion';
import { useStorageLifecycle } from './hooks/useStorageLifecycle';
import { navigationTheme } from './navigation/navigationTheme';
import { RootStack } from './navigation/RootStack';
import { DiscardDialog } from './screens/journal/DiscardDialog';
import type { Services } from './services/types';
import { createStores, StoreContext, usePrefsStore } from './store/StoreContext';

function AppContent() {
  useStorageLifecycle();
  // Today's card and the question filters come from prefs, so no screen renders before they load.
  const isLoading = usePrefsStore(state => state.status === 'loading');
  if (isLoading) {
    return <LaunchView />;
  }
  return (
    <ErrorBoundary>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <RootStack />
      </NavigationContainer>
      <DiscardDialog />
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }) {
  const [context] = useState(() => ({ services, stores: createStores(services) }));
  return (
    <StoreContext value={context}>
      <SafeAreaProvider style={styles.root}>
        <ReducedMotionProvider>
          <StatusBar barStyle="light-content" />
          {/* Edge-to-edge Android does not resize for the keyboard. iOS insets each scroll view. */}
          <KeyboardAvoidingView
            behavior="padding"
            enabled={Platform.OS === 'android'}
            style={styles.root}>
            <AppContent />
          </KeyboardAvoidingView>
          <ToastHost />
        </ReducedMotionProvider>
      </SafeAreaProvider>
    </StoreContext>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background, flex: 1 },
});
