import { StyleSheet, type ViewProps } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/config/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  /** For a header, where the full height would crowd the title. */
  isCompact?: boolean;
  style?: ViewProps['style'];
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  trailingIcon,
  isDisabled,
  isCompact,
  style,
}: ButtonProps) {
  // Faded copper looks muddy, so a disabled button is always drawn as a secondary one.
  const drawnVariant = isDisabled ? 'secondary' : variant;
  const color = LABEL_COLORS[drawnVariant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        drawnVariant === 'primary' && styles.primary,
        !isCompact && styles.fullHeight,
        style,
      ]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.md,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primary: { backgroundColor: colors.accent },
  fullHeight: { minHeight: sizes.control },
  label: { flexShrink: 1, textAlign: 'center' },
});
