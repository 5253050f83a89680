import { test } from '../appTest';
import { CALCULATOR_SCENES } from './calculatorScenes';
import { SCENES } from './scenes';

const WINDOW_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
];
const ANIMATION_WAIT_MS = 400;
const MAX_FULL_HEIGHT = 3200;

/** Returns how much of the tallest scroll view is out of sight. */
function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    element => getComputedStyle(element).overflowY === 'auto'
  );
  return Math.max(0, ...scrollViews.map(view => view.scrollHeight - view.clientHeight));
}

for (const viewport of WINDOW_SIZES) {
  const sizeName = `${viewport.width}x${viewport.height}`;
  test.describe(sizeName, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const [sceneName, setUpScene] of Object.entries({ ...SCENES, ...CALCULATOR_SCENES })) {
      test(sceneName, async ({ page }) => {
        const path = `screenshots/${sizeName}/${sceneName}`;
        await setUpScene(page);
        await page.waitForTimeout(ANIMATION_WAIT_MS);
        await page.screenshot({ path: `${path}.png` });

        const hiddenHeight = await page.evaluate(measureHiddenHeight);
        if (hiddenHeight > 0) {
          const height = Math.min(viewport.height + hiddenHeight, MAX_FULL_HEIGHT);
          await page.setViewportSize({ width: viewport.width, height });
          await page.waitForTimeout(ANIMATION_WAIT_MS);
          await page.screenshot({ path: `${path}.full.png` });
        }
      });
    }
  });
}
