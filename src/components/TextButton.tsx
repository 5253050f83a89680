import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  /** For a label such as "Copy all" that appears more than once on a screen. */
  accessibilityLabel?: string;
  onPress(): void;
}

export function TextButton({ label, accessibilityLabel = label, onPress }: TextButtonProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <AppText variant="label" color="accentText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center' },
});
