import { StyleSheet } from 'react-native';

import { spacing } from '@/config/theme';
import { CALCULATORS } from '@/content/calculatorCatalog';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Grid } from './Grid';
import { IconTile } from './IconTile';
import { ListCard } from './ListCard';

export function CalculatorTiles() {
  const openLink = useOpenLink();
  const { isWide, isNarrow, isSplitView, isPortrait } = useWindowLayout();
  return (
    <Grid columnCount={isWide && !isPortrait ? 3 : 2} largeTextColumnCount={isSplitView ? 2 : 1}>
      {CALCULATORS.map(({ id, title, description, sample }) => (
        <ListCard
          key={id}
          aria-label={`${title}, ${description}`}
          onPress={() => openLink({ kind: 'calculator', id })}
          style={[
            styles.tile,
            isNarrow && styles.narrowTile,
            isSplitView && isPortrait && styles.tallTile,
          ]}>
          <IconTile name={id} />
          <AppText variant={isNarrow ? 'bodyStrong' : 'subheading'} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" style={styles.description}>
            {description}
          </AppText>
          <AppText variant={isNarrow ? 'codeCaption' : 'code'} color="accentText">
            {sample}
          </AppText>
        </ListCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2, paddingVertical: spacing.lg },
  narrowTile: { paddingHorizontal: 10 },
  tallTile: { minHeight: 196 },
  title: { marginTop: spacing.md },
  description: { flexGrow: 1, marginBottom: spacing.md },
});
