import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { DetailHeader } from '@/components/DetailHeader';
import { Notice } from '@/components/Notice';
import { ScrollBody } from '@/components/ScrollBody';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { useCopy } from '@/hooks/useCopy';
import { JOURNAL_TAGS } from '@/services/records';
import { useJournalStore } from '@/store/StoreContext';

import { DateTimeFields } from './DateTimeFields';
import { DeleteButton } from './DeleteButton';
import { formatEntry } from './entryText';
import { useJournalEditor } from './useJournalEditor';

const TAG_SEGMENTS = JOURNAL_TAGS.map(tag => ({ value: tag, label: tag }));
/** The body field must fit between the header and the keyboard. */
const BODY_HEIGHT_RATIO = 0.36;

interface JournalEditorProps {
  entryId: string;
  onBack?(): void;
  /** Called after a save or a delete. */
  onFinish?(): void;
}

export function JournalEditor({ entryId, onBack, onFinish }: JournalEditorProps) {
  const copy = useCopy();
  const bodyHeight = useWindowDimensions().height * BODY_HEIGHT_RATIO;
  const hasDraftWriteFailed = useJournalStore(state => state.hasDraftWriteFailed);
  const { fields, isExisting, isBusy, titleCheck, bodyCheck, editFields, saveEntry, deleteEntry } =
    useJournalEditor(entryId, onFinish);
  if (!fields) {
    return null;
  }
  return (
    <>
      <DetailHeader
        title={isExisting ? 'Edit entry' : 'New entry'}
        onBack={onBack}
        action={
          <Button
            isCompact
            variant="primary"
            label="Save"
            isDisabled={isBusy}
            onPress={saveEntry}
          />
        }
      />
      <ScrollBody>
        <TextField
          isProse
          label="Title"
          placeholder="What happened"
          readOnly={isBusy}
          value={fields.title}
          onChangeText={title => editFields({ title })}
          failure={titleCheck.failure}
          helperText={titleCheck.counterText}
        />
        <View style={styles.tagField}>
          <AppText aria-hidden variant="label" color="textSecondary">
            Tag
          </AppText>
          <SegmentedControl
            label="Tag"
            segments={TAG_SEGMENTS}
            value={fields.tag}
            isDisabled={isBusy}
            onChange={tag => editFields({ tag })}
          />
        </View>
        <DateTimeFields
          value={fields.occurredAt}
          isDisabled={isBusy}
          onChange={occurredAt => editFields({ occurredAt })}
        />
        <TextField
          isProse
          multiline
          label="Details"
          placeholder="What you saw, what you changed, what you learned"
          autoCorrect={false}
          smartInsertDelete={false}
          spellCheck={false}
          readOnly={isBusy}
          value={fields.body}
          onChangeText={body => editFields({ body })}
          failure={bodyCheck.failure}
          helperText={bodyCheck.counterText}
          style={{ height: bodyHeight }}
        />
        {hasDraftWriteFailed && (
          <Notice tone="danger">
            This draft could not be stored. Copy it before you switch apps.
          </Notice>
        )}
        <ButtonRow>
          <Button label="Copy" icon="copy" onPress={() => copy(formatEntry(fields))} />
          {isExisting && <DeleteButton isDisabled={isBusy} onConfirm={deleteEntry} />}
        </ButtonRow>
      </ScrollBody>
    </>
  );
}

const styles = StyleSheet.create({
  tagField: { gap: 6 },
});
