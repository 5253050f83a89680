import {
  fillField,
  getButton,
  getField,
  getVisibleText,
  openCalculator,
  openPlaybook,
  openTab,
  pressButton,
  pressRadio,
  pressTab,
  readClipboard,
} from '../actions';
import { expect, test } from '../appTest';
import { ROUTE_TABLE } from '../routeTable';

async function rotateWindow(page) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
}

/** Runs `steps` in order, with a rotation after each. */
async function runWithRotation(page, steps) {
  for (const runStep of steps) {
    await runStep();
    await rotateWindow(page);
  }
}

const DEVICES = { phone: { width: 390, height: 844 }, tablet: { width: 820, height: 1180 } };

for (const [deviceName, viewport] of Object.entries(DEVICES)) {
  test.describe(`on a ${deviceName}, rotating at every step`, () => {
    test.use({ viewport });

    test('a pasted route table becomes a two-route OSPF summary', async ({ page }) => {
      await runWithRotation(page, [
        () => openCalculator(page, 'Supernet'),
        () => fillField(page, 'Prefixes', ROUTE_TABLE),
        () =>
          expect(getButton(page, 'Copy Smallest covering supernet, 10.20.0.0/20')).toBeVisible(),
        () => fillField(page, 'Route limit', '2'),
        () => pressRadio(page, 'Tighter summary'),
        () => pressRadio(page, 'OSPF'),
        () => pressButton(page, 'Copy configuration'),
      ]);
      expect(await readClipboard(page)).toContain(
        ' area <AREA> range 10.20.0.0 255.255.252.0\n area <AREA> range 10.20.8.0 255.255.248.0'
      );
    });

    test('a new site is carved and copied as a table', async ({ page }) => {
      await runWithRotation(page, [
        () => openCalculator(page, 'VLSM'),
        () => fillField(page, 'Parent prefix', '10.20.16.0 255.255.252.0'),
        () => fillField(page, 'Subnet 1 hosts', '60'),
        () => pressButton(page, 'Add subnet'),
        () => fillField(page, 'Subnet 2 name', 'Users'),
        () => fillField(page, 'Subnet 2 hosts', '400'),
        () => pressButton(page, 'Copy table'),
      ]);
      expect(await readClipboard(page)).toMatch(
        /\n10\.20\.16\.0\/23 +Users .*\n10\.20\.18\.0\/26 /
      );
    });

    test('a BGP incident reaches the journal across a restart', async ({ page }) => {
      await runWithRotation(page, [
        () => openPlaybook(page, 'BGP'),
        () => pressButton(page, /^Idle, Active, Connect/),
        () => expect(getVisibleText(page, 'Step 2')).toBeVisible(),
        () => page.reload(),
        () => pressButton(page, /Resume at step 2$/),
        () => pressButton(page, 'Log so far'),
        () => fillField(page, 'Title', 'Transit peer down'),
        () => pressButton(page, 'Save'),
        () => expect(getVisibleText(page, 'Step 2')).toBeVisible(),
        () => pressButton(page, 'Go back'),
        () => pressTab(page, 'Journal'),
      ]);
      await expect(getButton(page, /^Transit peer down, Incident/)).toBeVisible();
    });

    test('a question keeps its tapped option', async ({ page }) => {
      await runWithRotation(page, [
        () => openTab(page, 'Questions'),
        () => pressRadio(page, 'Security'),
        () => pressButton(page, /Security, Firewall & IPS, Foundation$/),
        () => pressButton(page, 'Next'),
        () => pressButton(page, /^A:/),
      ]);
      await expect(getVisibleText(page, 'Question 2 of 24')).toBeVisible();
      await expect(getButton(page, /^A:.* (Correct|Wrong)\./)).toBeVisible();
    });
  });
}

test('a draft is offered again after a restart', async ({ page }) => {
  await page.clock.install();
  await openTab(page, 'Journal');
  await pressButton(page, 'New Entry');
  await fillField(page, 'Details', 'Moved the uplink to Te1/2');
  await page.clock.runFor(500);
  await pressButton(page, 'Copy');
  await getVisibleText(page, 'Copied').waitFor();
  await page.reload();
  await pressButton(page, /Unsaved journal draft$/);
  await expect(getField(page, 'Details')).toHaveValue('Moved the uplink to Te1/2');
});

test('on a small phone, an answer scrolls its explanation into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTab(page, 'Questions');
  await pressButton(page, /Foundation$/);
  await pressButton(page, /^A:/);
  await expect(page.getByRole('heading', { name: /^Why . is right/ })).toBeInViewport();
});

test('on a tablet, Next keeps the selected row in view', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openTab(page, 'Questions');
  for (let stepCount = 0; stepCount < 20; stepCount++) {
    await pressButton(page, 'Next');
  }
  await expect(page.locator('[role=button][aria-selected=true]')).toBeInViewport({ ratio: 0.9 });
});
