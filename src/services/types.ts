import type { ComponentType } from 'react';

import type { CardStar, JournalDraft, JournalEntry, Prefs } from './records';

export interface Clipboard {
  copy(text: string): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange(value: Date): void;
  /** Called when the picker closes itself, as a dialog does. */
  onClose(): void;
}

/** The platform's picker. It is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

interface JournalSnapshot {
  entries: JournalEntry[];
  drafts: JournalDraft[];
  /** Records that failed validation. They stay in storage. */
  unreadableCount: number;
}

interface StarSnapshot {
  stars: CardStar[];
  unreadableCount: number;
}

/** In every repository, a method rejects when storage fails. */
export interface JournalRepo {
  load(): Promise<JournalSnapshot>;
  saveEntry(entry: JournalEntry): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  saveDraft(draft: JournalDraft): Promise<void>;
  deleteDraft(id: string): Promise<void>;
}

export interface StarRepo {
  load(): Promise<StarSnapshot>;
  save(star: CardStar): Promise<void>;
  delete(cardId: string): Promise<void>;
}

export type PrefsChange = (prefs: Prefs) => Partial<Prefs>;

export interface PrefsRepo {
  /** On first use this stores today as `installDate`. */
  load(): Promise<Prefs>;
  /** Applies `change` to the stored prefs, so a caller with stale prefs overwrites nothing. */
  update(change: PrefsChange): Promise<void>;
}

export interface Repositories {
  journalRepo: JournalRepo;
  starRepo: StarRepo;
  prefsRepo: PrefsRepo;
}

export interface Services extends Repositories {
  clipboard: Clipboard;
  DateTimePicker: DateTimePicker;
}
