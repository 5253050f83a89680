// Screens under the top one stay in the page but are hidden from roles, so these use roles.

function toName(name) {
  return typeof name === 'string' ? { name, exact: true } : { name };
}

export function getButton(page, name) {
  return page.getByRole('button', toName(name)).first();
}

export function getField(page, name) {
  return page.getByRole('textbox', toName(name)).or(page.getByRole('searchbox', toName(name)));
}

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

export async function pressButton(page, name) {
  await getButton(page, name).click();
}

export async function pressRadio(page, name) {
  await page.getByRole('radio', toName(name)).click();
}

export async function pressCheckbox(page, name) {
  await page.getByRole('checkbox', toName(name)).first().click();
}

export async function pressTab(page, name) {
  await page.getByRole('tab', toName(name)).click();
}

export async function fillField(page, name, text) {
  await getField(page, name).fill(text);
}

export async function openTab(page, name, path = '/') {
  await page.goto(path);
  await pressTab(page, name);
}

export async function openCalculator(page, title) {
  await page.goto('/');
  await pressButton(page, new RegExp(`^${title}`));
}

export async function openPlaybook(page, title) {
  await page.goto('/');
  await pressButton(page, /^Troubleshooting playbooks/);
  await pressButton(page, new RegExp(`^${title}`));
}

/** The observations that lead the OSPF playbook to "MTU mismatch". */
export async function concludeOspfPlaybook(page) {
  await pressButton(page, 'Stays in EXSTART or EXCHANGE');
  await pressButton(page, /^Replies/);
  await pressButton(page, /differ/);
}

export async function saveNewEntry(page, { title, tag, body }) {
  await pressButton(page, 'New Entry');
  await fillField(page, 'Title', title);
  await pressRadio(page, tag);
  await fillField(page, 'Details', body);
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Saved').waitFor();
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
