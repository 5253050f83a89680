import { PLAYBOOKS } from '@/content/playbookCatalog';
import { type PlaybookProgress, replayObservations } from '@/content/playbookProgress';
import { usePrefsStore } from '@/store/StoreContext';

/** Returns the stored runs, most recent first, without any that the content no longer has. */
export function usePlaybookRuns(): PlaybookProgress[] {
  const storedRuns = usePrefsStore(state => state.prefs.playbookRuns);
  return storedRuns
    .flatMap(({ playbookId, observations }) =>
      PLAYBOOKS.filter(({ id }) => id === playbookId).map(playbook =>
        replayObservations(playbook, observations)
      )
    )
    .filter(run => run.path.length > 0);
}
