import { getButton, getHeading } from '@test/queries';
import { LAYOUTS } from '@test/windows';
import { screen } from '@testing-library/react-native';

import { CAUSE_ROUTE, PLAYBOOK, runPlaybook, THIRD_CHECK_ROUTE } from './playbookHelpers';

describe.each(LAYOUTS)('logging a run on a %s', (_, window) => {
  describe.each([
    ['Log to journal', CAUSE_ROUTE],
    ['Log so far', THIRD_CHECK_ROUTE],
  ])('with "%s"', (buttonName, route) => {
    async function logRun() {
      const app = await runPlaybook(window, route);
      await app.user.press(getButton(buttonName));
      return app;
    }

    it('prefills the path with its commands and the current step', async () => {
      await logRun();
      const body = screen.getByLabelText('Details').props.value;
      for (const { step, label } of route.path) {
        expect(body).toContain(label);
        step.command.split('\n').forEach(line => expect(body).toContain(line));
      }
      expect(body).toContain(route.step.title);
    });

    it('saves an Incident with the playbook title and returns to the run', async () => {
      const { user, journalRepo } = await logRun();
      await user.press(getButton('Save'));
      expect([...journalRepo.entries.values()]).toEqual([
        expect.objectContaining({ title: PLAYBOOK.title, tag: 'Incident' }),
      ]);
      expect(getHeading(PLAYBOOK.title)).toBeOnTheScreen();
    });
  });
});
