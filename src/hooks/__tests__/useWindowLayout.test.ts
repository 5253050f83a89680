import { setWindow } from '@test/windows';
import { renderHook } from '@testing-library/react-native';

import { useWindowLayout } from '../useWindowLayout';

it.each([
  [599, 1000, false],
  [1000, 599, false],
  [600, 1000, true],
  [1000, 600, true],
])('in a window of %i by %i, sets isSplitView to %s', async (width, height, isSplitView) => {
  await setWindow({ width, height });
  const { result } = await renderHook(useWindowLayout);
  expect(result.current.isSplitView).toBe(isSplitView);
});
