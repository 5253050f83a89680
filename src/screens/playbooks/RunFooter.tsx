import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Footer } from '@/components/Footer';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import type { usePlaybookRun } from './usePlaybookRun';

export function RunFooter({
  progress,
  undoStep,
  restartRun,
  logToJournal,
}: ReturnType<typeof usePlaybookRun>) {
  const { isWide } = useWindowLayout();
  const backButton = (
    <Button label="Back" icon="undo" isDisabled={progress.path.length === 0} onPress={undoStep} />
  );
  if (!progress.currentStep.isConclusion) {
    return (
      <Footer>
        <ButtonRow>
          {backButton}
          <Button label="Log so far" icon="journal" onPress={logToJournal} />
        </ButtonRow>
      </Footer>
    );
  }
  const logButton = (
    <Button variant="primary" label="Log to journal" icon="journal" onPress={logToJournal} />
  );
  return (
    <Footer>
      {!isWide && logButton}
      <ButtonRow>
        {backButton}
        <Button label="Restart" icon="restart" onPress={restartRun} />
        {isWide && logButton}
      </ButtonRow>
    </Footer>
  );
}
