import type { ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';

import { sizes } from '@/config/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  'aria-label': string;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** The base of every control: a role, a label, a 44-point target and a pressed state. */
export function Touchable({ role = 'button', disabled, style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
