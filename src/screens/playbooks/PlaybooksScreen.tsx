import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { DetailHeader } from '@/components/DetailHeader';
import { Grid } from '@/components/Grid';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { PrefsNotice } from '@/components/StorageNotice';
import { spacing } from '@/config/theme';
import { PLAYBOOKS } from '@/content/playbookCatalog';
import type { PlaybookProgress } from '@/content/playbookProgress';
import type { Playbook } from '@/content/schemas';
import { useOpenLink } from '@/hooks/useOpenLink';
import { usePlaybookRuns } from '@/hooks/usePlaybookRuns';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { RootScreenProps } from '@/navigation/types';

const PLAYBOOK_ICONS: Record<string, IconName> = {
  'ospf-exstart': 'playbook',
  'bgp-session': 'globe',
  'stp-storm': 'subnet',
  'ipsec-no-traffic': 'lock',
  'wifi-association': 'wifi',
  'slow-application': 'activity',
};

function describeRun({ path, currentStep }: PlaybookProgress): string {
  return currentStep.isConclusion
    ? `Concluded: ${currentStep.title}`
    : `Resume at step ${path.length + 1}`;
}

function PlaybookCard({ playbook, run }: { playbook: Playbook; run?: PlaybookProgress }) {
  const openLink = useOpenLink();
  const { id, title, summary } = playbook;
  const status = run && describeRun(run);
  return (
    <ListCard
      aria-label={[`${title}.`, summary, status].filter(Boolean).join(' ')}
      onPress={() => openLink({ kind: 'playbook', id })}
      style={styles.card}>
      <IconTile name={PLAYBOOK_ICONS[id] ?? 'playbook'} />
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {summary}
        </AppText>
        {status !== undefined && (
          <Badge label={status} color={run?.currentStep.isConclusion ? 'success' : 'accent'} />
        )}
      </View>
      <Icon name="chevronRight" size={18} />
    </ListCard>
  );
}

export function PlaybooksScreen({ navigation }: RootScreenProps<'Playbooks'>) {
  const runs = usePlaybookRuns();
  const { isWide } = useWindowLayout();
  return (
    <Screen>
      <DetailHeader title="Playbooks" onBack={navigation.goBack} contentWidth="wide" />
      <ScrollBody contentWidth="wide">
        <AppText variant="secondary" color="textSecondary">
          Run a command, tap what you see, and reach the likely cause.
        </AppText>
        <PrefsNotice />
        <Grid columnCount={isWide ? 2 : 1}>
          {PLAYBOOKS.map(playbook => (
            <PlaybookCard
              key={playbook.id}
              playbook={playbook}
              run={runs.find(run => run.playbook === playbook)}
            />
          ))}
        </Grid>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.md,
    paddingRight: spacing.md,
  },
  text: { alignItems: 'flex-start', flex: 1, gap: spacing.xs },
});
