import { LinkRow } from '@/components/LinkRow';
import { RowGroup } from '@/components/RowGroup';
import { getById } from '@/content/getById';
import { QUESTIONS, TRACKS } from '@/content/questionCatalog';
import { useOpenLink } from '@/hooks/useOpenLink';
import { usePlaybookRuns } from '@/hooks/usePlaybookRuns';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useJournalStore, usePrefsStore } from '@/store/StoreContext';

function PlaybookLink() {
  const navigation = useRootNavigation();
  const openLink = useOpenLink();
  const run = usePlaybookRuns().find(({ currentStep }) => !currentStep.isConclusion);
  return run ? (
    <LinkRow
      icon="playbook"
      title={run.playbook.title}
      subtitle={`Resume at step ${run.path.length + 1}`}
      onPress={() => openLink({ kind: 'playbook', id: run.playbook.id })}
    />
  ) : (
    <LinkRow
      icon="playbook"
      title="Troubleshooting playbooks"
      subtitle="OSPF, BGP, STP, IPsec, Wi-Fi, slow apps"
      onPress={() => navigation.navigate('Playbooks')}
    />
  );
}

function StudyLink() {
  const navigation = useRootNavigation();
  const openLink = useOpenLink();
  const question = usePrefsStore(state =>
    QUESTIONS.find(({ id }) => id === state.prefs.lastQuestionId)
  );
  return question ? (
    <LinkRow
      icon="question"
      title="Continue studying"
      subtitle={`${getById(TRACKS, question.track).label} · ${question.topic}`}
      onPress={() => openLink({ kind: 'question', id: question.id })}
    />
  ) : (
    <LinkRow
      icon="question"
      title="Start studying"
      subtitle={`${QUESTIONS.length} questions in ${TRACKS.length} tracks`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Questions' })}
    />
  );
}

/** Where the user left off. A draft is offered here because the app reopens on Home. */
export function ResumeLinks() {
  const navigation = useRootNavigation();
  const draftId = useJournalStore(state => state.drafts[0]?.id);
  const draftTitle = useJournalStore(state => state.drafts[0]?.title.trim());
  return (
    <RowGroup>
      {draftId !== undefined && (
        <LinkRow
          icon="journal"
          title={draftTitle || 'Untitled'}
          titleLineCount={1}
          subtitle="Unsaved journal draft"
          onPress={() => navigation.navigate('JournalEditor', { entryId: draftId })}
        />
      )}
      <PlaybookLink />
      <StudyLink />
    </RowGroup>
  );
}
