import { StyleSheet, type ViewProps } from 'react-native';

import { cardSurface, fonts, radii, selectedSurface, spacing } from '@/config/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  style?: ViewProps['style'];
}

export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled,
  icon,
  trailingIcon,
  style,
}: ChipProps) {
  const color = isSelected ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}>
      {icon && <Icon name={icon} size={17} color={color} isFilled={isSelected} />}
      <AppText
        variant="secondary"
        color={color}
        style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...cardSurface,
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
  },
  selected: selectedSurface,
  label: { flexShrink: 1, fontFamily: fonts.medium, textAlign: 'center' },
  selectedLabel: { fontFamily: fonts.semiBold },
});
