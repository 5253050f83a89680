import { createServicesWithPrefs } from '@test/fakeServices';
import { chooseObservations, findRoute, getPlaybookRow, openPlaybookList } from '@test/playbooks';
import { getButton } from '@test/queries';
import { restartApp } from '@test/renderApp';
import { LAYOUTS, rotateWindow, setWindow } from '@test/windows';
import { screen } from '@testing-library/react-native';

import { PLAYBOOKS } from '@/content/playbookCatalog';

import {
  CAUSE_ROUTE,
  getPrompt,
  PLAYBOOK,
  runPlaybook,
  THIRD_CHECK_ROUTE,
} from './playbookHelpers';

const OTHER_ROUTE = findRoute((step, path) => !step.isConclusion && path.length > 0, PLAYBOOKS[1]);
const STORED_RUN = {
  playbookId: PLAYBOOK.id,
  observations: THIRD_CHECK_ROUTE.path.map(({ label }) => label),
};

describe.each(LAYOUTS)('a run in progress on a %s', (_, window) => {
  it('is offered in the list after leaving the screen', async () => {
    const { user } = await runPlaybook(window, THIRD_CHECK_ROUTE);
    await user.press(getButton('Go back'));
    await user.press(screen.getByText('Resume at step 3'));
    expect(getPrompt(THIRD_CHECK_ROUTE.step)).toBeOnTheScreen();
  });

  it('survives rotation', async () => {
    await runPlaybook(window, THIRD_CHECK_ROUTE);
    await setWindow(rotateWindow(window));
    expect(getPrompt(THIRD_CHECK_ROUTE.step)).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const { user, services } = await runPlaybook(window, THIRD_CHECK_ROUTE);
    await restartApp(services, window);
    await openPlaybookList(user);
    await user.press(getPlaybookRow(PLAYBOOK));
    expect(getPrompt(THIRD_CHECK_ROUTE.step)).toBeOnTheScreen();
  });

  it('survives a run of another playbook', async () => {
    const services = createServicesWithPrefs({ playbookRuns: [STORED_RUN] });
    const { user } = await runPlaybook(window, OTHER_ROUTE, services);
    await user.press(getButton('Go back'));
    expect(getPlaybookRow(PLAYBOOK)).toHaveTextContent(/Resume at step 3/);
    expect(getPlaybookRow(OTHER_ROUTE.playbook)).toHaveTextContent(/Resume at step 2/);
  });

  it('is no longer offered on Home once it concludes', async () => {
    const { services } = await runPlaybook(window, CAUSE_ROUTE);
    await restartApp(services, window);
    expect(getButton(/^Troubleshooting playbooks/)).toBeOnTheScreen();
  });

  it('continues with a toast when the write fails', async () => {
    const { user, prefsRepo } = await runPlaybook(window);
    prefsRepo.failWrites();
    await chooseObservations(user, THIRD_CHECK_ROUTE.path);
    expect(await screen.findByText('This run will not survive a restart')).toBeOnTheScreen();
    expect(getPrompt(THIRD_CHECK_ROUTE.step)).toBeOnTheScreen();
  });

  it('does not overwrite the stored run after a failed prefs read', async () => {
    const services = createServicesWithPrefs({ playbookRuns: [STORED_RUN] });
    services.prefsRepo.failReads();
    const { user, prefsRepo } = await runPlaybook(window, {}, services);
    prefsRepo.failReads(false);
    await chooseObservations(user, CAUSE_ROUTE.path);
    expect(getPrompt(CAUSE_ROUTE.step)).toBeOnTheScreen();
    expect(prefsRepo.prefs.playbookRuns).toEqual([STORED_RUN]);
  });
});
