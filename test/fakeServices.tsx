import { View } from 'react-native';

import { createDefaultPrefs } from '@/services/records';

import { FakeGate } from './FakeGate';
import { createStar } from './fixtures/records';

class FakeRepo {
  readonly reads = new FakeGate();
  readonly writes = new FakeGate();

  failReads(isFailing = true) {
    this.reads.isFailing = isFailing;
  }

  failWrites(isFailing = true) {
    this.writes.isFailing = isFailing;
  }
}

class FakeJournalRepo extends FakeRepo {
  readonly entries = new Map();
  readonly drafts = new Map();
  unreadableCount = 0;

  async load() {
    await this.reads.pass();
    const { entries, drafts, unreadableCount } = this;
    return { entries: [...entries.values()], drafts: [...drafts.values()], unreadableCount };
  }

  async saveEntry(entry) {
    await this.writes.pass();
    this.entries.set(entry.id, entry);
  }

  async deleteEntry(id) {
    await this.writes.pass();
    this.entries.delete(id);
  }

  async saveDraft(draft) {
    await this.writes.pass();
    this.drafts.set(draft.id, draft);
  }

  async deleteDraft(id) {
    await this.writes.pass();
    this.drafts.delete(id);
  }
}

class FakeStarRepo extends FakeRepo {
  readonly stars = new Map();

  async load() {
    await this.reads.pass();
    return { stars: [...this.stars.values()], unreadableCount: 0 };
  }

  async save(star) {
    await this.writes.pass();
    this.stars.set(star.cardId, star);
  }

  async delete(cardId) {
    await this.writes.pass();
    this.stars.delete(cardId);
  }
}

class FakePrefsRepo extends FakeRepo {
  prefs = createDefaultPrefs();

  async load() {
    await this.reads.pass();
    return this.prefs;
  }

  async update(change) {
    await this.reads.pass();
    await this.writes.pass();
    this.prefs = { ...this.prefs, ...change(this.prefs) };
  }
}

class FakeClipboard {
  readonly writes = new FakeGate();
  text: string | null = null;

  async copy(text) {
    await this.writes.pass();
    this.text = text;
  }
}

/** Drive it with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function FakeDateTimePicker({ mode, onChange, onClose }) {
  return <View testID={`${mode}-picker`} onChange={onChange} onClose={onClose} />;
}

export function createFakeServices() {
  return {
    journalRepo: new FakeJournalRepo(),
    starRepo: new FakeStarRepo(),
    prefsRepo: new FakePrefsRepo(),
    clipboard: new FakeClipboard(),
    DateTimePicker: FakeDateTimePicker,
  };
}

export function createServicesWithPrefs(prefs) {
  const services = createFakeServices();
  Object.assign(services.prefsRepo.prefs, prefs);
  return services;
}

export function createServicesWithStars(cards) {
  const services = createFakeServices();
  cards.forEach(({ id }) => services.starRepo.stars.set(id, createStar(id)));
  return services;
}
