import { render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';

import { createFakeServices } from './fakeServices';
import { selectTab } from './interactions';
import { getButtonByLabelStart } from './queries';
import { PHONE, setWindow } from './windows';

/** Renders the whole app, with the real navigator, on Home. */
export async function renderApp({ services = createFakeServices(), window = PHONE } = {}) {
  await setWindow(window);
  await render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Backplane' });
  return { user: userEvent.setup(), services, ...services };
}

/** Ends the app without warning and launches it again on the same storage. */
export async function restartApp(services, window = PHONE) {
  await screen.unmount();
  return renderApp({ services, window });
}

export async function openTab(tabName, options?) {
  const app = await renderApp(options);
  await selectTab(app.user, tabName);
  return app;
}

export async function openCalculator(title, options?) {
  const app = await renderApp(options);
  await app.user.press(getButtonByLabelStart(title));
  return app;
}
