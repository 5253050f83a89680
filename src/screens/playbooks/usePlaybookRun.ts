import { AccessibilityInfo } from 'react-native';

import { showErrorToast } from '@/components/Toast';
import { getById } from '@/content/getById';
import { PLAYBOOKS } from '@/content/playbookCatalog';
import { replayObservations } from '@/content/playbookProgress';
import { removeBackticks } from '@/content/removeBackticks';
import { usePlaybookRuns } from '@/hooks/usePlaybookRuns';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStores } from '@/store/StoreContext';

import { formatRunLog } from './formatRunLog';

export function usePlaybookRun(playbookId: string) {
  const navigation = useRootNavigation();
  const { prefsStore, journalStore } = useStores();
  const playbook = getById(PLAYBOOKS, playbookId);
  const progress =
    usePlaybookRuns().find(run => run.playbook === playbook) ?? replayObservations(playbook, []);
  const currentObservations = progress.path.map(check => check.observation);

  async function setObservations(observations: string[]) {
    const { currentStep } = replayObservations(playbook, observations);
    AccessibilityInfo.announceForAccessibility(removeBackticks(currentStep.prompt));
    const isStored = await prefsStore.getState().update(({ playbookRuns }) => ({
      playbookRuns: [
        { playbookId, observations },
        ...playbookRuns.filter(run => run.playbookId !== playbookId),
      ],
    }));
    if (!isStored) {
      showErrorToast('This run will not survive a restart');
    }
  }

  function logToJournal() {
    // After the first tap this screen is not focused, so a double tap makes one draft.
    if (navigation.isFocused()) {
      const prefill = {
        title: playbook.title,
        tag: 'Incident',
        body: formatRunLog(progress),
      } as const;
      navigation.push('JournalEditor', { entryId: journalStore.getState().startEntry(prefill) });
    }
  }

  return {
    progress,
    chooseObservation: (observation: string) =>
      setObservations([...currentObservations, observation]),
    undoStep: () => setObservations(currentObservations.slice(0, -1)),
    restartRun: () => setObservations([]),
    logToJournal,
  };
}
