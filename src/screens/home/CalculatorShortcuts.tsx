import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { spacing } from '@/config/theme';
import { CALCULATORS } from '@/content/calculatorCatalog';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export function CalculatorShortcuts() {
  const openLink = useOpenLink();
  const { isWide, isNarrow } = useWindowLayout();
  const portraitColumnCount = isNarrow ? 2 : 3;
  return (
    <Grid columnCount={isWide ? CALCULATORS.length : portraitColumnCount} gap={10}>
      {CALCULATORS.map(({ id, title }) => (
        <ListCard
          key={id}
          aria-label={title}
          onPress={() => openLink({ kind: 'calculator', id })}
          style={styles.shortcut}>
          <Icon name={id} size={25} color="accent" />
          <AppText variant="control" style={styles.title}>
            {title}
          </AppText>
        </ListCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  title: { textAlign: 'center' },
});
