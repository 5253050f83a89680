import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  pressTab,
  saveNewEntry,
} from '../actions';
import { expect, test } from '../appTest';

const ENTRY_COUNT = 9;

test.use({ viewport: { width: 1180, height: 620 } });

async function scrollList(page, deltaY) {
  await page.mouse.move(200, 450);
  await page.mouse.wheel(0, deltaY);
}

/** Leaves the oldest entry open in the pane, just saved, with the list back at its top. */
async function saveOldestEntry(page) {
  await openTab(page, 'Journal');
  for (let number = 1; number <= ENTRY_COUNT; number++) {
    await saveNewEntry(page, { title: `Change ${number}`, tag: 'Change', body: 'Moved an uplink' });
  }
  await scrollList(page, 2000);
  await pressButton(page, /^Change 1,/);
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Saved').waitFor();
  await getVisibleText(page, 'Saved').waitFor({ state: 'hidden' });
  await scrollList(page, -2000);
  await expect(getButton(page, /^Change 9,/)).toBeInViewport();
}

test('a second save brings its entry into view again', async ({ page }) => {
  await saveOldestEntry(page);
  await fillField(page, 'Details', 'Moved it back');
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Change 1,/)).toBeInViewport();
});

test('deleting an entry does not scroll to the last saved one', async ({ page }) => {
  await saveOldestEntry(page);
  await pressButton(page, /^Change 9,/);
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete entry');
  await getVisibleText(page, 'Deleted').waitFor({ state: 'hidden' });
  await expect(getButton(page, /^Change 8,/)).toBeInViewport();
});

test('a search starts from the newest match', async ({ page }) => {
  await saveOldestEntry(page);
  await scrollList(page, 2000);
  await expect(getButton(page, /^Change 1,/)).toBeInViewport();
  await fillField(page, 'Search entries', 'uplink');
  await expect(getButton(page, /^Change 9,/)).toBeInViewport();
});

test('study resumes at the pane’s question after Back from a linked one', async ({ page }) => {
  await openTab(page, 'Questions');
  await pressButton(page, /^A:/);
  await pressButton(page, /, Concept card$/);
  await pressButton(page, /, Question · /);
  await pressButton(page, 'Next');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Go back');
  await pressTab(page, 'Home');
  await pressButton(page, /^Continue studying/);
  await expect(page.getByRole('heading', { name: 'Question 1 of 128' })).toBeVisible();
});
