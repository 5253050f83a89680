import { StyleSheet, View } from 'react-native';

import { colors } from '@/config/theme';

import { Icon, type IconName } from './Icon';

export function IconTile({ name }: { name: IconName }) {
  return (
    <View style={styles.tile}>
      <Icon name={name} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    backgroundColor: colors.accentSurface,
    borderRadius: 10,
    height: 38,
    justifyContent: 'center',
    width: 38,
  },
});
