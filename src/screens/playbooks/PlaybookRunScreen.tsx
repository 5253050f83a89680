import { type ComponentRef, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { DetailHeader } from '@/components/DetailHeader';
import { FadeIn } from '@/components/FadeIn';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { spacing } from '@/config/theme';
import type { RootScreenProps } from '@/navigation/types';

import { CheckStepView } from './CheckStepView';
import { ConclusionView } from './ConclusionView';
import { RunFooter } from './RunFooter';
import { RunPath } from './RunPath';
import { usePlaybookRun } from './usePlaybookRun';

/** How much of the path stays in view above a new step: about two checks. */
const VISIBLE_PATH_HEIGHT = 112;

export function PlaybookRunScreen({ navigation, route }: RootScreenProps<'PlaybookRun'>) {
  const run = usePlaybookRun(route.params.playbookId);
  const { playbook, path, currentStep } = run.progress;
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isInProgress = path.length > 0 && !currentStep.isConclusion;

  const revealStep = ({ nativeEvent }: LayoutChangeEvent) =>
    scrollRef.current?.scrollTo({
      y: Math.max(nativeEvent.layout.y - VISIBLE_PATH_HEIGHT, 0),
      animated: false,
    });
  const closeDialog = () => setIsConfirmingRestart(false);

  return (
    <Screen>
      <DetailHeader
        title={playbook.title}
        onBack={navigation.goBack}
        action={
          isInProgress && (
            <IconButton
              icon="restart"
              label="Restart"
              onPress={() => setIsConfirmingRestart(true)}
            />
          )
        }
      />
      <ScrollBody ref={scrollRef}>
        <RunPath path={path} />
        <View key={currentStep.id} onLayout={revealStep}>
          <FadeIn style={styles.step}>
            {currentStep.isConclusion ? (
              <ConclusionView step={currentStep} sourceCitation={playbook.sourceCitation} />
            ) : (
              <CheckStepView
                step={currentStep}
                stepNumber={path.length + 1}
                platform={playbook.platform}
                onChoose={run.chooseObservation}
              />
            )}
          </FadeIn>
        </View>
      </ScrollBody>
      <RunFooter {...run} />
      {isConfirmingRestart && (
        <ConfirmDialog
          title="Restart this playbook?"
          message="The path so far will be cleared."
          onCancel={closeDialog}>
          <Button
            variant="danger"
            label="Clear and restart"
            onPress={() => {
              closeDialog();
              run.restartRun();
            }}
          />
          <Button label="Cancel" onPress={closeDialog} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
});
