// The stored formats. docs/architecture.md lists their keys. Field names are permanent.
import { formatISO } from 'date-fns/formatISO';
import * as z from 'zod';

export const SCHEMA_VERSION = 1;

export const JOURNAL_TAGS = ['Change', 'Incident', 'Learning', 'Note'] as const;

const timestampSchema = z.iso.datetime();

export const journalDraftSchema = z.object({
  /** The id of the entry that the draft edits, or will create. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  tag: z.enum(JOURNAL_TAGS),
  occurredAt: timestampSchema,
});

export const journalEntrySchema = journalDraftSchema.extend({
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const cardStarSchema = z.object({ cardId: z.string(), starredAt: timestampSchema });

const optionalIdSchema = z.string().nullable().catch(null);

const playbookRunSchema = z.object({ playbookId: z.string(), observations: z.array(z.string()) });

/** An invalid or missing field falls back to its default alone. */
export const prefsSchema = z.object({
  id: z.literal('singleton').catch('singleton'),
  /** A local calendar date. */
  installDate: z.iso.date().catch(() => formatISO(new Date(), { representation: 'date' })),
  lastQuestionFilters: z
    .object({
      track: optionalIdSchema,
      difficulty: optionalIdSchema,
      topic: optionalIdSchema,
      isSavedOnly: z.boolean().catch(false),
    })
    .catch({ track: null, difficulty: null, topic: null, isSavedOnly: false }),
  lastQuestionId: optionalIdSchema,
  savedQuestionIds: z.array(z.string()).catch([]),
  /** At most one run a playbook, most recent first. */
  playbookRuns: z.array(playbookRunSchema).catch([]),
});

export type JournalTag = (typeof JOURNAL_TAGS)[number];
export type JournalDraft = z.infer<typeof journalDraftSchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type CardStar = z.infer<typeof cardStarSchema>;
export type Prefs = z.infer<typeof prefsSchema>;
export type QuestionFilters = Prefs['lastQuestionFilters'];

export function createDefaultPrefs(): Prefs {
  return prefsSchema.parse({});
}
