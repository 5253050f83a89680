import { memo } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, colors, type TextVariant, typography } from '@/config/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  return <Text {...textProps} style={[variantStyles[variant], colorStyles[color], style]} />;
}

/** A colored run inside an `AppText`. It inherits the font. */
export const TextSpan = memo(function TextSpanView({
  color,
  children,
}: {
  color: ColorName;
  children: string;
}) {
  return <Text style={colorStyles[color]}>{children}</Text>;
});

const variantStyles = StyleSheet.create(typography);

const colorStyles: Record<string, TextStyle> = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]))
);
