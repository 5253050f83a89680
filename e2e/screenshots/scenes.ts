import {
  concludeOspfPlaybook,
  fillField,
  getField,
  openCalculator,
  openPlaybook,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
} from '../actions';

/** Makes one IndexedDB method throw, as a full or damaged disk would. */
function breakStorageMethod(methodName) {
  globalThis.IDBObjectStore.prototype[methodName] = () => {
    throw new Error(`${methodName} failed`);
  };
}

async function openWithFailedReads(page, tabName) {
  await page.addInitScript(breakStorageMethod, 'get');
  await page.addInitScript(breakStorageMethod, 'getAllKeys');
  await openTab(page, tabName);
}

async function openQuestion(page, searchText) {
  await openTab(page, 'Questions');
  await fillField(page, 'Search questions', searchText);
  await pressButton(page, /\?.*(Foundation|Intermediate|Expert)$/);
}

async function openSampleEntry(page) {
  await openTab(page, 'Journal', '/?sample');
  await pressButton(page, /^OSPF stuck/);
}

async function search(page, tabName, text) {
  await openTab(page, tabName, '/?sample');
  await fillField(page, /^Search/, text);
}

/** Each scene leaves the page in the state to capture. */
export const SCENES = {
  'home-first-launch': page => page.goto('/'),
  'home-returning': async page => {
    await openPlaybook(page, 'OSPF');
    await pressButton(page, 'Stays in EXSTART or EXCHANGE');
    await pressButton(page, 'Log so far');
    await openQuestion(page, 'ASBR');
    await openTab(page, 'Cards');
    await pressCheckbox(page, /^Star:/);
    await page.goto('/?sample');
  },
  'home-storage-error': page => openWithFailedReads(page, 'Home'),
  'tools-sheet': async page => {
    await page.goto('/');
    await pressButton(page, 'Tools');
  },
  'render-error': async page => {
    await openCalculator(page, 'IPv4 Subnet');
    await page.evaluate(() => {
      console.error = () => {};
      Object.assign(String.prototype, { padStart: undefined });
    });
    await pressButton(page, 'Try an example');
  },

  questions: page => openTab(page, 'Questions'),
  'questions-saved': async page => {
    await openQuestion(page, 'ASBR3');
    await pressCheckbox(page, 'Save question');
    await openTab(page, 'Questions');
    await pressCheckbox(page, 'Saved');
  },
  'questions-no-match': page => search(page, 'Questions', 'token ring'),
  'questions-topic-sheet': async page => {
    await openTab(page, 'Questions');
    await pressButton(page, /^Topic/);
  },
  'questions-storage-error': page => openWithFailedReads(page, 'Questions'),
  question: page => openQuestion(page, 'ASBR3'),
  'question-answered': async page => {
    await openQuestion(page, 'ASBR3');
    await pressButton(page, /^B:/);
  },

  recipes: page => openTab(page, 'Recipes'),
  'recipes-no-match': page => search(page, 'Recipes', 'token ring'),
  recipe: async page => {
    await search(page, 'Recipes', 'lacp');
    await pressButton(page, /^LACP trunk/);
    await fillField(page, 'Member ports', 'Gi1/0/47 - 48');
  },
  'recipe-longest': async page => {
    await search(page, 'Recipes', 'dmvpn');
    await pressButton(page, /^DMVPN/);
  },

  playbooks: async page => {
    await openPlaybook(page, 'OSPF');
    await pressButton(page, 'Stays in EXSTART or EXCHANGE');
    await pressButton(page, 'Go back');
  },
  'playbook-step': async page => {
    await openPlaybook(page, 'OSPF');
    await pressButton(page, 'Stays in EXSTART or EXCHANGE');
    await pressButton(page, /^Replies/);
  },
  'playbook-restart-dialog': async page => {
    await openPlaybook(page, 'OSPF');
    await pressButton(page, 'Stays in EXSTART or EXCHANGE');
    await pressButton(page, 'Restart');
  },
  'playbook-disruptive': async page => {
    await openPlaybook(page, 'STP');
    await pressButton(page, /^Yes/);
  },
  'playbook-conclusion': async page => {
    await openPlaybook(page, 'OSPF');
    await concludeOspfPlaybook(page);
  },

  cards: async page => {
    await openTab(page, 'Cards');
    await pressCheckbox(page, /^Star:/);
  },
  'cards-none-starred': async page => {
    await openTab(page, 'Cards');
    await pressCheckbox(page, 'Starred only');
  },
  'cards-no-match': page => search(page, 'Cards', 'token zebra'),
  'cards-storage-error': page => openWithFailedReads(page, 'Cards'),
  card: async page => {
    await page.goto('/');
    await pressButton(page, /^Today’s concept/);
  },
  'card-table': async page => {
    await search(page, 'Cards', 'rises in steps');
    await pressButton(page, /^ESP overhead/);
  },

  'journal-empty': page => openTab(page, 'Journal'),
  journal: page => openTab(page, 'Journal', '/?sample'),
  'journal-search': page => search(page, 'Journal', 'both ends'),
  'journal-no-match': page => search(page, 'Journal', 'token ring'),
  'journal-storage-error': page => openWithFailedReads(page, 'Journal'),
  'journal-draft': async page => {
    await openPlaybook(page, 'BGP');
    await pressButton(page, 'Log so far');
    await getField(page, 'Title').waitFor();
    await page.goto('/?sample');
    await pressTab(page, 'Journal');
  },
  editor: openSampleEntry,
  'editor-prefilled': async page => {
    await openPlaybook(page, 'OSPF');
    await concludeOspfPlaybook(page);
    await pressButton(page, 'Log to journal');
  },
  'editor-invalid': async page => {
    await openSampleEntry(page);
    await fillField(page, 'Title', ' ');
    await fillField(page, 'Details', 'Interface flapped. '.repeat(1100));
    await pressButton(page, 'Save');
  },
  'editor-write-error': async page => {
    await openSampleEntry(page);
    await page.evaluate(breakStorageMethod, 'put');
    await pressRadio(page, 'Change');
    await pressButton(page, 'Save');
  },
  'editor-delete-dialog': async page => {
    await openSampleEntry(page);
    await pressButton(page, 'Delete');
  },
  'editor-discard-dialog': async page => {
    await openPlaybook(page, 'BGP');
    await pressButton(page, 'Log so far');
    await pressButton(page, 'Go back');
  },
};
