import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, spacing } from '@/config/theme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
}

const TraceIllustration = memo(function TraceIllustrationView({ icon }: { icon: IconName }) {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={224} height={76} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors.accentBorder} strokeWidth={2}>
          <Path d="M12 20h26l18 18h20M24 60h22l12-12h18M148 28h18l12-12h22M148 38h20l18 18h26" />
          <Circle cx={8} cy={20} r={4} />
          <Circle cx={20} cy={60} r={4} />
          <Circle cx={204} cy={16} r={4} />
          <Circle cx={216} cy={56} r={4} />
          <Rect x={76} y={2} width={72} height={72} rx={18} fill={colors.accentSurface} />
        </G>
      </Svg>
      <View>
        <Icon name={icon} size={34} color="accent" />
      </View>
    </View>
  );
});

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const { isShort } = useWindowLayout();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {!isShort && <TraceIllustration icon={icon} />}
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} variant="primary" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  shortContainer: { paddingVertical: spacing.sm },
  illustration: {
    alignItems: 'center',
    height: 76,
    justifyContent: 'center',
    marginBottom: spacing.lg,
    width: 224,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  action: { marginTop: spacing.md },
});
