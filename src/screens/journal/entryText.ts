import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import type { JournalDraft } from '@/services/records';

export function formatEntryDate(occurredAt: string): string {
  return format(occurredAt, 'd MMM yyyy');
}

export function formatEntryTime(occurredAt: string): string {
  return format(occurredAt, 'HH:mm');
}

export function formatDayHeading(occurredAt: string, today: Date): string {
  switch (differenceInCalendarDays(today, occurredAt)) {
    case 0:
      return 'Today';
    case 1:
      return 'Yesterday';
    default:
      return format(occurredAt, 'EEEE, d MMM yyyy');
  }
}

/** Formats an entry for the clipboard. The UTC offset keeps the time exact in a shared ticket. */
export function formatEntry({ title, body, tag, occurredAt }: JournalDraft): string {
  return `${format(occurredAt, 'yyyy-MM-dd HH:mm xxx')} [${tag}] ${title}\n${body}`.trimEnd();
}

export function formatEntries(entries: readonly JournalDraft[]): string {
  return entries.map(formatEntry).join('\n\n');
}
