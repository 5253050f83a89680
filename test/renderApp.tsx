import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';

import { createFakeServices } from './fakeServices';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Resizes or rotates the window, or changes the system font scale. */
export async function setWindow({ width, height, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 2 };
  await act(() => Dimensions.set({ window: metrics, screen: metrics }));
}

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
  await app.user.press(screen.getByLabelText(tabName));
  return app;
}

export async function openCalculator(title, options?) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('button', { name: new RegExp(`^${title}`) }));
  return app;
}
