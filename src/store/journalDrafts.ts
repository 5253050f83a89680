import { v4 as createUuid } from 'uuid';

import type { JournalDraft } from '@/services/records';

export type DraftFields = Omit<JournalDraft, 'id'>;

export function createBlankDraft(): JournalDraft {
  // Hermes has no `crypto`. The id is not a secret, so `Math.random` is enough.
  const random = Uint8Array.from({ length: 16 }, () => Math.floor(Math.random() * 256));
  return {
    id: createUuid({ random }),
    title: '',
    body: '',
    tag: 'Note',
    occurredAt: new Date().toISOString(),
  };
}

export function hasSameFields(left: DraftFields, right: DraftFields): boolean {
  return (
    left.title === right.title &&
    left.body === right.body &&
    left.tag === right.tag &&
    left.occurredAt === right.occurredAt
  );
}
