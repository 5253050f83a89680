import { StyleSheet, View } from 'react-native';

import { Logo } from './Logo';

/** Continues the native launch screen until prefs have loaded. */
export function LaunchView() {
  return (
    <View accessible role="progressbar" aria-label="Opening Backplane" style={styles.container}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
