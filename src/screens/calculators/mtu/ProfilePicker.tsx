import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TunnelProfileId } from '@/calculators/mtu/tunnelHeaders';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Grid } from '@/components/Grid';
import { radii, spacing } from '@/config/theme';
import { TUNNEL_PROFILES } from '@/content/tunnelProfileCatalog';

interface ProfilePickerProps {
  profileId: TunnelProfileId;
  onChange(change: { profileId: TunnelProfileId }): void;
}

export const ProfilePicker = memo(function ProfilePickerView({
  profileId,
  onChange,
}: ProfilePickerProps) {
  return (
    <View role="radiogroup" aria-label="Tunnel profile" style={styles.picker}>
      <AppText variant="label" color="textSecondary">
        Tunnel profile
      </AppText>
      <Grid columnCount={3} largeTextColumnCount={2} gap={spacing.sm}>
        {TUNNEL_PROFILES.map(({ id, label }) => (
          <Chip
            key={id}
            role="radio"
            label={label}
            isSelected={id === profileId}
            onPress={() => onChange({ profileId: id })}
            style={styles.option}
          />
        ))}
      </Grid>
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { gap: 6 },
  option: { borderRadius: radii.md },
});
