import { StyleSheet } from 'react-native';

import type { ColorName } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, size, isDisabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

interface IconToggleProps {
  icon: IconName;
  label: string;
  isOn: boolean;
  onPress(): void;
}

/** A star or a bookmark: filled when on. */
export function IconToggle({ icon, label, isOn, onPress }: IconToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={styles.button}>
      <Icon name={icon} size={22} color={isOn ? 'accent' : 'textMuted'} isFilled={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
