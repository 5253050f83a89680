import { describeStates } from '@test/accessibility/describeStates';
import { fillFields, selectTab } from '@test/interactions';
import { getButton, getCheckbox } from '@test/queries';
import { FailingPicker, openFailingPicker } from '@test/renderError';
import { screen } from '@testing-library/react-native';

import { JOURNAL_TAGS } from '@/services/records';

const TIMESTAMP = '2026-03-04T10:00:00.000Z';

function addRecords({ journalRepo }) {
  const fields = { body: 'Replaced the optic', occurredAt: TIMESTAMP };
  for (const tag of JOURNAL_TAGS) {
    journalRepo.entries.set(tag, {
      ...fields,
      id: tag,
      title: `${tag} entry`,
      tag,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
    });
  }
  journalRepo.drafts.set('draft', { ...fields, id: 'draft', title: 'Unfinished', tag: 'Note' });
  journalRepo.unreadableCount = 1;
}

function createScenario(configureServices, auditStates) {
  return async ({ launchApp, audit }) => {
    const app = await launchApp(configureServices);
    await selectTab(app.user, 'Journal');
    audit();
    await auditStates({ ...app, audit });
  };
}

describeStates({
  'the loading journal': createScenario(
    ({ journalRepo }) => journalRepo.reads.hold(),
    () => expect(screen.getByRole('progressbar')).toBeOnTheScreen()
  ),

  'the journal: filled, searched and with no match': createScenario(
    addRecords,
    async ({ user, audit }) => {
      await user.press(getCheckbox('Incident'));
      for (const searchText of ['optic', 'firewall']) {
        await fillFields(user, { 'Search entries': searchText });
        audit();
      }
    }
  ),

  'the editor: empty, invalid and after a failed save': createScenario(
    ({ journalRepo }) => journalRepo.failWrites(),
    async ({ user, audit }) => {
      await user.press(getButton('New Entry'));
      audit();
      await user.press(getButton('Save'));
      expect(screen.getByText('Title required')).toBeOnTheScreen();
      audit();
      await fillFields(user, { Title: 'Core switch swap' });
      await user.press(getButton('Save'));
      audit();
    }
  ),

  'the editor during a slow save': createScenario(
    addRecords,
    async ({ user, journalRepo, audit }) => {
      await user.press(getButton(/^Change entry/));
      await fillFields(user, { Title: 'Core switch swap' });
      journalRepo.writes.hold();
      await user.press(getButton('Save'));
      expect(screen.getByLabelText('Save')).toBeDisabled();
      audit();
    }
  ),

  'the delete and discard dialogs': createScenario(addRecords, async ({ user, audit }) => {
    await user.press(getButton(/^Change entry/));
    await user.press(getButton('Delete'));
    audit();
    await user.press(getButton('Cancel'));
    await fillFields(user, { Title: 'Core switch swap' });
    // The split view has no back button: there, selecting another entry leaves the editor.
    await user.press(getButton(/^(Go back|Note entry)/));
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    audit();
  }),

  'the error boundary': createScenario(
    services => Object.assign(services, { DateTimePicker: FailingPicker }),
    async ({ user, audit }) => {
      await user.press(getButton('New Entry'));
      await openFailingPicker(user);
      expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
      audit();
    }
  ),
});
