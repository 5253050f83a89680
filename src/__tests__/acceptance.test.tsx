import { screen } from '@testing-library/react-native';
import { openCalculator, openTab } from '@test/renderApp';

it('acceptance check 1: a fresh install shows the empty journal', async () => {
  await openTab('Journal');
  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

it('acceptance check 5: four adjacent /24s summarize to a /22', async () => {
  const { user } = await openCalculator('Supernet');
  await user.paste(
    screen.getByLabelText('Prefixes'),
    '172.16.0.0/24\n172.16.1.0/24\n172.16.2.0/24\n172.16.3.0/24'
  );
  expect(screen.getByLabelText('Copy Smallest covering supernet, 172.16.0.0/22')).toBeOnTheScreen();
});
