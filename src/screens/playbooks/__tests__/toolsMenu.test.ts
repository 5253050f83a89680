import { screen } from '@testing-library/react-native';
import { openTab } from '@test/renderApp';
import { getButton, getHeading, LAYOUTS } from '@test/screenHelpers';

import { CALCULATORS } from '@/content/calculatorCatalog';
import { PLAYBOOKS } from '@/content/playbookCatalog';

import { getPlaybookRow, openPlaybookList } from './playbookHelpers';

describe.each(LAYOUTS)('Tools menu on a %s', (_, window) => {
  it.each(['Home', 'Calculators', 'Recipes'])('opens the six playbooks from %s', async tabName => {
    const { user } = await openTab(tabName, { window });
    await openPlaybookList(user);
    for (const playbook of PLAYBOOKS) {
      expect(getPlaybookRow(playbook)).toBeOnTheScreen();
    }
  });

  it('lists every calculator and opens the chosen one', async () => {
    const { user } = await openTab('Recipes', { window });
    await user.press(getButton('Tools'));
    const rows = CALCULATORS.map(({ title, description }) => getButton(`${title}, ${description}`));
    await user.press(rows[0]);
    expect(getHeading(CALCULATORS[0].title)).toBeOnTheScreen();
    expect(
      screen.queryByRole('heading', { name: 'Tools', includeHiddenElements: true })
    ).toBeNull();
  });
});
