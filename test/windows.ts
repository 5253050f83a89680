import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Rows for `describe.each`. */
export const LAYOUTS = [
  ['phone', PHONE],
  ['tablet', TABLET],
];

export function rotateWindow({ width, height }) {
  return { width: height, height: width };
}

/** Resizes or rotates the window, or changes the system font scale. */
export async function setWindow({ width, height, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 2 };
  await act(() => Dimensions.set({ window: metrics, screen: metrics }));
}
