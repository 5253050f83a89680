import { StyleSheet, View } from 'react-native';

import { CalculatorTiles } from '@/components/CalculatorTiles';
import { DailyCardPreview } from '@/components/DailyCardPreview';
import { Grid } from '@/components/Grid';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Section } from '@/components/Section';
import { PrefsNotice } from '@/components/StorageNotice';
import { TabHeader } from '@/components/TabHeader';
import { ToolsMenu } from '@/components/ToolsMenu';
import { spacing } from '@/config/theme';
import { useDailyCard } from '@/hooks/useDailyCard';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { CalculatorShortcuts } from './CalculatorShortcuts';
import { CountTiles } from './CountTiles';
import { ResumeLinks } from './ResumeLinks';

export function HomeScreen() {
  const { isWide, isSplitView } = useWindowLayout();
  const dailyCard = useDailyCard();
  const openLink = useOpenLink();
  const activity = (
    <View style={styles.activity}>
      <ResumeLinks />
      <CountTiles />
    </View>
  );
  return (
    <Screen>
      <ScrollBody contentWidth="wide">
        <TabHeader title="Backplane" leading={<Logo size={34} />} action={<ToolsMenu />} />
        <PrefsNotice />
        <Grid columnCount={isWide ? 2 : 1}>
          <DailyCardPreview
            card={dailyCard}
            onPress={() => openLink({ kind: 'card', id: dailyCard.id })}
          />
          {isWide && activity}
        </Grid>
        <Section title="Calculators">
          {isSplitView ? <CalculatorTiles /> : <CalculatorShortcuts />}
        </Section>
        {!isWide && activity}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  activity: { gap: spacing.md },
});
