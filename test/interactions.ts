import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { listAncestors } from './queries';

export async function selectTab(user, tabName) {
  await user.press(screen.getByLabelText(tabName));
}

/** Replaces the text of each field. `textsByLabel` is applied in key order. */
export async function fillFields(user, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await user.paste(screen.getByLabelText(label), text);
  }
}

/** Fires an event that does not bubble on the nearest element, from `element` up, with its handler. */
export async function fireOnHandlerOwner(element, handlerName, ...eventData) {
  const owner = listAncestors(element).find(({ props }) => props[handlerName]);
  if (!owner) {
    throw new Error(`element or an ancestor must have the prop "${handlerName}"`);
  }
  await fireEvent(owner, handlerName, ...eventData);
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Calls the AppState listeners that have not been removed. */
export async function emitAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls
    .filter(
      ([eventName], index) =>
        eventName === 'change' && results[index].value.remove.mock.calls.length === 0
    )
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach(listener => listener(appState)));
}
