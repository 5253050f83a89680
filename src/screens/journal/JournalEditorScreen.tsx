import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Screen } from '@/components/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { selectIsDirty } from '@/store/journalStore';
import { useJournalStore } from '@/store/StoreContext';

import { JournalEditor } from './JournalEditor';

export function JournalEditorScreen({ navigation, route }: RootScreenProps<'JournalEditor'>) {
  const { entryId } = route.params;
  const isDirty = useJournalStore(state => selectIsDirty(state, entryId));
  const requestExit = useJournalStore(state => state.requestExit);
  const [isFinished, setIsFinished] = useState(false);

  usePreventRemove(isDirty, ({ data }) =>
    requestExit(entryId, () => navigation.dispatch(data.action))
  );

  useEffect(() => navigation.setOptions({ gestureEnabled: !isDirty }), [navigation, isDirty]);

  // Leaving before `isDirty` has rendered as false would raise the discard dialog.
  useEffect(() => {
    if (isFinished && !isDirty && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation, isFinished, isDirty]);

  return (
    <Screen>
      <JournalEditor
        entryId={entryId}
        onBack={navigation.goBack}
        onFinish={() => setIsFinished(true)}
      />
    </Screen>
  );
}
