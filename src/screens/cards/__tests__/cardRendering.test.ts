import { getHeading, matchPrefix } from '@test/queries';
import { openTab } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { CARDS } from '@/content/cardCatalog';

const SMALL_PHONE = { width: 320, height: 568 };

// test/setup.ts fails a test on any console warning.
it.each(CARDS)('renders the headings, code and source of $id with no warning', async card => {
  const { user } = await openTab('Cards', { window: SMALL_PHONE });
  await user.paste(screen.getByLabelText('Search the archive'), `${card.title} ${card.body}`);
  await user.press(screen.getByLabelText(matchPrefix(`${card.title}, `)));

  expect(getHeading(card.title)).toBeOnTheScreen();
  for (const [, heading] of card.body.matchAll(/^## (.+)$/gm)) {
    expect(screen.getByText(heading.replace(/`/g, ''))).toHaveProp('role', 'heading');
  }
  for (const [, code] of card.body.matchAll(/^```\n([^]*?)^```/gm)) {
    expect(screen.getByText(code)).toBeOnTheScreen();
  }
  expect(screen.getByText(`Source: ${card.sourceCitation}`)).toBeOnTheScreen();
  expect(screen.queryByText(/\*\*|`|^## |\|-{3}/)).toBeNull();
});
